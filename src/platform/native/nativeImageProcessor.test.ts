import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { nativeImageProcessor } from './nativeImageProcessor';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { document: {}, cache: {} } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const OPTIONS = {
  getOutputSize: ({ width, height }) => ({ width: width / 2, height: height / 2 }),
  quality: 0.7,
};

let outputFile;
let images;

function createImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///out', ...size }),
  };
  images.push(image);
  return image;
}

function createContext(size) {
  return { release: jest.fn(), renderAsync: async () => createImage(size), resize: createContext };
}

function mockPlayer(status, thumbnails) {
  const player = {
    addListener: jest.fn(),
    replaceAsync: async () => player.addListener.mock.lastCall[1]({ status }),
    generateThumbnailsAsync: async () => thumbnails,
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

beforeEach(() => {
  images = [];
  outputFile = { bytes: jest.fn().mockResolvedValue(JPEG_BYTES), delete: jest.fn() };
  File.mockReturnValue(outputFile);
  ImageManipulator.manipulate.mockReturnValue(createContext({ width: 400, height: 200 }));
});

test('renders a JPEG at the size that getOutputSize returns', async () => {
  const image = await nativeImageProcessor.renderJpeg('file:///photo', OPTIONS);

  expect(image).toEqual({ width: 200, height: 100, bytes: JPEG_BYTES });
});

test('deletes the output file even when reading it fails', async () => {
  outputFile.bytes.mockRejectedValue(new Error('EIO'));

  await expect(nativeImageProcessor.renderJpeg('file:///photo', OPTIONS)).rejects.toThrow('EIO');

  expect(outputFile.delete).toHaveBeenCalled();
});

test('releases both bitmaps', async () => {
  await nativeImageProcessor.renderJpeg('file:///photo', OPTIONS);

  expect(images.map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
});

test('renders the first frame of a loaded video', async () => {
  mockPlayer('readyToPlay', [{ release: jest.fn() }]);

  const image = await nativeImageProcessor.renderVideoStill('file:///video', OPTIONS);

  expect(image.bytes).toBe(JPEG_BYTES);
});

test('resolves to null when the player produces no frame', async () => {
  mockPlayer('readyToPlay', []);

  expect(await nativeImageProcessor.renderVideoStill('file:///video', OPTIONS)).toBeNull();
});

test('releases the player of a video that fails to load', async () => {
  const player = mockPlayer('error', []);

  await expect(nativeImageProcessor.renderVideoStill('file:///video', OPTIONS)).rejects.toThrow(
    'failed to load',
  );

  expect(player.release).toHaveBeenCalled();
});
