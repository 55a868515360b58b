import { useStartup } from '@/data/startup/storageContext';

import { DeletionReport } from './DeletionReport';
import { OpenFailure } from './OpenFailure';

export function RecoveryScreen() {
  const { status } = useStartup();
  if (status === 'ready') return null;
  return status === 'deletion_incomplete' ? <DeletionReport /> : <OpenFailure failure={status} />;
}
