import * as fc from 'fast-check';
import sharp from 'sharp';

import { createReader, readSample } from '../../../tests/support/evidenceFiles';
import { readPhotoDate } from './photoDate';

const SEED = { seed: 20270111 };
const { bytes: photoBytes } = readSample('photo-exif-rotated.jpg');

/** sharp writes little-endian Exif, and the sample photo is big-endian. */
function createPhoto(format, exif) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } });
  return image.withExif(exif).toFormat(format).toBuffer();
}

test("reads a late-evening date as the camera's clock showed it", async () => {
  expect(await readPhotoDate(createReader(photoBytes))).toBe('2026-12-14');
});

test('reads any date that another encoder wrote into a JPEG or HEIF file', async () => {
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.asyncProperty(dates, fc.constantFrom('jpeg', 'avif'), async (date, format) => {
      const expectedDate = date.toISOString().slice(0, 10);
      const DateTimeOriginal = `${expectedDate.replaceAll('-', ':')} 00:10:00`;
      const bytes = await createPhoto(format, { IFD2: { DateTimeOriginal } });
      expect(await readPhotoDate(createReader(bytes))).toBe(expectedDate);
    }),
    { ...SEED, numRuns: 12 },
  );
});

test.each([
  [
    'the date of a camera whose clock was never set',
    { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' } },
  ],
  ['the date on which the photo was edited', { IFD0: { DateTime: '2026:12:14 10:00:00' } }],
])('ignores %s', async (_name, exif) => {
  expect(await readPhotoDate(createReader(await createPhoto('jpeg', exif)))).toBeNull();
});

test('returns a date or null for corrupted and truncated metadata', async () => {
  const corruptions = fc.array(fc.tuple(fc.nat(340), fc.nat(255)), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(corruptions, fc.nat(600), async (changes, byteCount) => {
      const bytes = photoBytes.slice(0, byteCount);
      for (const [offset, value] of changes) bytes[offset] = value;
      expect(String(await readPhotoDate(createReader(bytes)))).toMatch(/^(null|\d{4}-\d\d-\d\d)$/);
    }),
    { ...SEED, numRuns: 500 },
  );
});
