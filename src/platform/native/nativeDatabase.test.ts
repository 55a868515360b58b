import { sql } from 'drizzle-orm';
import { File } from 'expo-file-system';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { nativeDatabase } from './nativeDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseSync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { document: 'file:///files/' } }));

const KEY_HEX = 'ab'.repeat(32);
const sqlite = {
  execSync: jest.fn(),
  getFirstSync: jest.fn(),
  prepareSync: jest.fn(),
  closeSync: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseSync.mockReturnValue(sqlite);
});

test('sets the raw key as the first statement', () => {
  nativeDatabase.open(KEY_HEX);

  expect(sqlite.execSync.mock.calls).toEqual([[`PRAGMA key = "x'${KEY_HEX}'"`]]);
});

test.each(['', 'ab', `${KEY_HEX}'"; --`])('rejects the keyHex %p', (keyHex) => {
  expect(() => nativeDatabase.open(keyHex)).toThrow('64 hexadecimal digits');
});

test.each([
  [{ cipher_status: '1' }, true],
  [{ cipher_status: '0' }, false],
  [null, false],
])('maps the pragma result %p to isCipherActive %p', (row, expectedResult) => {
  sqlite.getFirstSync.mockReturnValue(row);

  expect(nativeDatabase.open(KEY_HEX).isCipherActive()).toBe(expectedResult);
});

test('prepares a repeated query once and binds the parameters of each run', () => {
  const executeSync = jest.fn(() => ({}));
  sqlite.prepareSync.mockReturnValue({ executeSync });
  const { db } = nativeDatabase.open(KEY_HEX);

  for (const value of ['a', 'ab']) db.run(sql`UPDATE drafts SET value = ${value}`);

  expect(sqlite.prepareSync).toHaveBeenCalledTimes(1);
  expect(executeSync.mock.calls).toEqual([[['a']], [['ab']]]);
});

test('looks for the database in the default directory of expo-sqlite', () => {
  nativeDatabase.exists();

  expect(File).toHaveBeenCalledWith('file:///files/', 'SQLite', 'case.db');
});

test.each([
  [true, [['case.db']]],
  [false, []],
])('deletes the database only when it exists (%p)', (exists, expectedCalls) => {
  File.mockReturnValue({ exists });

  nativeDatabase.delete();

  expect(deleteDatabaseSync.mock.calls).toEqual(expectedCalls);
});
