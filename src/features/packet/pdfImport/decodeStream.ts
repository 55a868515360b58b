import { decodePDFRawStream, type PDFRawStream } from '@cantoo/pdf-lib';

import { concatBytes } from '@/storage/bytes';

import type { Checkpoint } from '../pdf/Checkpoint';
import { PdfImportError } from './PdfImportError';

const READ_BYTES = 64 * 1024;
/** A small compressed stream can expand beyond the phone's memory. */
const MAX_DECODED_BYTES = 16 * 1024 * 1024;

/** Applies the filters of `stream`. Rejects when its data is invalid. */
export async function decodeStream(
  stream: PDFRawStream,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  if (stream.contents.length === 0) return stream.contents;
  const decoder = decodePDFRawStream(stream);
  const parts: Uint8Array[] = [];
  while (parts.length * READ_BYTES < MAX_DECODED_BYTES) {
    const part = new Uint8Array(decoder.getBytes(READ_BYTES));
    parts.push(part);
    if (part.length < READ_BYTES) return concatBytes(parts);
    await checkpoint();
  }
  throw new PdfImportError('unsupported', `A stream expands beyond ${MAX_DECODED_BYTES} bytes`);
}
