import type { Cipher } from '@/platform/storageServices';

/**
 * No two symbols look alike in handwriting. Their count is prime, so the check symbol detects
 * every wrong symbol and every swap of adjacent symbols.
 */
export const CODE_ALPHABET = '23456789ACDEFHJKMPRTWXY';
const RADIX = CODE_ALPHABET.length;
/** 29 random symbols (131 bits) and one check symbol. */
export const CODE_LENGTH = 30;
const GROUP_LENGTH = 5;
const CHECKSUM_MULTIPLIER = 5;
/** Byte values from here on would favor the first symbols. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % RADIX);

const SEPARATORS = /[\s\p{Pd}]/gu;
/** Letters outside the alphabet that a handwritten digit is mistaken for. */
const DIGITS_BY_LOOK_ALIKE: Record<string, string> = { Z: '2', S: '5', G: '6', B: '8' };

export type CodeProblem = 'too_short' | 'too_long' | 'mistyped';

function getChecksum(symbols: string): number {
  return Array.from(symbols).reduce(
    (checksum, symbol) => (checksum * CHECKSUM_MULTIPLIER + CODE_ALPHABET.indexOf(symbol)) % RADIX,
    0,
  );
}

export async function createRecoveryCode(cipher: Pick<Cipher, 'getRandomBytes'>): Promise<string> {
  let symbols = '';
  while (symbols.length < CODE_LENGTH - 1) {
    for (const byte of await cipher.getRandomBytes(CODE_LENGTH - 1 - symbols.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) symbols += CODE_ALPHABET.charAt(byte % RADIX);
    }
  }
  // The check symbol brings the checksum of the whole code to 0.
  const remainder = (getChecksum(symbols) * CHECKSUM_MULTIPLIER) % RADIX;
  return symbols + CODE_ALPHABET.charAt((RADIX - remainder) % RADIX);
}

/** Returns `typedText` in the form of `createRecoveryCode`: upper case, without separators. */
export function normalizeRecoveryCode(typedText: string): string {
  const symbols = Array.from(typedText.replace(SEPARATORS, '').toUpperCase());
  return symbols.map((symbol) => DIGITS_BY_LOOK_ALIKE[symbol] ?? symbol).join('');
}

/** Takes the output of `normalizeRecoveryCode`, and returns null for a well-formed code. */
export function findCodeProblem(code: string): CodeProblem | null {
  if (code.length < CODE_LENGTH) return 'too_short';
  if (code.length > CODE_LENGTH) return 'too_long';
  const isInAlphabet = Array.from(code).every((symbol) => CODE_ALPHABET.includes(symbol));
  return isInAlphabet && getChecksum(code) === 0 ? null : 'mistyped';
}

export function splitIntoGroups(code: string): string[] {
  return Array.from({ length: code.length / GROUP_LENGTH }, (_, groupIndex) =>
    code.slice(groupIndex * GROUP_LENGTH, (groupIndex + 1) * GROUP_LENGTH),
  );
}
