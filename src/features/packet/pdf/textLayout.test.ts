import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { fonts } from './DocumentFont';
import fontFiles from './fontFiles.json';
import { normalizeText, wrapText } from './textLayout';

const STYLE = { font: fonts.regular, size: 12, lineHeight: 16 };
const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom(' ', '\n', 'W', 'é'), fc.string({ unit: 'binary', maxLength: 1 })),
  maxLength: 200,
  size: 'max',
});

test.each([
  ['regular', 'Regular'],
  ['bold', 'Bold'],
])('bundles the same %s font as the interface', (name, suffix) => {
  expect(fontFiles[name] === readFileSync(`assets/fonts/PublicSans-${suffix}.ttf`, 'base64')).toBe(
    true,
  );
});

test('covers the same characters in both weights', () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));

  expect(
    characters.filter(
      (character) => fonts.regular.hasCharacter(character) !== fonts.bold.hasCharacter(character),
    ),
  ).toEqual([]);
});

test('does not report characters that have no shape', () => {
  const missingCharacters = new Set();

  expect(normalizeText('\u202a9:00\u202fAM\u200d\ufe0f\r\n\t', missingCharacters)).toBe(
    '9:00 AM\n ',
  );
  expect(missingCharacters.size).toBe(0);
});

test('wraps any text within the width', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      for (const line of wrapText(normalizeText(text, new Set()), STYLE, 100)) {
        expect(fonts.regular.measureText(line, STYLE.size)).toBeLessThanOrEqual(100.001);
      }
    }),
    { seed: 5 },
  );
});

test('loses only whitespace when it wraps', () => {
  fc.assert(
    fc.property(anyText, (input) => {
      const text = normalizeText(input, new Set());
      expect(wrapText(text, STYLE, 100).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 5 },
  );
});
