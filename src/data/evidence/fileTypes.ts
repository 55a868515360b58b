import type { FileReader } from '@/platform/storageServices';

import { findAscii, readAscii } from './asciiBytes';

/** A PDF header may follow other data within this many bytes. */
const SIGNATURE_BYTES = 1024;

const FILE_TYPES = {
  jpeg: { kind: 'photo', mimeType: 'image/jpeg', extension: 'jpg' },
  png: { kind: 'photo', mimeType: 'image/png', extension: 'png' },
  gif: { kind: 'photo', mimeType: 'image/gif', extension: 'gif' },
  webp: { kind: 'photo', mimeType: 'image/webp', extension: 'webp' },
  heic: { kind: 'photo', mimeType: 'image/heic', extension: 'heic' },
  avif: { kind: 'photo', mimeType: 'image/avif', extension: 'avif' },
  mp4: { kind: 'video', mimeType: 'video/mp4', extension: 'mp4' },
  quickTime: { kind: 'video', mimeType: 'video/quicktime', extension: 'mov' },
  threeGpp: { kind: 'video', mimeType: 'video/3gpp', extension: '3gp' },
  webm: { kind: 'video', mimeType: 'video/webm', extension: 'webm' },
  pdf: { kind: 'pdf', mimeType: 'application/pdf', extension: 'pdf' },
} as const;

export type FileType = (typeof FILE_TYPES)[keyof typeof FILE_TYPES];

const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];
const AVIF_BRANDS = ['avif', 'avis'];
/** Audio and camera raw files use the same container as MP4. */
const UNSUPPORTED_BRANDS = ['M4A ', 'M4B ', 'M4P ', 'crx '];

/** `brand` is the major brand of an ISO base media file. */
function getTypeOfBrand(brand: string): FileType | null {
  if (HEIF_BRANDS.includes(brand)) return FILE_TYPES.heic;
  if (AVIF_BRANDS.includes(brand)) return FILE_TYPES.avif;
  if (UNSUPPORTED_BRANDS.includes(brand)) return null;
  if (brand === 'qt  ') return FILE_TYPES.quickTime;
  return brand.startsWith('3g') ? FILE_TYPES.threeGpp : FILE_TYPES.mp4;
}

/** Reads the type from the first bytes, because the pickers mislabel files. */
export function detectFileType(firstBytes: Uint8Array): FileType | null {
  const signature = readAscii(firstBytes, 0, 12);
  if (signature.startsWith('\xff\xd8\xff')) return FILE_TYPES.jpeg;
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) return FILE_TYPES.png;
  if (signature.startsWith('GIF8')) return FILE_TYPES.gif;
  if (signature.startsWith('RIFF') && signature.endsWith('WEBP')) return FILE_TYPES.webp;
  if (signature.startsWith('\x1a\x45\xdf\xa3')) return FILE_TYPES.webm;
  if (signature.startsWith('ftyp', 4)) return getTypeOfBrand(signature.slice(8));
  return findAscii(firstBytes, '%PDF-') === -1 ? null : FILE_TYPES.pdf;
}

export async function readFileType(reader: FileReader): Promise<FileType | null> {
  return detectFileType(await reader.read(0, SIGNATURE_BYTES));
}

export function getFileType(mimeType: string | null): FileType {
  const fileType = Object.values(FILE_TYPES).find((type) => type.mimeType === mimeType);
  if (!fileType) throw new Error(`mimeType ${String(mimeType)} is not an evidence file type`);
  return fileType;
}
