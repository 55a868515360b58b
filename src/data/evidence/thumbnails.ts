import { fromByteArray } from 'base64-js';

import type { ImageProcessor, ImageSize, JpegOptions } from '@/platform/mediaServices';
import type { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import type { CaseStorage } from '@/storage/openCaseStorage';

import { type EvidenceItem, updateEvidenceItem } from './evidenceRepository';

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

/**
 * Stores a thumbnail of the photo or video at `sourceUri` and returns the updated item. After a
 * failure it returns `item`, which is still evidence and shows an icon.
 */
export async function addThumbnail(
  imageProcessor: ImageProcessor,
  { db, files }: CaseStorage,
  item: EvidenceItem,
  sourceUri: string,
): Promise<EvidenceItem> {
  if (item.kind !== 'photo' && item.kind !== 'video') return item;
  try {
    const image = await (item.kind === 'photo'
      ? imageProcessor.renderJpeg(sourceUri, THUMBNAIL_OPTIONS)
      : imageProcessor.renderVideoStill(sourceUri, THUMBNAIL_OPTIONS));
    if (!image) return item;
    const thumbnailPath = `${item.id}.thumbnail`;
    await files.writeBytes(thumbnailPath, image.bytes);
    updateEvidenceItem(db, item.id, { thumbnailPath });
    return { ...item, thumbnailPath };
  } catch {
    return item;
  }
}

/** Returns a data URI, so that the plaintext never reaches the disk. */
export async function readThumbnailUri(files: EncryptedFileStore, name: string): Promise<string> {
  return `data:image/jpeg;base64,${fromByteArray(await files.readBytes(name))}`;
}
