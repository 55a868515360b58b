import type { FileReader } from '@/platform/storageServices';
import { decodeUint32, UINT32_BYTES } from '@/storage/bytes';

import { readAscii } from './asciiBytes';

// MP4, QuickTime and 3GP files are trees of boxes (ISO/IEC 14496-12).

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
/** Bounds the reads that a malformed file can cause. */
const MAX_SIBLING_COUNT = 256;

/** The positions of the `mvhd` fields, by box version. */
const MOVIE_HEADER_LAYOUTS = [
  { timescaleOffset: 12, durationBytes: 4 },
  { timescaleOffset: 20, durationBytes: 8 },
];
const MOVIE_HEADER_BYTES = 32;

interface ByteRange {
  start: number;
  end: number;
}

function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns the content range of the first box of `type` in `parent`, if it is complete. */
async function findBox(
  reader: FileReader,
  parent: ByteRange,
  type: string,
): Promise<ByteRange | null> {
  let offset = parent.start;
  for (let index = 0; index < MAX_SIBLING_COUNT; index++) {
    if (offset + LARGE_BOX_HEADER_BYTES > parent.end) return null;
    const header = await reader.read(offset, LARGE_BOX_HEADER_BYTES);
    let headerBytes = BOX_HEADER_BYTES;
    let boxBytes = decodeUint32(header);
    if (boxBytes === SIZE_TO_END) {
      boxBytes = parent.end - offset;
    } else if (boxBytes === SIZE_IS_64_BIT) {
      headerBytes = LARGE_BOX_HEADER_BYTES;
      boxBytes = decodeUnsigned(header.subarray(BOX_HEADER_BYTES));
    }
    if (boxBytes < headerBytes || offset + boxBytes > parent.end) return null;
    if (readAscii(header, 4, 4) === type) {
      return { start: offset + headerBytes, end: offset + boxBytes };
    }
    offset += boxBytes;
  }
  return null;
}

function findTopLevelBox(reader: FileReader, type: string): Promise<ByteRange | null> {
  return findBox(reader, { start: 0, end: reader.sizeBytes }, type);
}

/** A partial copy that starts with its `moov` box still states the full duration. */
export async function isVideoTruncated(reader: FileReader): Promise<boolean> {
  if (!(await findTopLevelBox(reader, 'moov'))) return false;
  return (await findTopLevelBox(reader, 'mdat')) === null;
}

/** Returns the duration in seconds, or null when the container does not state one. */
export async function readVideoDuration(reader: FileReader): Promise<number | null> {
  const movie = await findTopLevelBox(reader, 'moov');
  // The header of a fragmented file (`mvex`) covers only the samples before its first fragment.
  if (!movie || (await findBox(reader, movie, 'mvex'))) return null;
  const header = await findBox(reader, movie, 'mvhd');
  if (!header || header.end - header.start < MOVIE_HEADER_BYTES) return null;

  const bytes = await reader.read(header.start, MOVIE_HEADER_BYTES);
  const layout = MOVIE_HEADER_LAYOUTS[bytes[0] ?? -1];
  if (!layout) return null;
  const timescale = decodeUint32(bytes.subarray(layout.timescaleOffset));
  const durationOffset = layout.timescaleOffset + UINT32_BYTES;
  const durationBytes = bytes.subarray(durationOffset, durationOffset + layout.durationBytes);
  const isUnknown = durationBytes.every((byte) => byte === 0xff);
  const duration = decodeUnsigned(durationBytes);
  return isUnknown || duration === 0 || timescale === 0 ? null : duration / timescale;
}
