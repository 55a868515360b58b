import { useServices } from '@/platform/useServices';
import type { TaskOptions } from '@/storage/cancellation';

import { useDatabaseMutation, useDatabaseQuery } from '../databaseHooks';
import { useStorage } from '../startup/storageContext';
import {
  confirmRecoveryCode,
  ensureBackupState,
  getBackupState,
  markBackupSaved,
} from './backupRepository';
import { saveBackupToDirectory, shareBackup } from './saveBackup';
import type { WrittenBackup } from './writeBackup';

export type BackupDestination = 'directory' | 'share_sheet';

/** Returns null until the recovery code is created. */
export function useBackupState() {
  return useDatabaseQuery(['backup', 'state'], getBackupState);
}

export function useCreateRecoveryCode() {
  const { cipher } = useServices();
  return useDatabaseMutation(['backup'], (db) => ensureBackupState(db, cipher));
}

export function useConfirmRecoveryCode() {
  return useDatabaseMutation(['backup'], confirmRecoveryCode);
}

export function useExportBackup() {
  const services = useServices();
  const storage = useStorage();
  return useDatabaseMutation(
    ['backup'],
    (_db, { destination, ...options }: TaskOptions & { destination: BackupDestination }) =>
      destination === 'directory'
        ? saveBackupToDirectory(services, storage, options)
        : shareBackup(services, storage, options),
  );
}

export function useMarkBackupSaved() {
  return useDatabaseMutation(['backup'], (db, backup: WrittenBackup) =>
    markBackupSaved(db, backup.changeCount, backup.createdAt),
  );
}
