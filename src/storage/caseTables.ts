import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/platform/storageServices';

import { answers, cases, completedSteps, evidenceItems, keyDates, rentEntries } from './schema';

/** The tables that a backup holds. A table follows the tables that it references. */
export const CASE_TABLES = { cases, keyDates, evidenceItems, answers, completedSteps, rentEntries };

/** These hold identifiers that are valid only on the phone that created them. */
const DEVICE_COLUMNS: SQLiteColumn[] = [keyDates.notificationId, keyDates.calendarEventId];

export function getPortableColumns(table: SQLiteTable): Record<string, SQLiteColumn> {
  const columnEntries = Object.entries<SQLiteColumn>(getTableColumns(table));
  return Object.fromEntries(columnEntries.filter(([, column]) => !DEVICE_COLUMNS.includes(column)));
}

/**
 * Makes each change to the case increment `backupState.changeCount`. The triggers last as long as
 * the connection, so they follow the schema without a migration.
 */
export function createChangeTriggers(db: Database): void {
  for (const [tableName, table] of Object.entries(CASE_TABLES)) {
    const isRowChanged = Object.keys(getPortableColumns(table))
      .map((columnName) => `OLD."${columnName}" IS NOT NEW."${columnName}"`)
      .join(' OR ');
    const conditions = { INSERT: 'TRUE', UPDATE: isRowChanged, DELETE: 'TRUE' };

    for (const [event, condition] of Object.entries(conditions)) {
      db.run(
        sql.raw(`CREATE TEMP TRIGGER IF NOT EXISTS "${tableName}After${event}"
          AFTER ${event} ON main."${tableName}" WHEN ${condition}
          BEGIN UPDATE backupState SET changeCount = changeCount + 1; END`),
      );
    }
  }
}
