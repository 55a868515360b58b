import type { ImageSize, JpegImage, JpegOptions } from '@/platform/mediaServices';

import type { ImageCodec } from '../FakeImageProcessor';
import { loadVideo } from './loadVideo';

async function encodeJpeg(
  source: CanvasImageSource,
  sourceSize: ImageSize,
  { getOutputSize, quality }: JpegOptions,
): Promise<JpegImage> {
  const { width, height } = getOutputSize(sourceSize);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2d context for a ${width}x${height} canvas`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

/** Rejects HEIC, which phones decode and Chromium does not. */
export const canvasImageCodec: ImageCodec = {
  async renderJpeg(imageBytes, options) {
    const bitmap = await createImageBitmap(new Blob([imageBytes]));
    try {
      return await encodeJpeg(bitmap, { width: bitmap.width, height: bitmap.height }, options);
    } finally {
      bitmap.close();
    }
  },

  renderVideoStill(videoBytes, options) {
    return loadVideo(new Blob([videoBytes]), (video) =>
      encodeJpeg(video, { width: video.videoWidth, height: video.videoHeight }, options),
    );
  },
};
