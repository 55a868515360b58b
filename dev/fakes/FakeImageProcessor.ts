import type { ImageProcessor, JpegImage, JpegOptions } from '@/platform/mediaServices';

import type { FakeFileSystem } from './FakeFileSystem';

/** The decoder and encoder behind `FakeImageProcessor`: a canvas in Chromium, sharp in Node. */
export interface ImageCodec {
  renderJpeg(imageBytes: Uint8Array<ArrayBuffer>, options: JpegOptions): Promise<JpegImage>;
  renderVideoStill(
    videoBytes: Uint8Array<ArrayBuffer>,
    options: JpegOptions,
  ): Promise<JpegImage | null>;
}

export class FakeImageProcessor implements ImageProcessor {
  /** Where an interrupted call leaves its output on a phone. */
  readonly outputDirectory: string;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly codec?: ImageCodec,
  ) {
    this.outputDirectory = `${fileSystem.cacheDirectory}ImageManipulator/`;
  }

  async renderJpeg(imageUri: string, options: JpegOptions): Promise<JpegImage> {
    return this.getCodec().renderJpeg(this.fileSystem.readFile(imageUri), options);
  }

  async renderVideoStill(videoUri: string, options: JpegOptions): Promise<JpegImage | null> {
    return this.getCodec().renderVideoStill(this.fileSystem.readFile(videoUri), options);
  }

  listTemporaryFiles(): string[] {
    return this.fileSystem.listDirectory(this.outputDirectory).map(({ uri }) => uri);
  }

  private getCodec(): ImageCodec {
    if (!this.codec) throw new Error('createFakeServices was called without options.imageCodec');
    return this.codec;
  }
}
