import { readAscii } from '@/data/evidence/asciiBytes';
import { concatBytes, decodeUint32 } from '@/storage/bytes';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const FIRST_RESTART = 0xd0;
const FIRST_APPLICATION = 0xe0;
/** JFIF and Adobe segments select the color transform. */
const COLOR_MARKERS = [0xe0, 0xee];

const JPEG_2000_SIGNATURE_BYTES = 12;
const JPEG_2000_IMAGE_BOXES = ['jP  ', 'ftyp', 'rreq', 'jp2h', 'jpch', 'jplh', 'jp2c'];

/** Drops EXIF, XMP, comments and whatever follows the image, such as a motion photo's video. */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let partStart = 0;
  let offset = bytes.indexOf(MARKER_PREFIX);

  while (offset >= 0) {
    const marker = bytes[offset + 1];
    if (marker === undefined) break;
    if (marker === END_OF_IMAGE)
      return concatBytes([...parts, bytes.subarray(partStart, offset + 2)]);

    // Zero is an escaped data byte and a second prefix is padding. Neither starts a segment.
    const isStandalone = marker >= FIRST_RESTART && marker <= START_OF_IMAGE;
    if (marker === 0 || marker === MARKER_PREFIX || isStandalone) {
      offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
      continue;
    }

    const segmentEnd = offset + 2 + 256 * (bytes[offset + 2] ?? 0) + (bytes[offset + 3] ?? 0);
    if (marker >= FIRST_APPLICATION && !COLOR_MARKERS.includes(marker)) {
      parts.push(bytes.subarray(partStart, offset));
      partStart = segmentEnd;
    }
    offset = bytes.indexOf(MARKER_PREFIX, segmentEnd);
  }
  return concatBytes([...parts, bytes.subarray(partStart)]);
}

/** Drops the XML and UUID boxes that hold EXIF and XMP. A bare codestream has no boxes. */
export function stripJpeg2000Metadata(bytes: Uint8Array): Uint8Array {
  if (bytes.length < 8 || decodeUint32(bytes) !== JPEG_2000_SIGNATURE_BYTES) return bytes;

  const boxes: Uint8Array[] = [];
  let remainder = bytes;
  while (remainder.length >= 8) {
    const length = decodeUint32(remainder);
    // A length of 0 extends to the end, and 1 announces a 64-bit length.
    const boxLength = length === 1 ? decodeUint32(remainder.subarray(12)) : length;
    const box = boxLength < 8 ? remainder : remainder.subarray(0, boxLength);
    if (JPEG_2000_IMAGE_BOXES.includes(readAscii(box, 4, 4))) boxes.push(box);
    remainder = remainder.subarray(box.length);
  }
  return concatBytes(boxes);
}
