import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/platform/storageServices';
import { CASE_TABLES } from '@/storage/caseTables';
import { backupState, drafts } from '@/storage/schema';

import { initializeSettings, updateSettings } from '../settings/settingsRepository';
import type { CaseTableName, Manifest } from './manifest';

/** Keeps each statement far below SQLite's limit on bound parameters. */
const INSERT_BATCH_ROWS = 50;

function insertRows(db: Database, table: SQLiteTable, rows: Record<string, unknown>[]): void {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_ROWS) {
    db.insert(table)
      .values(rows.slice(offset, offset + INSERT_BATCH_ROWS))
      .run();
  }
}

/** Replaces every case row in one transaction. The phone keeps its app lock and language. */
export function replaceCase(db: Database, manifest: Manifest, recoveryCode: string): void {
  const tableNames = Object.keys(CASE_TABLES) as CaseTableName[];
  initializeSettings(db);

  db.transaction((transaction) => {
    transaction.delete(backupState).run();
    transaction.delete(drafts).run();
    for (const name of [...tableNames].reverse()) transaction.delete(CASE_TABLES[name]).run();
    for (const name of tableNames)
      insertRows(transaction, CASE_TABLES[name], manifest.tables[name]);

    // With the backup's contentVersion, the next launch drops answers to retired questions.
    const { contentVersion, createdAt } = manifest;
    updateSettings(transaction, { onboardingDone: true, contentVersion });
    transaction
      .insert(backupState)
      .values({ recoveryCode, isCodeConfirmed: true, savedChangeCount: 0, savedAt: createdAt })
      .run();
  });
}
