import type { FileReader } from '@/platform/storageServices';

import { findAscii, readAscii } from './asciiBytes';

const TRAILER_BYTES = 8 * 1024;
/** The linearization dictionary lies within this many bytes, and its `/L` is the file size. */
const LINEARIZATION_BYTES = 1024;
const LINEARIZED_SIZE_PATTERN = /\/Linearized[^>]*\/L\s+(\d+)/;

/** An `encrypted` PDF still opens without a password when it has only an owner password. */
export type PdfCondition = 'intact' | 'damaged' | 'encrypted';

function readLinearizedSize(firstBytes: Uint8Array): number {
  const match = LINEARIZED_SIZE_PATTERN.exec(readAscii(firstBytes, 0, LINEARIZATION_BYTES));
  return Number(match?.[1] ?? 0);
}

/** Reads only the trailers, so it does not detect damage in the middle of a file. */
export async function readPdfCondition(reader: FileReader): Promise<PdfCondition> {
  const lastBytes = await reader.read(Math.max(0, reader.sizeBytes - TRAILER_BYTES), TRAILER_BYTES);
  if (findAscii(lastBytes, '%%EOF') === -1) return 'damaged';
  // A linearized PDF has its main trailer, with an end-of-file marker of its own, at the start.
  const firstBytes = await reader.read(0, TRAILER_BYTES);
  if (reader.sizeBytes < readLinearizedSize(firstBytes)) return 'damaged';
  const isEncrypted = [lastBytes, firstBytes].some((bytes) => findAscii(bytes, '/Encrypt') !== -1);
  return isEncrypted ? 'encrypted' : 'intact';
}
