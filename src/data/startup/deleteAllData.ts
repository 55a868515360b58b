import type { PlatformServices } from '@/platform/PlatformServices';
import { getEncryptedDirectory } from '@/storage/EncryptedFileStore';
import { DATABASE_KEY_NAME, FILE_KEY_NAME } from '@/storage/keys';
import { type CaseStorage, openCaseStorage } from '@/storage/openCaseStorage';
import { runCleanup, runCleanups } from '@/storage/runCleanup';
import { deleteAllTemporaryFiles } from '@/storage/temporaryFiles';

import { deleteCalendarEvents, listCalendarEventIds } from './calendarEvents';
import {
  createMarker,
  deleteMarker,
  readMarkerEventIds,
  writeMarkerEventIds,
} from './deletionMarker';

export type RemainingData = 'calendar_events' | 'notifications' | 'temporary_files' | 'case_data';

async function readDatabaseEventIds(
  services: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<string[]> {
  if (!services.database.exists()) return [];
  const storage = openStorage ?? (await openCaseStorage(services));
  try {
    return listCalendarEventIds(storage.db);
  } finally {
    if (storage !== openStorage) storage.close();
  }
}

/** Copies the ids into the marker at the first attempt. Resolves to null when they are unreadable. */
async function loadEventIds(
  services: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<string[] | null> {
  const markerEventIds = await readMarkerEventIds(services.fileSystem).catch(() => null);
  if (markerEventIds) return markerEventIds;

  const eventIds = await readDatabaseEventIds(services, openStorage).catch(() => null);
  if (eventIds) await runCleanup(() => writeMarkerEventIds(services.fileSystem, eventIds));
  return eventIds;
}

/** Resolves to false if any event is left. */
async function deleteStoredCalendarEvents(
  services: PlatformServices,
  openStorage: CaseStorage | null,
): Promise<boolean> {
  const eventIds = await loadEventIds(services, openStorage);
  // Without an open storage, the prompt for starting over has said that events may remain.
  if (!eventIds) return openStorage === null;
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
  // A disk that is too full for the marker must not prevent the deletion.
  await runCleanup(() => createMarker(fileSystem));

  const remainingData: RemainingData[] = [];
  if (!(await deleteStoredCalendarEvents(services, openStorage))) {
    remainingData.push('calendar_events');
  }
  const isCaseDeleted = await deleteCaseData(services, openStorage);
  // After the database closes, so that no reminder can be scheduled from it again.
  if (!(await runCleanup(() => notifications.deleteAll()))) remainingData.push('notifications');
  if (!(await deleteAllTemporaryFiles(services))) remainingData.push('temporary_files');
  if (!isCaseDeleted || !(await runCleanup(() => deleteMarker(fileSystem)))) {
    remainingData.push('case_data');
  }
  return remainingData;
}
