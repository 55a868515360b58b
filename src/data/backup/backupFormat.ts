import type { Cipher, CipherKey } from '@/platform/storageServices';
import {
  concatBytes,
  decodeUint32,
  encodeUint32,
  encodeUtf8,
  startsWithBytes,
  UINT32_BYTES,
} from '@/storage/bytes';
import type { ReadBytes } from '@/storage/byteStreams';

import { BackupError } from './BackupError';

// docs/security.md specifies this format.

/** Increment it when an older app could not restore a backup in full, as after a new column. */
export const BACKUP_VERSION = 1;
/** The `name` under which the archive is encrypted. */
export const ARCHIVE_NAME = 'backup';
/** Frame lengths that end a file in the archive. */
export const END_OF_FILE = 0;
export const END_OF_UNREADABLE_FILE = 0xffffffff;

const MAGIC = encodeUtf8('CASEBKUP');
const SALT_BYTES = 16;
const CODE_CHECK_BYTES = 16;
const CHECKSUM_BYTES = 4;

const SALT_OFFSET = MAGIC.length + UINT32_BYTES;
const CODE_CHECK_OFFSET = SALT_OFFSET + SALT_BYTES;
const CHECKSUM_OFFSET = CODE_CHECK_OFFSET + CODE_CHECK_BYTES;
const HEADER_BYTES = CHECKSUM_OFFSET + CHECKSUM_BYTES;

export interface BackupHeader {
  salt: Uint8Array;
  /** Tells a wrong code from a damaged archive. */
  codeCheck: Uint8Array;
}

/** One hash suffices, because `code` is 131 random bits and not a passphrase. */
function deriveBytes(
  cipher: Cipher,
  purpose: 'key' | 'check',
  salt: Uint8Array,
  code: string,
): Promise<Uint8Array> {
  return cipher.getSha256(concatBytes([encodeUtf8(`${purpose}:${code}:`), salt]));
}

export async function createHeader(cipher: Cipher, code: string): Promise<BackupHeader> {
  const salt = await cipher.getRandomBytes(SALT_BYTES);
  const codeCheck = (await deriveBytes(cipher, 'check', salt, code)).slice(0, CODE_CHECK_BYTES);
  return { salt, codeCheck };
}

export async function encodeHeader(
  cipher: Cipher,
  { salt, codeCheck }: BackupHeader,
  version = BACKUP_VERSION,
): Promise<Uint8Array> {
  const fields = concatBytes([MAGIC, encodeUint32(version), salt, codeCheck]);
  return concatBytes([fields, (await cipher.getSha256(fields)).subarray(0, CHECKSUM_BYTES)]);
}

export async function readHeader(cipher: Cipher, readFile: ReadBytes): Promise<BackupHeader> {
  const bytes = await readFile(HEADER_BYTES);
  if (!startsWithBytes(bytes, MAGIC)) throw new BackupError('not_a_backup', 'MAGIC is missing');

  const checksum = await cipher.getSha256(bytes.slice(0, CHECKSUM_OFFSET));
  if (bytes.length < HEADER_BYTES || !startsWithBytes(checksum, bytes.subarray(CHECKSUM_OFFSET))) {
    throw new BackupError('damaged', 'The header does not match its checksum');
  }

  const version = decodeUint32(bytes.subarray(MAGIC.length));
  if (version > BACKUP_VERSION) {
    throw new BackupError('newer_version', `version ${version} exceeds ${BACKUP_VERSION}`);
  }
  return {
    salt: bytes.slice(SALT_OFFSET, CODE_CHECK_OFFSET),
    codeCheck: bytes.slice(CODE_CHECK_OFFSET, CHECKSUM_OFFSET),
  };
}

export async function deriveArchiveKey(
  cipher: Cipher,
  { salt, codeCheck }: BackupHeader,
  code: string,
): Promise<CipherKey> {
  if (!startsWithBytes(await deriveBytes(cipher, 'check', salt, code), codeCheck)) {
    throw new BackupError('wrong_code', 'code does not match codeCheck');
  }
  return cipher.importKey(await deriveBytes(cipher, 'key', salt, code));
}
