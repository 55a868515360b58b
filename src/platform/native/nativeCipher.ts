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
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- expo-crypto types `import` as returning the base class.
    const key: AESEncryptionKey = await AESEncryptionKey.import(keyBytes);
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
