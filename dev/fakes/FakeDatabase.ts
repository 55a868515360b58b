import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { DatabaseConnection, DatabaseService } from '@/platform/storageServices';

/** Without the right key, SQLite sees no valid header and fails with "file is not a database". */
const UNDECRYPTED_PAGE = new Uint8Array(4096).fill(0xa5);

export class FakeDatabase implements DatabaseService {
  /** False is a build without SQLCipher. */
  isCipherActive = true;
  /** The database file as of the last `close`. A test can assign a fixture to it. */
  file: { keyHex: string; bytes: Uint8Array } | null = null;

  private openDatabase: { keyHex: string; sqlite: SqlJsDatabase } | null = null;

  constructor(private readonly sqlJs: SqlJsStatic) {}

  get isOpen(): boolean {
    return this.openDatabase !== null;
  }

  exists(): boolean {
    return this.file !== null;
  }

  /** sql.js cannot share a file between connections, so a second call shares the connection. */
  open(keyHex: string): DatabaseConnection {
    this.file ??= { keyHex, bytes: new Uint8Array() };
    if (this.openDatabase?.keyHex !== keyHex) this.close();
    const bytes = keyHex === this.file.keyHex ? this.file.bytes : UNDECRYPTED_PAGE;
    const openDatabase = (this.openDatabase ??= {
      keyHex,
      sqlite: new this.sqlJs.Database(new Uint8Array(bytes)),
    });
    return {
      db: drizzle(openDatabase.sqlite),
      isCipherActive: () => this.isCipherActive,
      close: () => {
        if (this.openDatabase === openDatabase) this.close();
      },
    };
  }

  /** Closes the open connection, if any, as the end of the process does. */
  close(): void {
    if (!this.openDatabase) return;
    const { keyHex, sqlite } = this.openDatabase;
    if (keyHex === this.file?.keyHex) this.file = { keyHex, bytes: sqlite.export() };
    sqlite.close();
    this.openDatabase = null;
  }

  delete(): void {
    if (this.isOpen) throw new Error('Unable to delete the database while it is open');
    this.file = null;
  }
}
