import type { PlatformServices } from '@/platform/PlatformServices';
import { decodeUint32, UINT32_BYTES } from '@/storage/bytes';
import { createFileSource, createIteratorSource, type ReadBytes } from '@/storage/byteStreams';
import type { TaskOptions } from '@/storage/cancellation';
import { CHUNK_BYTES, decryptChunks, UnreadableFileError } from '@/storage/chunkedEncryption';

import { BackupError } from './BackupError';
import {
  ARCHIVE_NAME,
  deriveArchiveKey,
  END_OF_FILE,
  END_OF_UNREADABLE_FILE,
  readHeader,
} from './backupFormat';
import { type Manifest, parseManifest } from './manifest';

/** The manifest is held in memory. 2,000 notes of the maximum length take under 40 MiB. */
const MAX_MANIFEST_BYTES = 128 * 1024 * 1024;

export type ReaderServices = Pick<PlatformServices, 'fileSystem' | 'cipher'>;

/** Reads the parts of a decrypted archive in order: the manifest, each file, the end. */
export class ArchiveReader {
  constructor(
    private readonly readPlaintext: ReadBytes,
    readonly backupSizeBytes: number,
  ) {}

  async readManifest(): Promise<Manifest> {
    const length = await this.readLength();
    return parseManifest(await this.readDeclaredBytes(length, MAX_MANIFEST_BYTES));
  }

  /** Streams the next file to `consume`, and returns false if the backup marks it unreadable. */
  async readFile(consume: (readBytes: ReadBytes) => Promise<void>): Promise<boolean> {
    const ending = { isReadable: true };
    await consume(createIteratorSource(this.readFrames(ending)));
    return ending.isReadable;
  }

  /** Also authenticates the final chunk, which proves that the backup is not truncated. */
  async assertEnd(): Promise<void> {
    const extraBytes = await this.readPlaintext(1);
    if (extraBytes.length > 0) throw new BackupError('damaged', 'Data follows the last file');
  }

  private async *readFrames(ending: { isReadable: boolean }): AsyncGenerator<Uint8Array, void> {
    let length = await this.readLength();
    while (length !== END_OF_FILE && length !== END_OF_UNREADABLE_FILE) {
      yield await this.readDeclaredBytes(length, CHUNK_BYTES);
      length = await this.readLength();
    }
    ending.isReadable = length === END_OF_FILE;
  }

  private async readLength(): Promise<number> {
    const bytes = await this.readPlaintext(UINT32_BYTES);
    if (bytes.length < UINT32_BYTES) throw new BackupError('damaged', 'The archive ends early');
    return decodeUint32(bytes);
  }

  private async readDeclaredBytes(length: number, maxLength: number): Promise<Uint8Array> {
    if (length > maxLength) {
      throw new BackupError('invalid_size', `length ${length} exceeds maxLength ${maxLength}`);
    }
    const bytes = await this.readPlaintext(length);
    if (bytes.length < length) {
      throw new BackupError('invalid_size', `length ${length} exceeds the rest of the archive`);
    }
    return bytes;
  }
}

/** Rejects with `BackupError` unless `uri` starts like a backup that this app can read. */
export async function checkBackupHeader(
  { fileSystem, cipher }: ReaderServices,
  uri: string,
): Promise<void> {
  const reader = fileSystem.openReader(uri);
  try {
    await readHeader(cipher, createFileSource(reader));
  } finally {
    reader.close();
  }
}

/** Keeps the backup at `uri` open while `read` runs. */
export async function readArchive<Result>(
  { fileSystem, cipher }: ReaderServices,
  { uri, code }: { uri: string; code: string },
  read: (archive: ArchiveReader) => Promise<Result>,
  options?: TaskOptions,
): Promise<Result> {
  const reader = fileSystem.openReader(uri);
  try {
    const readBackupBytes = createFileSource(reader, options);
    const key = await deriveArchiveKey(cipher, await readHeader(cipher, readBackupBytes), code);
    const chunks = decryptChunks(key, ARCHIVE_NAME, readBackupBytes);
    return await read(new ArchiveReader(createIteratorSource(chunks), reader.sizeBytes));
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    throw new BackupError('damaged', error.message, { cause: error });
  } finally {
    reader.close();
  }
}
