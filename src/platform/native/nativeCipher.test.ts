import { gcm } from '@noble/ciphers/aes.js';
import { aesDecryptAsync, aesEncryptAsync, getRandomBytesAsync } from 'expo-crypto';

import { nativeCipher } from './nativeCipher';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (keyBytes) => keyBytes },
  AESSealedData: { fromCombined: (bytes) => ({ bytes }) },
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
  getRandomBytesAsync: jest.fn(),
}));

const KEY_BYTES = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const ADDITIONAL_DATA = Uint8Array.of(0, 255);
const NONCE = new Uint8Array(12).fill(1);

// The package's own Jest mock encrypts nothing.
aesEncryptAsync.mockImplementation(async (plaintext, key, { additionalData }) => ({
  combined: async () =>
    Uint8Array.of(...NONCE, ...gcm(key, NONCE, additionalData).encrypt(plaintext)),
}));
aesDecryptAsync.mockImplementation(async ({ bytes }, key, { additionalData }) =>
  gcm(key, bytes.slice(0, NONCE.length), additionalData).decrypt(bytes.slice(NONCE.length)),
);

test('leaves the nonce to the native module', async () => {
  const key = await nativeCipher.importKey(KEY_BYTES);

  await key.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  expect(aesEncryptAsync).toHaveBeenLastCalledWith(PLAINTEXT, KEY_BYTES, {
    additionalData: ADDITIONAL_DATA,
  });
});

test('decrypts its own output', async () => {
  const key = await nativeCipher.importKey(KEY_BYTES);
  const combined = await key.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  expect(await key.decrypt(combined, ADDITIONAL_DATA)).toEqual(PLAINTEXT);
});

test('rejects different additional data', async () => {
  const key = await nativeCipher.importKey(KEY_BYTES);
  const combined = await key.encrypt(PLAINTEXT, ADDITIONAL_DATA);

  await expect(key.decrypt(combined, Uint8Array.of(1))).rejects.toThrow();
});

test('takes random bytes from the generator that is secure in development builds too', async () => {
  await nativeCipher.getRandomBytes(32);

  expect(getRandomBytesAsync).toHaveBeenCalledWith(32);
});

test('returns a SHA-256 digest as bytes', async () => {
  const digest = await nativeCipher.getSha256(new Uint8Array());

  expect(digest.slice(0, 4)).toEqual(Uint8Array.of(0xe3, 0xb0, 0xc4, 0x42));
});
