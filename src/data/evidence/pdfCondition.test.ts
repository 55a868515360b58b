import * as fc from 'fast-check';

import { createReader, readSample } from '../../../tests/support/evidenceFiles';
import { readPdfCondition } from './pdfCondition';

test.each([
  ['lease-mixed-pages.pdf', 'intact'],
  ['statement-user-password.pdf', 'encrypted'],
  ['statement-truncated.pdf', 'damaged'],
])('reports %s as %s', async (name, expectedCondition) => {
  expect(await readPdfCondition(createReader(readSample(name).bytes))).toBe(expectedCondition);
});

test('reports a PDF that is cut at any offset as damaged', async () => {
  const { bytes } = readSample('lease-mixed-pages.pdf');
  await fc.assert(
    fc.asyncProperty(fc.nat(Buffer.from(bytes).indexOf('%%EOF')), async (byteCount) => {
      expect(await readPdfCondition(createReader(bytes.subarray(0, byteCount)))).toBe('damaged');
    }),
    { seed: 20270111 },
  );
});
