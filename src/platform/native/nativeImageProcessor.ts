import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { ImageProcessor, JpegImage, JpegOptions } from '../mediaServices';
import { decodeUriOnAndroid } from './decodeUriOnAndroid';
import { listCacheDirectory } from './nativeFileSystem';

/** A 50-megapixel photo takes 200 MB decoded. The height is unbounded for long screenshots. */
const MAX_DECODED_WIDTH = 4096;
const VIDEO_LOAD_TIMEOUT_MS = 10_000;

async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

async function renderJpeg(
  source: string | VideoThumbnail,
  { getOutputSize, quality }: JpegOptions,
): Promise<JpegImage> {
  const context = ImageManipulator.manipulate(source, { maxWidth: MAX_DECODED_WIDTH });
  // Each of these holds a native bitmap until it is released.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const sourceImage = await context.renderAsync();
    nativeObjects.push(sourceImage);
    const outputSize = getOutputSize({ width: sourceImage.width, height: sourceImage.height });
    const outputImage = await context.resize(outputSize).renderAsync();
    nativeObjects.push(outputImage);
    const { uri, width, height } = await outputImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { width, height, bytes: await readAndDeleteFile(uri) };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** Also resolves at the timeout, after which the player may still produce a frame. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(resolve, VIDEO_LOAD_TIMEOUT_MS);
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timeout);
      if (status === 'error') reject(new Error('The video failed to load', { cause: error }));
      else resolve();
    });
  });
}

export const nativeImageProcessor: ImageProcessor = {
  renderJpeg,

  async renderVideoStill(videoUri, options) {
    const player = createVideoPlayer(null);
    let thumbnail: VideoThumbnail | undefined;
    try {
      // iOS generates no thumbnail before the source has loaded.
      await Promise.all([
        waitUntilLoaded(player),
        player.replaceAsync(decodeUriOnAndroid(videoUri)),
      ]);
      [thumbnail] = await player.generateThumbnailsAsync([0]);
      return thumbnail ? await renderJpeg(thumbnail, options) : null;
    } finally {
      thumbnail?.release();
      player.release();
    }
  },

  listTemporaryFiles: () => listCacheDirectory('ImageManipulator'),
};
