const MAX_DOLLAR_DIGITS = 7;

export type AmountError =
  'negative' | 'tooManyDecimals' | 'misplacedSeparator' | 'notANumber' | 'tooLarge';

export type AmountResult =
  { cents: number; error?: undefined } | { cents?: undefined; error: AmountError };

/** Parses a US dollar amount as typed. Digits are joined as text, so no rounding occurs. */
export function parseAmount(input: string): AmountResult {
  const text = input
    .normalize('NFKC')
    .trim()
    .replace(/^\$|\$$/, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([,.]) ?/g, '$1')
    .trim();
  if (/^[-−–(][\d$ .]/.test(text)) return { error: 'negative' };
  if (!/^[\d, .]+$/.test(text) || !/\d/.test(text)) return { error: 'notANumber' };

  const [dollars = '', fraction = '', ...extraParts] = text.split('.');
  // A space counts as a thousands separator, so that "12 50" is refused and not read as 1250.
  const hasValidGroups = /^(\d*|[1-9]\d{0,2}([, ]\d{3})+)$/.test(dollars);
  if (!hasValidGroups || extraParts.length > 0 || /\D/.test(fraction))
    return { error: 'misplacedSeparator' };
  if (fraction.length > 2) return { error: 'tooManyDecimals' };

  const dollarDigits = dollars.replace(/\D/g, '').replace(/^0+/, '');
  if (dollarDigits.length > MAX_DOLLAR_DIGITS) return { error: 'tooLarge' };
  return { cents: Number(dollarDigits + fraction.padEnd(2, '0')) };
}

/** Returns the text of an amount field that parses back to `cents`. */
export function formatAmountInput(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
