import * as fc from 'fast-check';
import sharp from 'sharp';

import { stripJpeg2000Metadata, stripJpegMetadata } from './stripImageMetadata';

function createBox(type, content) {
  const header = Buffer.alloc(8, `0000${type}`);
  header.writeUint32BE(content.length + 8);
  return Buffer.concat([header, content]);
}

test.each([false, true])(
  'removes any segment and trailer from a JPEG with progressive %s',
  async (progressive) => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const jpeg = await sharp({ create: { width: 64, height: 64, channels: 3, noise } })
      .jpeg({ progressive })
      .toBuffer();

    fc.assert(
      fc.property(
        fc.constantFrom(0xe1, 0xe2, 0xed, 0xfe),
        fc.uint8Array({ maxLength: 200 }),
        (marker, payload) => {
          const segment = Buffer.from([0xff, marker, 0, payload.length + 2, ...payload]);
          const bytes = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2), payload]);
          expect(jpeg.equals(stripJpegMetadata(bytes))).toBe(true);
        },
      ),
      { seed: 5 },
    );
  },
);

test('removes any metadata box from a JPEG 2000 file', () => {
  const signature = createBox('jP  ', Buffer.alloc(4));
  const codestream = createBox('jp2c', Buffer.alloc(9));

  fc.assert(
    fc.property(fc.constantFrom('uuid', 'xml '), fc.uint8Array(), (type, payload) => {
      const bytes = Buffer.concat([signature, createBox(type, payload), codestream]);
      expect(Buffer.concat([signature, codestream]).equals(stripJpeg2000Metadata(bytes))).toBe(
        true,
      );
    }),
    { seed: 5 },
  );
});
