import * as fc from 'fast-check';

import { detectFileType, getFileType } from './fileTypes';

const SEED = { seed: 20270111 };

const SIGNATURES = [
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['GIF89a', 'image/gif'],
  ['RIFF\x10\0\0\0WEBP', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x18ftypmif1', 'image/heic'],
  ['\0\0\0\x18ftypavif', 'image/avif'],
  ['\0\0\0\x18ftypmp42', 'video/mp4'],
  ['\0\0\0\x14ftypqt  ', 'video/quicktime'],
  ['\0\0\0\x18ftyp3gp4', 'video/3gpp'],
  ['\x1a\x45\xdf\xa3', 'video/webm'],
  ['%PDF-1.7', 'application/pdf'],
  ['\r\n  %PDF-1.4', 'application/pdf'],
];

test('detects the type from the signature, whatever follows it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SIGNATURES),
      fc.uint8Array(),
      ([signature, mimeType], content) => {
        const bytes = Buffer.concat([Buffer.from(signature, 'latin1'), content]);
        expect(detectFileType(bytes)).toBe(getFileType(mimeType));
      },
    ),
    SEED,
  );
});

test.each([
  ['an audio file in an MP4 container', '\0\0\0\x18ftypM4A '],
  ['a Word document', 'PK\x03\x04'],
  ['a web page', '<!doctype html>'],
])('detects no type for %s', (_name, signature) => {
  expect(detectFileType(Buffer.from(signature, 'latin1'))).toBeNull();
});
