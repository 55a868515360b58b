import { createReader, readSample } from '../../../tests/support/evidenceFiles';
import { inspectFile, MAX_PDF_BYTES, MAX_VIDEO_BYTES } from './inspectFile';

const WEBM_BYTES = Uint8Array.of(0x1a, 0x45, 0xdf, 0xa3, 0, 0, 0, 0);

/** `sizeBytes` pads the file without allocating it. */
function inspectBytes(bytes, { sizeBytes = bytes.length, durationSec = null } = {}) {
  const fileSystem = { openReader: () => ({ ...createReader(bytes), sizeBytes }) };
  return inspectFile(fileSystem, { uri: 'file:///picked', name: null, durationSec });
}

function inspectSample(name, options) {
  return inspectBytes(readSample(name).bytes, options);
}

test.each([
  ['video-5s.mp4', MAX_VIDEO_BYTES, 'video_too_large'],
  ['lease-mixed-pages.pdf', MAX_PDF_BYTES, 'pdf_too_large'],
])('accepts %s at %d bytes and rejects one byte more', async (name, sizeBytes, reason) => {
  await expect(inspectSample(name, { sizeBytes })).resolves.toMatchObject({ sizeBytes });
  await expect(inspectSample(name, { sizeBytes: sizeBytes + 1 })).rejects.toMatchObject({ reason });
});

test('accepts a video that is a few frames longer than three minutes', async () => {
  const metadata = await inspectSample('video-180s.mp4', { durationSec: 180.49 });
  expect(metadata.durationSec).toBe(180);
});

test('rejects a video whose duration rounds to 181 seconds', async () => {
  await expect(inspectBytes(WEBM_BYTES, { durationSec: 180.5 })).rejects.toMatchObject({
    reason: 'video_too_long',
  });
});

test.each([null, 10])(
  'rejects a long video by its container when the picker reports %p',
  async (durationSec) => {
    await expect(inspectSample('video-300s.mp4', { durationSec })).rejects.toMatchObject({
      reason: 'video_too_long',
    });
  },
);

test('rejects a video whose duration neither the picker nor the container states', async () => {
  await expect(inspectBytes(WEBM_BYTES)).rejects.toMatchObject({
    reason: 'video_duration_unknown',
  });
});

test('rejects an empty file', async () => {
  await expect(inspectSample('empty.pdf')).rejects.toMatchObject({ reason: 'empty' });
});

test('rejects a file that is not a photo, video or PDF', async () => {
  await expect(inspectBytes(Buffer.from('<html>'))).rejects.toMatchObject({
    reason: 'unsupported_type',
  });
});
