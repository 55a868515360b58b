import type { PlatformServices } from '@/platform/PlatformServices';
import type { FileSystem } from '@/platform/storageServices';
import { getEncryptedDirectory } from '@/storage/EncryptedFileStore';
import { DATABASE_KEY_NAME, FILE_KEY_NAME } from '@/storage/keys';
import { type CaseStorage, openCaseStorage } from '@/storage/openCaseStorage';
import { runCleanup, runCleanups } from '@/storage/runCleanup';
import { deleteAllTemporaryFiles } from '@/storage/temporaryFiles';

import { deleteCalendarEvents, listCalendarEventIds } from './calendarEvents';

export type RemainingData = 'calendar_events' | 'notifications' | 'temporary_files' | 'case_data';

/** An empty file that exists from the first step of a deletion until the case data is gone. */
function getMarkerUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}deletion-pending`;
}

export function isDeletionPending(fileSystem: FileSystem): boolean {
  return fileSystem.exists(getMarkerUri(fileSystem));
}

/** Only the database holds the event ids, so one that does not open yields none. */
async function deleteStoredCalendarEvents(
  services: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<boolean> {
  let eventIds: string[] = [];
  const isRead = await runCleanup(async () => {
    if (!services.database.exists()) return;
    const storage = openStorage ?? (await openCaseStorage(services));
    try {
      eventIds = listCalendarEventIds(storage.db);
    } finally {
      if (storage !== openStorage) storage.close();
    }
  });
  if (openStorage && !isRead) return false;
  return deleteCalendarEvents(services.calendar, eventIds);
}

/** The keys go first: without them, whatever a later step leaves cannot be decrypted. */
async function deleteCaseData(
  { keyStore, database, fileSystem }: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<boolean> {
  return runCleanups([
    () => keyStore.deleteItem(DATABASE_KEY_NAME),
    () => keyStore.deleteItem(FILE_KEY_NAME),
    () => openStorage?.close(),
    () => database.delete(),
    () => fileSystem.delete(getEncryptedDirectory(fileSystem)),
  ]);
}

/** Runs every step, also after a failure, closes `openStorage`, and returns what is left. */
export async function deleteAllData(
  services: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<RemainingData[]> {
  const { fileSystem, notifications } = services;
  const markerUri = getMarkerUri(fileSystem);
  // A disk that is too full for the marker must not prevent the deletion.
  await runCleanup(() => fileSystem.openWriter(markerUri).close());

  const remainingData: RemainingData[] = [];
  if (!(await deleteStoredCalendarEvents(services, openStorage))) {
    remainingData.push('calendar_events');
  }
  const isCaseDeleted = await deleteCaseData(services, openStorage);
  // After the database closes, so that no reminder can be scheduled from it again.
  if (!(await runCleanup(() => notifications.deleteAll()))) remainingData.push('notifications');
  if (!(await deleteAllTemporaryFiles(services))) remainingData.push('temporary_files');
  if (!isCaseDeleted || !(await runCleanup(() => fileSystem.delete(markerUri)))) {
    remainingData.push('case_data');
  }
  return remainingData;
}
