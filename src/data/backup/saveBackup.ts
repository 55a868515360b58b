import { DateTime } from 'luxon';

import type { PlatformServices } from '@/platform/PlatformServices';
import type { TaskOptions } from '@/storage/cancellation';
import { assertFreeSpace } from '@/storage/freeSpace';
import type { CaseStorage } from '@/storage/openCaseStorage';
import { createFileName, createTemporaryFile, shareTemporaryFile } from '@/storage/temporaryFiles';

import { estimateBackupBytes, markBackupSaved } from './backupRepository';
import { writeBackup, type WrittenBackup } from './writeBackup';

const FILE_EXTENSION = 'casebackup';
const MIME_TYPE = 'application/octet-stream';

export interface ExportedBackup extends WrittenBackup {
  fileName: string;
}

/** Holds nothing of the case. The time keeps a new backup from replacing an older one. */
function createTitle({ clock }: PlatformServices): string {
  const time = DateTime.fromMillis(clock.getTimeMs(), { locale: 'en-US' });
  return `case-${time.toFormat('yyyy-MM-dd-HHmmss')}`;
}

/** Resolves to null when the tenant closes the directory picker. */
export async function saveBackupToDirectory(
  services: PlatformServices,
  storage: CaseStorage,
  options?: TaskOptions,
): Promise<ExportedBackup | null> {
  const { fileSystem } = services;
  assertFreeSpace(fileSystem, estimateBackupBytes(storage.db));
  const directoryUri = await fileSystem.pickDirectory();
  if (directoryUri === null) return null;

  const fileName = createFileName(createTitle(services), FILE_EXTENSION);
  const createFile = () => fileSystem.createPickedDirectoryFile(directoryUri, fileName, MIME_TYPE);
  const backup = await writeBackup(services, storage, createFile, options);
  markBackupSaved(storage.db, backup.changeCount, backup.createdAt);
  return { ...backup, fileName };
}

/** Does not mark the backup as saved, because the share sheet also resolves on cancel. */
export async function shareBackup(
  services: PlatformServices,
  storage: CaseStorage,
  options?: TaskOptions,
): Promise<ExportedBackup> {
  assertFreeSpace(services.fileSystem, estimateBackupBytes(storage.db));
  const title = createTitle(services);
  const createFile = () => createTemporaryFile(services, title, FILE_EXTENSION);
  const backup = await writeBackup(services, storage, createFile, options);
  await shareTemporaryFile(services, backup.uri, MIME_TYPE);
  return { ...backup, fileName: createFileName(title, FILE_EXTENSION) };
}
