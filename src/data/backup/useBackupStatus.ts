import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useStorage } from '../startup/storageContext';
import { type BackupStatus, getBackupStatus } from './backupRepository';

/** Reads again whenever the screen gains focus, since any other screen can change the case. */
export function useBackupStatus(): BackupStatus {
  const { db } = useStorage();
  const [status, setStatus] = useState(() => getBackupStatus(db));
  useFocusEffect(useCallback(() => setStatus(getBackupStatus(db)), [db]));
  return status;
}
