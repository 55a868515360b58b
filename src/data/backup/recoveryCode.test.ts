import * as fc from 'fast-check';

import { createBytes } from '../../../tests/support/storageServices';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  createRecoveryCode,
  findCodeProblem,
  normalizeRecoveryCode,
  splitIntoGroups,
} from './recoveryCode';

function createSeededCode(seed) {
  let callCount = 0;
  return createRecoveryCode({
    getRandomBytes: async (byteCount) => createBytes(byteCount, `${seed}:${callCount++}`),
  });
}

function checkEachCode(check) {
  const property = fc.asyncProperty(fc.nat(), async (seed) => check(await createSeededCode(seed)));
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

test('holds at least 128 random bits', () => {
  expect((CODE_LENGTH - 1) * Math.log2(CODE_ALPHABET.length)).toBeGreaterThanOrEqual(128);
});

test('draws again for a byte that would favor a symbol', async () => {
  const getRandomBytes = jest
    .fn()
    .mockResolvedValueOnce(new Uint8Array(29).fill(253))
    .mockResolvedValueOnce(new Uint8Array(29).fill(252));

  expect(await createRecoveryCode({ getRandomBytes })).toMatch(/^Y{29}.$/);
});

test('accepts every created code', () =>
  checkEachCode((code) => expect(findCodeProblem(code)).toBeNull()));

test('tolerates lower case, spaces and dashes', () =>
  checkEachCode((code) => {
    const typedText = ` ${splitIntoGroups(code).join(' –-\n').toLowerCase()} `;
    expect(normalizeRecoveryCode(typedText)).toBe(code);
  }));

test('reads a letter as the digit that it resembles', () => {
  expect(normalizeRecoveryCode('zsgb')).toBe('2568');
});

test('detects any one wrong symbol', () =>
  checkEachCode((code) => {
    const variants = Array.from(code).flatMap((_, index) =>
      Array.from(
        `${CODE_ALPHABET}0O`,
        (symbol) => code.slice(0, index) + symbol + code.slice(index + 1),
      ),
    );
    expect(new Set(variants.filter((variant) => !findCodeProblem(variant)))).toEqual(
      new Set([code]),
    );
  }));

test('detects any swap of adjacent symbols', () =>
  checkEachCode((code) => {
    const variants = Array.from(
      code.slice(1),
      (symbol, index) => code.slice(0, index) + symbol + code[index] + code.slice(index + 2),
    );
    expect(variants.filter((variant) => variant !== code && !findCodeProblem(variant))).toEqual([]);
  }));

test.each([
  [29, 'too_short'],
  [31, 'too_long'],
])('reports %i symbols as %s', (length, expectedProblem) => {
  expect(findCodeProblem('2'.repeat(length))).toBe(expectedProblem);
});
