import type { ImageCodec } from '../../dev/fakes/FakeImageProcessor';

const PLACEHOLDER_SIZE = { width: 640, height: 480 };

/** Loading sharp's native library is slow, and most tests render no image. */
function loadSharp() {
  return jest.requireActual('sharp');
}

function isIsoMediaFile(bytes) {
  return Buffer.from(bytes.subarray(4, 8)).toString('latin1') === 'ftyp';
}

async function encodeJpeg(image, sourceSize, { getOutputSize, quality }) {
  const { width, height } = getOutputSize(sourceSize);
  const buffer = await image
    .resize(width, height, { fit: 'fill' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer();
  return { width, height, bytes: new Uint8Array(buffer) };
}

function encodeGrayJpeg({ width, height }, options) {
  const image = loadSharp()({ create: { width, height, channels: 3, background: 'gray' } });
  return encodeJpeg(image, { width, height }, options);
}

/**
 * sharp has no HEVC or video decoder. A HEIC image becomes a gray JPEG of its real size, and the
 * still of any MP4 or QuickTime file is a gray JPEG of `PLACEHOLDER_SIZE`.
 */
export const sharpImageCodec: ImageCodec = {
  async renderJpeg(imageBytes, options) {
    const image = loadSharp()(Buffer.from(imageBytes));
    const { compression, autoOrient: uprightSize } = await image.metadata();
    if (compression === 'hevc') return encodeGrayJpeg(uprightSize, options);
    return encodeJpeg(image.autoOrient(), uprightSize, options);
  },

  async renderVideoStill(videoBytes, options) {
    if (!isIsoMediaFile(videoBytes)) throw new Error('videoBytes has no ftyp box');
    return encodeGrayJpeg(PLACEHOLDER_SIZE, options);
  },
};
