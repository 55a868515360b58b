import type { FileReader } from '@/platform/storageServices';

import { findAscii } from './asciiBytes';

const TRAILER_BYTES = 8 * 1024;

/** An `encrypted` PDF still opens without a password when it has only an owner password. */
export type PdfCondition = 'intact' | 'damaged' | 'encrypted';

/** Reads only the trailers, so it does not detect damage in the middle of a file. */
export async function readPdfCondition(reader: FileReader): Promise<PdfCondition> {
  const lastBytes = await reader.read(Math.max(0, reader.sizeBytes - TRAILER_BYTES), TRAILER_BYTES);
  if (findAscii(lastBytes, '%%EOF') === -1) return 'damaged';
  // A linearized PDF has its main trailer at the start.
  const firstBytes = await reader.read(0, TRAILER_BYTES);
  const isEncrypted = [lastBytes, firstBytes].some((bytes) => findAscii(bytes, '/Encrypt') !== -1);
  return isEncrypted ? 'encrypted' : 'intact';
}
