import type { Cipher, CipherKey } from '@/platform/storageServices';

import { concatBytes, encodeUint32, encodeUtf8, startsWithBytes } from './bytes';
import { deferRejection, type ReadBytes } from './byteStreams';

// docs/security.md specifies this format.

export const CHUNK_BYTES = 1024 * 1024;
const NONCE_AND_TAG_BYTES = 12 + 16;
const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + NONCE_AND_TAG_BYTES;

const FORMAT_VERSION = 1;
const HEADER_PREFIX = concatBytes([encodeUtf8('CASE'), Uint8Array.of(FORMAT_VERSION)]);
const STREAM_ID_BYTES = 16;
const HEADER_BYTES = HEADER_PREFIX.length + STREAM_ID_BYTES;

/** The file is missing, was altered, or was encrypted with another key. */
export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
}

function createAdditionalData(
  header: Uint8Array,
  chunkIndex: number,
  isFinal: boolean,
  name: string,
): Uint8Array {
  const finalFlag = Uint8Array.of(isFinal ? 1 : 0);
  return concatBytes([header, encodeUint32(chunkIndex), finalFlag, encodeUtf8(name)]);
}

interface Chunk {
  bytes: Uint8Array;
  chunkIndex: number;
  /** The final chunk is the first one shorter than `chunkBytes`, so it can be empty. */
  isFinal: boolean;
}

/** Yields the results in order. Each chunk is read and started while the previous one is pending. */
async function* transformChunks(
  readBytes: ReadBytes,
  chunkBytes: number,
  transform: (chunk: Chunk) => Promise<Uint8Array>,
): AsyncGenerator<Uint8Array, void> {
  let previousResult: Promise<Uint8Array> | undefined;
  for (let chunkIndex = 0; ; chunkIndex++) {
    const bytes = await readBytes(chunkBytes);
    const isFinal = bytes.length < chunkBytes;
    const result = deferRejection(transform({ bytes, chunkIndex, isFinal }));
    if (previousResult) yield await previousResult;
    if (isFinal) {
      yield await result;
      return;
    }
    previousResult = result;
  }
}

/** Yields the header, then each encrypted chunk. Decryption needs the same `name`. */
export async function* encryptChunks(
  cipher: Cipher,
  key: CipherKey,
  name: string,
  readPlaintext: ReadBytes,
): AsyncGenerator<Uint8Array, void> {
  const header = concatBytes([HEADER_PREFIX, await cipher.getRandomBytes(STREAM_ID_BYTES)]);
  yield header;

  yield* transformChunks(readPlaintext, CHUNK_BYTES, ({ bytes, chunkIndex, isFinal }) =>
    key.encrypt(bytes, createAdditionalData(header, chunkIndex, isFinal, name)),
  );
}

/** Yields each plaintext chunk once it is authenticated. Throws `UnreadableFileError`. */
export async function* decryptChunks(
  key: CipherKey,
  name: string,
  readCiphertext: ReadBytes,
): AsyncGenerator<Uint8Array, void> {
  const header = await readCiphertext(HEADER_BYTES);
  if (!startsWithBytes(header, HEADER_PREFIX)) {
    throw new UnreadableFileError(`${name} has no version ${FORMAT_VERSION} header`);
  }

  async function decryptChunk({ bytes, chunkIndex, isFinal }: Chunk): Promise<Uint8Array> {
    if (bytes.length < NONCE_AND_TAG_BYTES) {
      throw new UnreadableFileError(`${name} is truncated at chunkIndex ${chunkIndex}`);
    }
    try {
      return await key.decrypt(bytes, createAdditionalData(header, chunkIndex, isFinal, name));
    } catch (cause) {
      const message = `chunkIndex ${chunkIndex} failed authentication in ${name}`;
      throw new UnreadableFileError(message, { cause });
    }
  }
  yield* transformChunks(readCiphertext, ENCRYPTED_CHUNK_BYTES, decryptChunk);
}
