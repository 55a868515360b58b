import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { PlatformServices } from '@/platform/PlatformServices';
import type { Database } from '@/platform/storageServices';

import { createChangeTriggers } from './caseTables';
import { EncryptedFileStore } from './EncryptedFileStore';
import { loadDatabaseKeyHex, loadFileKey } from './keys';
import migrations from './migrations/migrations';
import { StorageError } from './StorageError';

export interface CaseStorage {
  db: Database;
  files: EncryptedFileStore;
  /** Does nothing after the first call. */
  close(): void;
}

export type StorageServices = Pick<
  PlatformServices,
  'database' | 'fileSystem' | 'cipher' | 'keyStore'
>;

export async function openFileStore(services: StorageServices): Promise<EncryptedFileStore> {
  return new EncryptedFileStore(services, await loadFileKey(services));
}

async function prepareDatabase(db: Database): Promise<void> {
  // A wrong key or a damaged file fails at this first read, before any write.
  db.all(sql`SELECT count(*) FROM sqlite_master`);
  // Applies all migrations in one transaction.
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- Only Expo's migrator takes bundled SQL, and it runs on any synchronous driver.
  await migrate(db as ExpoSQLiteDatabase, migrations);
  // Enabled after the migrations, where rebuilding a table would otherwise cascade its deletion.
  db.run(sql`PRAGMA foreign_keys = ON`);
  createChangeTriggers(db);
}

/** Rejects with `StorageError` for a key or cipher failure, and otherwise with the device's error. */
export async function openCaseStorage(services: StorageServices): Promise<CaseStorage> {
  const connection = services.database.open(await loadDatabaseKeyHex(services));
  let isOpen = true;
  function close() {
    if (isOpen) connection.close();
    isOpen = false;
  }

  try {
    if (!connection.isCipherActive()) throw new StorageError('encryption_unavailable');
    await prepareDatabase(connection.db);
    return { db: connection.db, files: await openFileStore(services), close };
  } catch (error) {
    close();
    throw error;
  }
}
