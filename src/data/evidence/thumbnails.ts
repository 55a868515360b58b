import { fromByteArray } from 'base64-js';

import type { ImageProcessor, ImageSize, JpegOptions } from '@/platform/mediaServices';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import type { EvidenceKind } from './evidenceRepository';

/** A tile crops the thumbnail, so its short side decides the sharpness. */
const SHORT_SIDE_PIXELS = 400;
const MAX_LONG_SIDE_PIXELS = 3200;

function getOutputSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(
    1,
    SHORT_SIDE_PIXELS / Math.min(width, height),
    MAX_LONG_SIDE_PIXELS / Math.max(width, height),
  );
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

const THUMBNAIL_OPTIONS: JpegOptions = { getOutputSize, quality: 0.7 };

/** Resolves to null for a file that this phone cannot decode, which is still kept as evidence. */
export async function renderThumbnail(
  imageProcessor: ImageProcessor,
  kind: EvidenceKind,
  uri: string,
): Promise<Uint8Array | null> {
  if (kind !== 'photo' && kind !== 'video') return null;
  const rendering =
    kind === 'photo'
      ? imageProcessor.renderJpeg(uri, THUMBNAIL_OPTIONS)
      : imageProcessor.renderVideoStill(uri, THUMBNAIL_OPTIONS);
  return (await rendering.catch(() => null))?.bytes ?? null;
}

/** Returns a data URI, so that the plaintext never reaches the disk. */
export async function readThumbnailUri(files: EncryptedFileStore, name: string): Promise<string> {
  return `data:image/jpeg;base64,${fromByteArray(await files.readBytes(name))}`;
}
