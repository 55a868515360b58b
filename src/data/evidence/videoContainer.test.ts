import * as fc from 'fast-check';

import { createReader, readSample } from '../../../tests/support/evidenceFiles';
import { isVideoTruncated, readVideoDuration } from './videoContainer';

const SEED = { seed: 20270111 };

function createBox(type, content, is64Bit = false) {
  const header = Buffer.alloc(is64Bit ? 16 : 8);
  const boxBytes = header.length + content.length;
  header.writeUInt32BE(is64Bit ? 1 : boxBytes);
  header.write(type, 4);
  if (is64Bit) header.writeBigUInt64BE(BigInt(boxBytes), 8);
  return Buffer.concat([header, content]);
}

function createMovieHeader(version, timescale, duration) {
  const content = Buffer.alloc(112);
  content[0] = version;
  content.writeUInt32BE(timescale, version === 0 ? 12 : 20);
  if (version === 0) content.writeUInt32BE(duration, 16);
  else content.writeBigUInt64BE(BigInt(duration), 24);
  return createBox('mvhd', content);
}

test.each([
  ['video-5s.mp4', 5],
  ['video-180s.mp4', 180],
  ['video-300s.mp4', 300],
])('reads the duration of %s', async (name, expectedSec) => {
  expect(await readVideoDuration(createReader(readSample(name).bytes))).toBe(expectedSec);
});

test('reads either header version after any media boxes of either size format', async () => {
  const mediaBoxes = fc.array(fc.tuple(fc.uint8Array(), fc.boolean()), { maxLength: 5 });
  const positiveInteger = fc.integer({ min: 1 });
  await fc.assert(
    fc.asyncProperty(
      mediaBoxes,
      fc.nat(1),
      positiveInteger,
      positiveInteger,
      async (boxes, version, timescale, duration) => {
        const bytes = Buffer.concat([
          ...boxes.map(([content, is64Bit]) => createBox('mdat', content, is64Bit)),
          createBox('moov', createMovieHeader(version, timescale, duration)),
        ]);
        expect(await readVideoDuration(createReader(bytes))).toBe(duration / timescale);
      },
    ),
    SEED,
  );
});

test.each([
  ['a duration of zero', [createMovieHeader(0, 1000, 0)]],
  ['the value for an unknown duration', [createMovieHeader(0, 1000, 0xffffffff)]],
  ['a fragmented file', [createMovieHeader(0, 1000, 2000), createBox('mvex', Buffer.alloc(32))]],
])('returns null for %s', async (_name, boxes) => {
  const bytes = createBox('moov', Buffer.concat(boxes));
  expect(await readVideoDuration(createReader(bytes))).toBeNull();
});

test('returns a positive duration or null for a corrupted and truncated file', async () => {
  const { bytes: videoBytes } = readSample('video-5s.mp4');
  const corruptions = fc.array(fc.tuple(fc.nat(160), fc.nat(255)), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(corruptions, fc.nat(videoBytes.length), async (changes, byteCount) => {
      const bytes = videoBytes.slice(0, byteCount);
      for (const [offset, value] of changes) bytes[offset] = value;
      const durationSec = await readVideoDuration(createReader(bytes));
      expect(durationSec === null || (durationSec > 0 && durationSec < Infinity)).toBe(true);
    }),
    { ...SEED, numRuns: 500 },
  );
});

test('reports a copy that ends at any offset within its media as truncated', async () => {
  const movie = createBox('moov', createMovieHeader(0, 1000, 5000));
  const bytes = Buffer.concat([movie, createBox('mdat', Buffer.alloc(500))]);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: movie.length, max: bytes.length - 1 }),
      async (byteCount) => {
        expect(await isVideoTruncated(createReader(bytes.subarray(0, byteCount)))).toBe(true);
      },
    ),
    SEED,
  );
});

test('does not report a complete video with trailing vendor data as truncated', async () => {
  const bytes = Buffer.concat([readSample('video-5s.mp4').bytes, Buffer.alloc(40, 0xee)]);
  expect(await isVideoTruncated(createReader(bytes))).toBe(false);
});
