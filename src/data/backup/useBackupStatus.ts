import { useDatabaseQuery } from '../databaseHooks';
import { type BackupStatus, getBackupStatus } from './backupRepository';

export function useBackupStatus(): BackupStatus {
  return useDatabaseQuery(['backup', 'status'], getBackupStatus);
}
