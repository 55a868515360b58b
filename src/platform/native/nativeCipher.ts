import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher } from '../storageServices';

export const nativeCipher: Cipher = {
  async importKey(keyBytes) {
    // `import` is typed to return the native base class.
    const key = (await AESEncryptionKey.import(keyBytes)) as AESEncryptionKey;
    return {
      async encrypt(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealedData.combined();
      },
      async decrypt(combined, additionalData) {
        return aesDecryptAsync(AESSealedData.fromCombined(combined), key, { additionalData });
      },
    };
  },

  // The synchronous `getRandomBytes` uses `Math.random` in development builds.
  getRandomBytes: getRandomBytesAsync,

  async getSha256(bytes) {
    const buffer = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return new Uint8Array(buffer);
  },

  createUuid: randomUUID,
};
