import type { Cipher, CipherKey } from '@/platform/storageServices';

const NONCE_BYTES = 12;

/** WebCrypto's types exclude shared memory, which the app never allocates. */
function toBufferSource(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return bytes as Uint8Array<ArrayBuffer>;
}

function createParameters(nonce: Uint8Array, additionalData: Uint8Array): AesGcmParams {
  return {
    name: 'AES-GCM',
    iv: toBufferSource(nonce),
    additionalData: toBufferSource(additionalData),
  };
}

export class FakeCipher implements Cipher {
  constructor(private readonly crypto: Crypto) {}

  async importKey(keyBytes: Uint8Array): Promise<CipherKey> {
    const { subtle } = this.crypto;
    const key = await subtle.importKey('raw', toBufferSource(keyBytes), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      encrypt: async (plaintext, additionalData) => {
        const nonce = this.crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
        const parameters = createParameters(nonce, additionalData);
        const ciphertext = await subtle.encrypt(parameters, key, toBufferSource(plaintext));
        const combined = new Uint8Array(NONCE_BYTES + ciphertext.byteLength);
        combined.set(nonce);
        combined.set(new Uint8Array(ciphertext), NONCE_BYTES);
        return combined;
      },
      decrypt: async (combined, additionalData) => {
        const parameters = createParameters(combined.subarray(0, NONCE_BYTES), additionalData);
        const ciphertext = toBufferSource(combined.subarray(NONCE_BYTES));
        return new Uint8Array(await subtle.decrypt(parameters, key, ciphertext));
      },
    };
  }

  getRandomBytes(byteCount: number): Promise<Uint8Array> {
    return Promise.resolve(this.crypto.getRandomValues(new Uint8Array(byteCount)));
  }

  async getSha256(bytes: Uint8Array): Promise<Uint8Array> {
    return new Uint8Array(await this.crypto.subtle.digest('SHA-256', toBufferSource(bytes)));
  }

  createUuid(): string {
    return this.crypto.randomUUID();
  }
}
