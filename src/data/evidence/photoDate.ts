import { DateTime } from 'luxon';

import type { FileReader } from '@/platform/storageServices';

import { findAscii, readAscii } from './asciiBytes';

/** Cameras write the Exif block of a JPEG or HEIC file ahead of the image data. */
const SEARCHED_BYTES = 256 * 1024;
const EXIF_PREFIX = 'Exif\0\0';
const TIFF_HEADERS = ['MM\0*', 'II*\0'];

const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const DATE_BYTES = 'YYYY:MM:DD'.length;

/** Returns the bytes from the TIFF header on, to which every Exif offset is relative. */
function findTiffBytes(bytes: Uint8Array): Uint8Array | null {
  for (const header of TIFF_HEADERS) {
    const offset = findAscii(bytes, EXIF_PREFIX + header);
    if (offset !== -1) return bytes.subarray(offset + EXIF_PREFIX.length);
  }
  return null;
}

/** Throws `RangeError` for an offset outside `tiffBytes`. */
function readDateTimeOriginal(tiffBytes: Uint8Array): string | null {
  const view = new DataView(tiffBytes.buffer, tiffBytes.byteOffset, tiffBytes.length);
  const isLittleEndian = readAscii(tiffBytes, 0, 2) === 'II';

  function findTagValue(directoryOffset: number, tag: number): number | null {
    const entryCount = view.getUint16(directoryOffset, isLittleEndian);
    for (let index = 0; index < entryCount; index++) {
      const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
      if (view.getUint16(entryOffset, isLittleEndian) === tag) {
        return view.getUint32(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
      }
    }
    return null;
  }

  const directoryOffset = findTagValue(view.getUint32(4, isLittleEndian), EXIF_DIRECTORY_TAG);
  if (directoryOffset === null) return null;
  const dateOffset = findTagValue(directoryOffset, DATE_TIME_ORIGINAL_TAG);
  return dateOffset === null ? null : readAscii(tiffBytes, dateOffset, DATE_BYTES);
}

/** Returns the `YYYY-MM-DD` date on the camera's clock, or null without valid Exif metadata. */
export async function readPhotoDate(reader: FileReader): Promise<string | null> {
  const tiffBytes = findTiffBytes(await reader.read(0, SEARCHED_BYTES));
  if (!tiffBytes) return null;
  try {
    const exifDate = readDateTimeOriginal(tiffBytes) ?? '';
    return DateTime.fromFormat(exifDate, 'yyyy:MM:dd', { zone: 'utc' }).toISODate();
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
