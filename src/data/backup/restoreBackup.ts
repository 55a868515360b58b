import type { PlatformServices } from '@/platform/PlatformServices';
import type { Cipher } from '@/platform/storageServices';
import { type TaskOptions, throwIfCancelled } from '@/storage/cancellation';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import {
  type CaseStorage,
  openCaseStorage,
  openFileStore,
  type StorageServices,
} from '@/storage/openCaseStorage';
import { runCleanup, runCleanups } from '@/storage/runCleanup';
import { StorageError } from '@/storage/StorageError';

import { deleteCalendarEvents, listCalendarEventIds } from '../startup/calendarEvents';
import { type ArchiveReader, readArchive, type ReaderServices } from './ArchiveReader';
import { FILE_COLUMNS, type Manifest } from './manifest';
import { commitPendingRestore, type PendingRestore } from './pendingRestore';
import { replaceCase } from './replaceCase';

/** Two files, each rounded up to a disk block, and the row with its journal entry. */
const ITEM_DISK_OVERHEAD_BYTES = 16 * 1024;

export interface BackupSource {
  uri: string;
  /** The output of `normalizeRecoveryCode`. */
  code: string;
}

export interface RestoreResult {
  /** The items whose file was already unreadable when the backup was made. */
  unreadableItemCount: number;
  /** True when a calendar event of the replaced case could not be deleted. */
  hasRemainingCalendarEvents: boolean;
}

type RestoreServices = StorageServices & Pick<PlatformServices, 'calendar' | 'notifications'>;

/** Checks `code` and reads the rows, without reading the files that follow them. */
export function readBackupManifest(
  services: ReaderServices,
  source: BackupSource,
): Promise<Manifest> {
  return readArchive(services, source, (archive) => archive.readManifest());
}

/** Stores each file under a new random name, and points the rows of `manifest` at those names. */
async function stageFiles(
  archive: ArchiveReader,
  manifest: Manifest,
  {
    cipher,
    files,
    stagedNames,
  }: { cipher: Cipher; files: EncryptedFileStore; stagedNames: string[] },
): Promise<{ unreadableItemCount: number }> {
  let unreadableItemCount = 0;
  for (const item of manifest.tables.evidenceItems) {
    for (const columnName of FILE_COLUMNS) {
      if (typeof item[columnName] !== 'string') continue;
      const name = cipher.createUuid();
      item[columnName] = name;
      stagedNames.push(name);
      if (await archive.readFile((readBytes) => files.writeStream(name, readBytes))) continue;

      // The row keeps a name without a file, so the item is unreadable here too.
      files.delete(name);
      if (columnName === 'encryptedPath') unreadableItemCount++;
    }
  }
  await archive.assertEnd();
  return { unreadableItemCount };
}

/** Resolves to null when the database is unusable. Rejects for a keystore or cipher failure. */
async function reopenStorage(services: StorageServices): Promise<CaseStorage | null> {
  try {
    return await openCaseStorage(services);
  } catch (error) {
    if (error instanceof StorageError && error.failure !== 'database_key_missing') throw error;
    return null;
  }
}

/** Returns the calendar event ids of the replaced case. */
async function commitRows(
  services: StorageServices,
  openStorage: CaseStorage | null,
  files: EncryptedFileStore,
  { manifest, code }: PendingRestore,
): Promise<string[]> {
  const storage = openStorage ?? (await reopenStorage(services));
  if (!storage) {
    await commitPendingRestore(services.database, files, { manifest, code });
    return [];
  }

  try {
    const eventIds = listCalendarEventIds(storage.db);
    replaceCase(storage.db, manifest, code);
    return eventIds;
  } finally {
    // A failure to close must not undo the files of a committed restore.
    if (storage !== openStorage) await runCleanup(() => storage.close());
  }
}

/**
 * Verifies and stores every file, then replaces the rows in one transaction. Until that commit the
 * existing case is untouched. The caller restarts the app, which completes a pending restore
 * and deletes the replaced files. `openStorage` is null when the existing storage did not open.
 */
export async function restoreBackup(
  services: RestoreServices,
  openStorage: CaseStorage | null,
  source: BackupSource,
  options: TaskOptions = {},
): Promise<RestoreResult> {
  const { fileSystem, cipher, calendar, notifications } = services;
  const files = openStorage?.files ?? (await openFileStore(services));
  const stagedNames: string[] = [];

  async function stageArchive(archive: ArchiveReader) {
    const manifest = await archive.readManifest();
    const overheadBytes = manifest.tables.evidenceItems.length * ITEM_DISK_OVERHEAD_BYTES;
    assertFreeSpace(fileSystem, archive.backupSizeBytes + overheadBytes);
    return { manifest, ...(await stageFiles(archive, manifest, { cipher, files, stagedNames })) };
  }

  let unreadableItemCount: number;
  let replacedEventIds: string[];
  try {
    const staged = await readArchive(services, source, stageArchive, options);
    unreadableItemCount = staged.unreadableItemCount;
    throwIfCancelled(options.signal);
    const pendingRestore = { manifest: staged.manifest, code: source.code };
    replacedEventIds = await commitRows(services, openStorage, files, pendingRestore);
  } catch (error) {
    await runCleanups(stagedNames.map((name) => () => files.delete(name)));
    throw error;
  }

  await runCleanup(() => notifications.deleteAll());
  const areEventsDeleted = await deleteCalendarEvents(calendar, replacedEventIds);
  return { unreadableItemCount, hasRemainingCalendarEvents: !areEventsDeleted };
}
