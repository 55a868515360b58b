import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File, Paths } from 'expo-file-system';
import {
  deleteDatabaseSync,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseService } from '../storageServices';

const DATABASE_NAME = 'case.db';
/** expo-sqlite's default directory, under the document directory. */
const DATABASE_DIRECTORY_NAME = 'SQLite';
const KEY_HEX_PATTERN = /^[0-9a-f]{64}$/i;

function hasDatabaseFile(): boolean {
  return new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_NAME).exists;
}

/**
 * drizzle prepares a statement for every query and finalizes none, and expo-sqlite retains each one
 * until the connection closes. One statement for each SQL text bounds that memory.
 */
function createCachingClient(sqlite: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();
  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? sqlite.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- drizzle's driver asks for the class but calls only this method.
  return { prepareSync } as SQLiteDatabase;
}

export const nativeDatabase: DatabaseService = {
  exists: hasDatabaseFile,

  open(keyHex) {
    // A pragma takes no bound parameter, and SQLCipher treats any other text as a passphrase.
    if (!KEY_HEX_PATTERN.test(keyHex)) throw new Error('keyHex must be 64 hexadecimal digits');
    // The key must be a connection's first statement, so a cached connection will not do.
    const sqlite = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
    sqlite.execSync(`PRAGMA key = "x'${keyHex}'"`);
    return {
      db: drizzle(createCachingClient(sqlite)),
      isCipherActive: () =>
        sqlite.getFirstSync<{ cipher_status: string }>('PRAGMA cipher_status')?.cipher_status ===
        '1',
      close: () => sqlite.closeSync(),
    };
  },

  delete() {
    if (hasDatabaseFile()) deleteDatabaseSync(DATABASE_NAME);
  },
};
