import type { PlatformServices } from '@/platform/PlatformServices';
import type { FileSystem } from '@/platform/storageServices';
import { encodeUtf8 } from '@/storage/bytes';
import { type TaskOptions, throwIfCancelled } from '@/storage/cancellation';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import { createTemporaryFile, deleteTemporaryFile } from '@/storage/temporaryFiles';

import type { EvidenceItem } from './evidenceRepository';
import { getFileType } from './fileTypes';

const NOTE_FILE_TYPE = { mimeType: 'text/plain', extension: 'txt' };

export interface DecryptedCopy {
  /** The caller deletes it with `deleteTemporaryFile` or `shareTemporaryFile`. */
  uri: string;
  mimeType: string;
}

async function writeNote(fileSystem: FileSystem, uri: string, note: EvidenceItem): Promise<void> {
  const heading = note.eventDate === null ? note.title : `${note.title}\n${note.eventDate}`;
  const writer = fileSystem.openWriter(uri);
  try {
    await writer.append(encodeUtf8(`${heading}\n\n${note.noteText ?? ''}\n`));
  } finally {
    writer.close();
  }
}

/** Writes the original, or the text of a note, to a temporary file named after the title. */
export async function createDecryptedCopy(
  services: PlatformServices,
  files: EncryptedFileStore,
  item: EvidenceItem,
  options: TaskOptions,
): Promise<DecryptedCopy> {
  const { fileSystem } = services;
  // A photo or PDF may use the reserved space, so that it opens in court on a nearly full phone.
  if (item.kind === 'video') assertFreeSpace(fileSystem, item.sizeBytes ?? 0);
  const { mimeType, extension } =
    item.kind === 'note' ? NOTE_FILE_TYPE : getFileType(item.mimeType);
  const uri = createTemporaryFile(services, item.title, extension);
  try {
    if (item.encryptedPath === null) await writeNote(fileSystem, uri, item);
    else await files.exportFile(item.encryptedPath, uri, options);
    throwIfCancelled(options.signal);
    return { uri, mimeType };
  } catch (error) {
    deleteTemporaryFile(services, uri);
    throw error;
  }
}
