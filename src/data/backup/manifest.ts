import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/platform/storageServices';
import { decodeUtf8 } from '@/storage/bytes';
import { CASE_TABLES, getPortableColumns } from '@/storage/caseTables';

import { getSettings } from '../settings/settingsRepository';
import { BackupError } from './BackupError';

export type CaseTableName = keyof typeof CASE_TABLES;
export type CaseRows = { [Name in CaseTableName]: (typeof CASE_TABLES)[Name]['$inferInsert'][] };

export interface Manifest {
  createdAt: number;
  /** The version of the questions that the answers refer to. */
  contentVersion: string;
  tables: CaseRows;
}

/** The columns of an evidence item that name a file, in the order of the files in the archive. */
export const FILE_COLUMNS = ['encryptedPath', 'thumbnailPath'] as const;

/** Five times the limit for a video. */
const MAX_ITEM_BYTES = 1024 ** 3;

function mapCaseTables(getRows: (table: SQLiteTable, name: string) => unknown[]): CaseRows {
  const entries = Object.entries(CASE_TABLES).map(([name, table]) => [name, getRows(table, name)]);
  return Object.fromEntries(entries) as CaseRows;
}

/** Synchronous, so the rows are one consistent snapshot. */
export function createManifest(db: Database, createdAt: number): Manifest {
  return {
    createdAt,
    contentVersion: getSettings(db).contentVersion,
    tables: mapCaseTables((table) => db.select(getPortableColumns(table)).from(table).all()),
  };
}

function throwInvalid(path: string, cause?: unknown): never {
  throw new BackupError('damaged', `${path} is invalid in the manifest`, { cause });
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isValidValue(column: SQLiteColumn, value: unknown): boolean {
  // An older backup lacks the columns that were added since.
  if (value === undefined) return !column.notNull || column.hasDefault;
  if (value === null) return !column.notNull;
  if (column.enumValues) return column.enumValues.some((option) => option === value);
  if (column.dataType === 'number') return Number.isSafeInteger(value);
  return typeof value === column.dataType;
}

/** Keeps only the portable columns of `table`. */
function parseRows(table: SQLiteTable, tableName: string, rows: unknown): unknown[] {
  if (!Array.isArray(rows)) throwInvalid(tableName);
  const columnEntries = Object.entries(getPortableColumns(table));

  return rows.map((row: unknown) => {
    if (!isRecord(row)) throwInvalid(tableName);
    const parsedRow: Record<string, unknown> = {};
    for (const [columnName, column] of columnEntries) {
      if (!isValidValue(column, row[columnName])) throwInvalid(`${tableName}.${columnName}`);
      parsedRow[columnName] = row[columnName];
    }
    return parsedRow;
  });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch (error) {
    throwInvalid('The JSON', error);
  }
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  if (!isRecord(json)) throwInvalid('The root');
  const { createdAt, contentVersion, tables: rowsByTable } = json;
  if (typeof createdAt !== 'number' || Number.isNaN(new Date(createdAt).getTime())) {
    throwInvalid('createdAt');
  }
  if (typeof contentVersion !== 'string') throwInvalid('contentVersion');
  if (!isRecord(rowsByTable)) throwInvalid('tables');

  const tables = mapCaseTables((table, name) => parseRows(table, name, rowsByTable[name] ?? []));
  if (tables.cases.length !== 1) throwInvalid('cases.length');
  for (const item of tables.evidenceItems) {
    const sizeBytes = item.sizeBytes ?? 0;
    if (sizeBytes < 0 || sizeBytes > MAX_ITEM_BYTES) {
      throw new BackupError('invalid_size', `sizeBytes ${sizeBytes} is out of range`);
    }
  }
  return { createdAt, contentVersion, tables };
}
