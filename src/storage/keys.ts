import type { PlatformServices } from '@/platform/PlatformServices';
import type { CipherKey } from '@/platform/storageServices';

import { decodeHex, encodeHex } from './bytes';
import { StorageError } from './StorageError';

export const DATABASE_KEY_NAME = 'databaseKey';
export const FILE_KEY_NAME = 'fileKey';
const KEY_BYTES = 32;

type KeyServices = Pick<PlatformServices, 'keyStore' | 'cipher'>;

function throwKeystoreUnavailable(cause: unknown): never {
  throw new StorageError('keystore_unavailable', { cause });
}

function readKeyHex({ keyStore }: KeyServices, name: string): Promise<string | null> {
  return keyStore.getItem(name).catch(throwKeystoreUnavailable);
}

async function createKeyHex({ keyStore, cipher }: KeyServices, name: string): Promise<string> {
  const keyHex = encodeHex(await cipher.getRandomBytes(KEY_BYTES));
  await keyStore.setItem(name, keyHex).catch(throwKeystoreUnavailable);
  return keyHex;
}

/** Creates a key only when there is no database that the old key protects. */
export async function loadDatabaseKeyHex(
  services: KeyServices & Pick<PlatformServices, 'database'>,
): Promise<string> {
  const keyHex = await readKeyHex(services, DATABASE_KEY_NAME);
  if (!services.database.exists()) return keyHex ?? createKeyHex(services, DATABASE_KEY_NAME);
  if (keyHex === null) throw new StorageError('database_key_missing');
  return keyHex;
}

/** Replaces a missing key, so that new evidence works while older files stay unreadable. */
export async function loadFileKey(services: KeyServices): Promise<CipherKey> {
  const keyHex =
    (await readKeyHex(services, FILE_KEY_NAME)) ?? (await createKeyHex(services, FILE_KEY_NAME));
  return services.cipher.importKey(decodeHex(keyHex));
}
