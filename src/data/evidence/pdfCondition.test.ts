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

function createLinearizedPdf(trailerEntries = '') {
  const firstPage = `%PDF-1.5\n1 0 obj\n<< /Linearized 1 /L 20000 /N 2 >>\nendobj\ntrailer << ${trailerEntries} >>\n%%EOF\n`;
  return Buffer.from(`${firstPage.padEnd(20_000 - '%%EOF'.length)}%%EOF`);
}

test('reports a linearized PDF that is cut after its first trailer as damaged', async () => {
  const bytes = createLinearizedPdf().subarray(0, 4000);
  expect(await readPdfCondition(createReader(bytes))).toBe('damaged');
});

test('finds the encryption of a linearized PDF in its first trailer', async () => {
  const bytes = createLinearizedPdf('/Encrypt 9 0 R');
  expect(await readPdfCondition(createReader(bytes))).toBe('encrypted');
});
