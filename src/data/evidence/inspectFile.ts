import type { PickedFile } from '@/platform/mediaServices';
import type { FileReader, FileSystem } from '@/platform/storageServices';

import { type FileType, readFileType } from './fileTypes';
import { readPdfCondition } from './pdfCondition';
import { readPhotoDate } from './photoDate';
import { isVideoTruncated, readVideoDuration } from './videoContainer';

export const MEGABYTE = 1024 * 1024;
const MAX_VIDEO_DURATION_SEC = 180;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_PDF_BYTES = 50 * MEGABYTE;

export type RejectionReason =
  | 'empty'
  | 'unsupported_type'
  | 'video_too_long'
  | 'video_too_large'
  | 'video_duration_unknown'
  | 'pdf_too_large';

export class RejectedFileError extends Error {
  override readonly name = 'RejectedFileError';

  constructor(readonly reason: RejectionReason) {
    super(`The file was rejected with reason ${reason}`);
  }
}

export interface FileMetadata {
  fileType: FileType;
  sizeBytes: number;
  durationSec?: number;
  photoDate?: string | null;
  isDamaged?: boolean;
}

/** Opens `uri` for the duration of `read`. */
export async function readFileWith<Result>(
  fileSystem: FileSystem,
  uri: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = fileSystem.openReader(uri);
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}

/** Returns the duration in whole seconds. */
async function validateVideo(reader: FileReader, file: PickedFile): Promise<number> {
  if (reader.sizeBytes > MAX_VIDEO_BYTES) throw new RejectedFileError('video_too_large');
  const exactDurationSec = Math.max(file.durationSec ?? 0, (await readVideoDuration(reader)) ?? 0);
  if (exactDurationSec === 0) throw new RejectedFileError('video_duration_unknown');
  // A video that the gallery lists as 3:00 is usually a few frames longer.
  const durationSec = Math.max(1, Math.round(exactDurationSec));
  if (durationSec > MAX_VIDEO_DURATION_SEC) throw new RejectedFileError('video_too_long');
  return durationSec;
}

/** Throws `RejectedFileError` for a file outside the limits. */
export function inspectFile(fileSystem: FileSystem, file: PickedFile): Promise<FileMetadata> {
  return readFileWith(fileSystem, file.uri, async (reader) => {
    const { sizeBytes } = reader;
    if (sizeBytes === 0) throw new RejectedFileError('empty');
    const fileType = await readFileType(reader);
    if (!fileType) throw new RejectedFileError('unsupported_type');

    switch (fileType.kind) {
      case 'photo':
        return { fileType, sizeBytes, photoDate: await readPhotoDate(reader) };
      case 'video': {
        const durationSec = await validateVideo(reader, file);
        return { fileType, sizeBytes, durationSec, isDamaged: await isVideoTruncated(reader) };
      }
      case 'pdf':
        if (sizeBytes > MAX_PDF_BYTES) throw new RejectedFileError('pdf_too_large');
        return { fileType, sizeBytes, isDamaged: (await readPdfCondition(reader)) === 'damaged' };
    }
  });
}
