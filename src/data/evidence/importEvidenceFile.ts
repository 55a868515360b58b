import type { TFunction } from 'i18next';

import type { PickedFile } from '@/platform/mediaServices';
import type { PlatformServices } from '@/platform/PlatformServices';
import { type TaskOptions, throwIfCancelled } from '@/storage/cancellation';
import { UnreadableFileError } from '@/storage/EncryptedFileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import type { CaseStorage } from '@/storage/openCaseStorage';
import { runCleanup } from '@/storage/runCleanup';

import { createDefaultTitle } from './defaultTitle';
import {
  type EvidenceDetails,
  type EvidenceItem,
  insertEvidenceItem,
  listItemsBySha256,
} from './evidenceRepository';
import { inspectFile } from './inspectFile';
import { addThumbnail } from './thumbnails';

export interface ImportContext {
  services: PlatformServices;
  storage: CaseStorage;
  /** Translates the default title. */
  t: TFunction;
}

/** A missing `title` or `eventDate` is suggested from the file. */
export type ImportDetails = Pick<EvidenceDetails, 'category'> & Partial<EvidenceDetails>;

export interface ImportOptions extends TaskOptions {
  /** Lets the import use the reserved free space, since the photo has no other copy. */
  isCapture?: boolean;
}

export interface ImportedFile {
  /** With `duplicate`, nothing was stored and `item` is the existing item. */
  status: 'saved' | 'saved_damaged' | 'duplicate';
  item: EvidenceItem;
}

/** An item that no longer decrypts is not a duplicate, so that the tenant can add its file again. */
async function findDuplicate(
  { db, files }: CaseStorage,
  sha256: string,
  options: TaskOptions,
): Promise<EvidenceItem | null> {
  for (const item of listItemsBySha256(db, sha256)) {
    if (item.encryptedPath === null) continue;
    try {
      const chunks = files.readChunks(item.encryptedPath, options);
      while (!(await chunks.next()).done);
      return item;
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
    }
  }
  return null;
}

/**
 * Stores `file` byte for byte. The row follows the encrypted file, so an interruption leaves a
 * whole item or none. The caller deletes `file`. Throws `RejectedFileError`,
 * `NotEnoughSpaceError` or `CancelledError`.
 */
export async function importEvidenceFile(
  { services, storage, t }: ImportContext,
  file: PickedFile,
  details: ImportDetails,
  options: ImportOptions = {},
): Promise<ImportedFile> {
  const { fileSystem, imageProcessor, cipher, clock } = services;
  const { db, files } = storage;
  throwIfCancelled(options.signal);
  const metadata = await inspectFile(fileSystem, file);
  const { fileType, sizeBytes } = metadata;
  const sha256 = await fileSystem.getSha256(file.uri);
  const duplicate = await findDuplicate(storage, sha256, options);
  if (duplicate) return { status: 'duplicate', item: duplicate };
  if (!options.isCapture) assertFreeSpace(fileSystem, sizeBytes);

  const id = cipher.createUuid();
  const encryptedPath = `${id}.original`;
  await files.importFile(encryptedPath, file.uri, options);
  let item: EvidenceItem;
  try {
    item = insertEvidenceItem(db, {
      ...details,
      id,
      kind: fileType.kind,
      title: details.title ?? createDefaultTitle(db, t, fileType.kind, file.name),
      eventDate: details.eventDate ?? metadata.photoDate,
      encryptedPath,
      mimeType: fileType.mimeType,
      sizeBytes,
      sha256,
      durationSec: metadata.durationSec,
      addedAt: clock.getTimeMs(),
    });
  } catch (error) {
    await runCleanup(() => files.delete(encryptedPath));
    throw error;
  }
  return {
    status: metadata.isDamaged ? 'saved_damaged' : 'saved',
    // Last, because decoding a large photo can exhaust the memory and end the process.
    item: await addThumbnail(imageProcessor, storage, item, file.uri),
  };
}
