import * as fc from 'fast-check';

import { formatAmountInput, parseAmount } from './amount';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };
const centsArbitrary = fc.integer({ min: 0, max: 999_999_999 });

test.each([
  ['1250', 125_000],
  ['$1,250.00', 125_000],
  ['1,250.5', 125_050],
  ['.50', 50],
  ['0', 0],
  ['1250.', 125_000],
  [' $ 1, 250 . 00 ', 125_000],
  ['1 250', 125_000],
  ['1\u00a0250.99', 125_099],
  ['1250$', 125_000],
  ['１２５０', 125_000],
  ['19.99', 1999],
])('reads %j as %d cents', (input, expectedCents) => {
  expect(parseAmount(input)).toEqual({ cents: expectedCents });
});

test.each([
  ['1.250', 'tooManyDecimals'],
  ['12,50', 'misplacedSeparator'],
  ['12 50', 'misplacedSeparator'],
  ['0,500', 'misplacedSeparator'],
  ['1.250,00', 'misplacedSeparator'],
  ['1.2.3', 'misplacedSeparator'],
  ['-5', 'negative'],
  ['-$5', 'negative'],
  ['$-5', 'negative'],
  ['(5.00)', 'negative'],
  ['1e3', 'notANumber'],
  ['$', 'notANumber'],
  ['.', 'notANumber'],
  ['10000000', 'tooLarge'],
])('refuses %j as %s', (input, expectedError) => {
  expect(parseAmount(input)).toEqual({ error: expectedError });
});

test('reads back every amount that formatAmountInput writes', () => {
  fc.assert(
    fc.property(centsArbitrary, (cents) => {
      expect(parseAmount(formatAmountInput(cents))).toEqual({ cents });
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads every amount in US currency format', () => {
  const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
  fc.assert(
    fc.property(centsArbitrary, (cents) => {
      expect(parseAmount(currencyFormat.format(cents / 100))).toEqual({ cents });
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns whole cents or an error for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789$,.- e') }), (input) => {
      const { cents, error } = parseAmount(input);
      expect(error !== undefined || (Number.isSafeInteger(cents) && cents >= 0)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
