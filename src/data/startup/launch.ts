import type { PlatformServices } from '@/platform/PlatformServices';
import { type CaseStorage, openCaseStorage } from '@/storage/openCaseStorage';
import { StorageError } from '@/storage/StorageError';
import { deleteAllTemporaryFiles, deleteDerivedFiles } from '@/storage/temporaryFiles';

import { applyPendingRestore } from '../backup/pendingRestore';
import { recoverInterruptedCapture } from '../evidence/capture';
import { initializeSettings } from '../settings/settingsRepository';
import { deleteAllData } from './deleteAllData';
import { isDeletionPending } from './deletionMarker';
import type { Startup } from './storageContext';

export type LaunchResult = Pick<Startup, 'status' | 'storage' | 'remainingData'>;

async function openAndInitialize(services: PlatformServices): Promise<LaunchResult> {
  let storage: CaseStorage | null = null;
  try {
    storage = await openCaseStorage(services);
    await applyPendingRestore(storage);
    initializeSettings(storage.db);
    return { status: 'ready', storage, remainingData: [] };
  } catch (error) {
    storage?.close();
    const status = error instanceof StorageError ? error.failure : 'open_failed';
    return { status, storage: null, remainingData: [] };
  }
}

/** Opens a new, empty storage only when the deletion left nothing to report. */
export async function deleteAllAndLaunch(
  services: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<LaunchResult> {
  const remainingData = await deleteAllData(services, openStorage);
  if (remainingData.length === 0) return openAndInitialize(services);
  return { status: 'deletion_incomplete', storage: null, remainingData };
}

/** Unless it resumes a deletion or a restore, its cost does not depend on the size of the case. */
export async function launchApp(services: PlatformServices): Promise<LaunchResult> {
  if (isDeletionPending(services.fileSystem)) return deleteAllAndLaunch(services, null);

  const result = await openAndInitialize(services);
  if (!result.storage || !(await recoverInterruptedCapture(services, result.storage))) {
    // The pickers' files stay, so that a later attempt can still save an interrupted capture.
    await deleteDerivedFiles(services);
    return result;
  }

  // Ends before any screen mounts, so it cannot delete a file that a screen is using.
  await deleteAllTemporaryFiles(services);
  return result;
}
