import { PDFContext, PDFObjectParser, PDFRef, PDFString } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';

function createStreamParser(content) {
  const bytes = Buffer.concat([
    Buffer.from('<< /Length 9 0 R >>\nstream\n'),
    content,
    Buffer.from('\r\nendstream'),
  ]);
  return PDFObjectParser.forBytes(new Uint8Array(bytes), PDFContext.create());
}

test('finds the end of any stream whose length is indirect', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('s', 'strea', 'end', '\r', '\n', 'x') }),
      (text) => {
        const { contents } = createStreamParser(Buffer.from(text)).parseObject();
        expect(Buffer.from(contents).toString()).toBe(text);
      },
    ),
    { seed: 5 },
  );
});

test('skips the bytes of such a stream without reading each', () => {
  const parser = createStreamParser(Buffer.alloc(100_000));
  const matchKeyword = jest.spyOn(parser, 'matchKeyword');

  parser.parseObject();

  expect(matchKeyword.mock.calls.length).toBeLessThan(100);
});

test('keeps every byte of a decrypted string', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...Buffer.from('()\\\rn1'))), (codes) => {
      const cipher = {
        createCipherTransform: () => ({ decryptBytes: () => Uint8Array.from(codes) }),
      };
      const parser = Object.assign(
        PDFObjectParser.forBytes(new Uint8Array(Buffer.from('(x)')), PDFContext.create()),
        { cryptoFactory: cipher },
      );
      const text = parser.parseObject(PDFRef.of(1));
      expect(text).toBeInstanceOf(PDFString);
      expect([...text.asBytes()]).toEqual(codes);
    }),
    { seed: 5 },
  );
});
