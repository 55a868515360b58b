import { encodeUtf8, startsWithBytes } from '@/storage/bytes';

/** For a few bytes, such as a signature. Each byte becomes the character of the same code. */
export function readAscii(bytes: Uint8Array, offset: number, byteCount: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + byteCount));
}

/** Returns the first offset of `text` from `startOffset` on, or -1. */
export function findAscii(bytes: Uint8Array, text: string, startOffset = 0): number {
  const expectedBytes = encodeUtf8(text);
  const firstByte = text.charCodeAt(0);
  // The native `indexOf` skips to each candidate, which avoids a JavaScript loop over every byte.
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset !== -1 && !startsWithBytes(bytes.subarray(offset), expectedBytes)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset;
}
