import type { PlatformServices } from '@/platform/PlatformServices';
import type { Cipher } from '@/platform/storageServices';
import { encodeUint32, encodeUtf8 } from '@/storage/bytes';
import { createIteratorSource, writeFile } from '@/storage/byteStreams';
import { CancelledError, type TaskOptions, throwIfCancelled } from '@/storage/cancellation';
import { encryptChunks } from '@/storage/chunkedEncryption';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import type { CaseStorage } from '@/storage/openCaseStorage';

import {
  ARCHIVE_NAME,
  createHeader,
  deriveArchiveKey,
  encodeHeader,
  END_OF_FILE,
  END_OF_UNREADABLE_FILE,
} from './backupFormat';
import { ensureBackupState, estimateBackupBytes } from './backupRepository';
import { createManifest, FILE_COLUMNS, type Manifest } from './manifest';

export interface WrittenBackup {
  uri: string;
  createdAt: number;
  changeCount: number;
  /** The items whose file could not be read. The backup holds their rows without it. */
  unreadableItems: { id: string; title: string }[];
}

/** Yields the frames of one file, and returns whether it was readable to its end. */
async function* encodeFile(
  files: EncryptedFileStore,
  name: string,
  signal: AbortSignal | undefined,
): AsyncGenerator<Uint8Array, boolean> {
  try {
    for await (const chunk of files.readChunks(name, { signal })) {
      if (chunk.length === 0) continue;
      yield encodeUint32(chunk.length);
      yield chunk;
    }
  } catch (error) {
    if (error instanceof CancelledError) throw error;
    // Includes a read error of the device: one bad file must not keep the others from a backup.
    yield encodeUint32(END_OF_UNREADABLE_FILE);
    return false;
  }
  yield encodeUint32(END_OF_FILE);
  return true;
}

async function* encodeArchive(
  manifest: Manifest,
  files: EncryptedFileStore,
  signal: AbortSignal | undefined,
  onUnreadableItem: (item: { id: string; title: string }) => void,
): AsyncGenerator<Uint8Array, void> {
  const manifestBytes = encodeUtf8(JSON.stringify(manifest));
  yield encodeUint32(manifestBytes.length);
  yield manifestBytes;

  for (const item of manifest.tables.evidenceItems) {
    for (const columnName of FILE_COLUMNS) {
      const name = item[columnName];
      if (typeof name !== 'string') continue;
      const isReadable = yield* encodeFile(files, name, signal);
      if (!isReadable && columnName === 'encryptedPath') onUnreadableItem(item);
    }
  }
  throwIfCancelled(signal);
}

/** Yields the bytes of a backup file that holds `archive`. */
export async function* encryptArchive(
  cipher: Cipher,
  code: string,
  archive: AsyncGenerator<Uint8Array, void>,
): AsyncGenerator<Uint8Array, void> {
  try {
    const header = await createHeader(cipher, code);
    const key = await deriveArchiveKey(cipher, header, code);
    yield await encodeHeader(cipher, header);
    yield* encryptChunks(cipher, key, ARCHIVE_NAME, createIteratorSource(archive));
  } finally {
    // Closes the file that `archive` has open when writing stops early.
    await archive.return();
  }
}

async function* reportProgress(
  parts: AsyncIterable<Uint8Array>,
  expectedBytes: number,
  onProgress: TaskOptions['onProgress'],
): AsyncGenerator<Uint8Array, void> {
  let byteCount = 0;
  for await (const part of parts) {
    yield part;
    byteCount += part.length;
    onProgress?.(Math.min(1, byteCount / expectedBytes));
  }
  onProgress?.(1);
}

/** Streams the case to the file from `createFile`, which is deleted after a failure or cancel. */
export async function writeBackup(
  { fileSystem, cipher, clock }: Pick<PlatformServices, 'fileSystem' | 'cipher' | 'clock'>,
  { db, files }: CaseStorage,
  createFile: () => string,
  { signal, onProgress }: TaskOptions = {},
): Promise<WrittenBackup> {
  const { recoveryCode, changeCount } = await ensureBackupState(db, cipher);
  const manifest = createManifest(db, clock.getTimeMs());
  const unreadableItems: WrittenBackup['unreadableItems'] = [];

  const archive = encodeArchive(manifest, files, signal, ({ id, title }) =>
    unreadableItems.push({ id, title }),
  );
  const parts = encryptArchive(cipher, recoveryCode, archive);
  const expectedBytes = estimateBackupBytes(db);
  const uri = createFile();
  await writeFile(fileSystem, uri, reportProgress(parts, expectedBytes, onProgress));
  return { uri, createdAt: manifest.createdAt, changeCount, unreadableItems };
}
