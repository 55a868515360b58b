import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { getFileType } from '@/data/evidence/fileTypes';
import type { JpegImage } from '@/platform/mediaServices';
import { type TaskOptions, throwIfCancelled } from '@/storage/cancellation';
import { assertFreeSpace } from '@/storage/freeSpace';
import { runCleanup } from '@/storage/runCleanup';
import { createTemporaryFile, deleteTemporaryFile } from '@/storage/temporaryFiles';

import type { DocumentContext } from '../documentTypes';
import { PRINT_JPEG_OPTIONS } from './addGraphic';
import { getEncryptedPath } from './getEncryptedPath';

/** Renders photos and video stills for print, so that decryption, decoding and writing overlap. */
export class ImageRenderer {
  private readonly prefetchedImagesById = new Map<string, Promise<JpegImage | null>>();
  private previousDecoding: Promise<unknown> = Promise.resolve();
  /** The prefix of every decrypted file, so that they share one temporary directory. */
  private baseUri: string | undefined;
  private fileCount = 0;

  constructor(
    private readonly context: DocumentContext,
    private readonly signal: AbortSignal | undefined,
  ) {}

  /** Starts on the photos among `items`. A video is too large to decrypt ahead of its turn. */
  prefetchPhotos(items: EvidenceItem[]): void {
    for (const item of items) {
      if (item.kind !== 'photo' || this.prefetchedImagesById.has(item.id)) continue;
      const image = this.decryptAndDecode(item);
      // Marks a rejection as handled until `renderImage` returns it.
      void Promise.allSettled([image]);
      this.prefetchedImagesById.set(item.id, image);
    }
  }

  /** Resolves to null when the device cannot decode the file. */
  renderImage(
    item: EvidenceItem,
    onProgress?: TaskOptions['onProgress'],
  ): Promise<JpegImage | null> {
    const image = this.prefetchedImagesById.get(item.id) ?? this.decryptAndDecode(item, onProgress);
    this.prefetchedImagesById.delete(item.id);
    return image;
  }

  /** Waits for the prefetched photos and deletes the temporary directory. */
  async close(): Promise<void> {
    await Promise.allSettled(this.prefetchedImagesById.values());
    const { baseUri, context } = this;
    if (baseUri) await runCleanup(() => deleteTemporaryFile(context.services, baseUri));
  }

  private createFileUri({ mimeType }: EvidenceItem): string {
    this.baseUri ??= createTemporaryFile(this.context.services, 'exhibit', 'source');
    this.fileCount += 1;
    return `${this.baseUri}.${this.fileCount}.${getFileType(mimeType).extension}`;
  }

  private async decryptAndDecode(
    item: EvidenceItem,
    onProgress?: TaskOptions['onProgress'],
  ): Promise<JpegImage | null> {
    const { services, storage } = this.context;
    const { signal } = this;
    assertFreeSpace(services.fileSystem, item.sizeBytes ?? 0);
    const uri = this.createFileUri(item);
    try {
      await storage.files.exportFile(getEncryptedPath(item), uri, { signal, onProgress });
      // A decoded photo takes about 50 MB, so the device decodes one at a time.
      const decoding = this.previousDecoding.then(() => this.decodeFile(item, uri));
      this.previousDecoding = Promise.allSettled([decoding]);
      return await decoding;
    } finally {
      services.fileSystem.delete(uri);
    }
  }

  private decodeFile({ kind }: EvidenceItem, uri: string): Promise<JpegImage | null> {
    throwIfCancelled(this.signal);
    const { imageProcessor } = this.context.services;
    const image =
      kind === 'video'
        ? imageProcessor.renderVideoStill(uri, PRINT_JPEG_OPTIONS)
        : imageProcessor.renderJpeg(uri, PRINT_JPEG_OPTIONS);
    return image.catch(() => null);
  }
}
