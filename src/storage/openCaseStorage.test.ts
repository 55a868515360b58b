import { readFileSync } from 'node:fs';

import { getTableName, is, sql } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createCase } from '../../dev/sample/createCase';
import {
  createStorageServices,
  hashBytes,
  interruptEachStep,
} from '../../tests/support/storageServices';
import { CASE_TABLES } from './caseTables';
import { UnreadableFileError } from './EncryptedFileStore';
import migrations from './migrations/migrations';
import { openCaseStorage } from './openCaseStorage';
import * as schema from './schema';

const FIXTURE_DIRECTORY = 'tests/fixtures/version-1';

async function createServicesWithPhoto() {
  const services = await createStorageServices();
  await createCase(services, { landlordName: 'Oak LLC' }, ({ files }) =>
    files.writeBytes('photo', Uint8Array.of(7)),
  );
  return services;
}

function readDeviceState({ database, keyStore, fileSystem }) {
  return {
    isDatabaseOpen: database.isOpen,
    databaseHash: hashBytes(database.file.bytes),
    keys: Object.fromEntries(keyStore.items),
    fileUris: fileSystem.listFiles().map(({ uri }) => uri),
  };
}

test('creates separate 256-bit keys for the database and the files', async () => {
  const services = await createStorageServices();

  await openCaseStorage(services);

  const keys = [...services.keyStore.items.values()];
  expect(keys).toEqual([
    expect.stringMatching(/^[0-9a-f]{64}$/),
    expect.stringMatching(/^[0-9a-f]{64}$/),
  ]);
  expect(keys[0]).not.toBe(keys[1]);
});

test('treats keys without a database as a fresh install', async () => {
  const services = await createServicesWithPhoto();
  services.database.delete();

  const { db } = await openCaseStorage(services);

  expect(db.select().from(schema.cases).all()).toEqual([]);
});

test('a first open that is killed at any step opens at the next launch', () =>
  interruptEachStep({
    mode: 'kill',
    arrange: async () => ({ services: await createStorageServices() }),
    act: ({ services }) => openCaseStorage(services),
    assert: async ({ services }) => {
      const { db } = await openCaseStorage(services);
      expect(db.select().from(schema.rentEntries).all()).toEqual([]);
    },
  }));

test.each([
  ['keystore_unavailable', ({ keyStore }) => (keyStore.error = new Error('Locked'))],
  ['database_key_missing', ({ keyStore }) => keyStore.items.clear()],
  ['encryption_unavailable', ({ database }) => (database.isCipherActive = false)],
])('fails with %s and changes nothing', async (failure, breakDevice) => {
  const services = await createServicesWithPhoto();
  breakDevice(services);
  const expectedState = readDeviceState(services);

  await expect(openCaseStorage(services)).rejects.toMatchObject({ failure });

  expect(readDeviceState(services)).toEqual(expectedState);
});

test('stores nothing on a first launch without SQLCipher', async () => {
  const services = await createStorageServices();
  services.database.isCipherActive = false;

  await expect(openCaseStorage(services)).rejects.toMatchObject({
    failure: 'encryption_unavailable',
  });

  expect(Buffer.from(services.database.file.bytes).includes('CREATE TABLE')).toBe(false);
});

test('a wrong database key changes nothing', async () => {
  const services = await createServicesWithPhoto();
  services.keyStore.items.set('databaseKey', '0'.repeat(64));
  const expectedState = readDeviceState(services);

  await expect(openCaseStorage(services)).rejects.toThrow();

  expect(readDeviceState(services)).toEqual(expectedState);
});

test('a failed migration changes nothing', async () => {
  const services = await createServicesWithPhoto();
  const expectedState = readDeviceState(services);
  const index = migrations.journal.entries.length;
  const entries = [...migrations.journal.entries, { idx: index, when: Number.MAX_SAFE_INTEGER }];
  const replacements = [
    jest.replaceProperty(migrations, 'journal', { entries }),
    jest.replaceProperty(migrations, 'migrations', {
      ...migrations.migrations,
      [`m${String(index).padStart(4, '0')}`]: 'DELETE FROM cases;--> statement-breakpoint NOT SQL',
    }),
  ];

  const [outcome] = await Promise.allSettled([openCaseStorage(services)]);
  for (const replacement of replacements) replacement.restore();

  expect(outcome.status).toBe('rejected');
  expect(readDeviceState(services)).toEqual(expectedState);
});

test('older files are unreadable after the file key is lost', async () => {
  const services = await createServicesWithPhoto();
  services.keyStore.items.delete('fileKey');

  const { files } = await openCaseStorage(services);

  await expect(files.readBytes('photo')).rejects.toThrow(UnreadableFileError);
});

test('new files work after the file key is lost', async () => {
  const services = await createServicesWithPhoto();
  services.keyStore.items.delete('fileKey');
  await (await openCaseStorage(services)).files.writeBytes('receipt', Uint8Array.of(9));

  const { files } = await openCaseStorage(services);

  expect([...(await files.readBytes('receipt'))]).toEqual([9]);
});

test('enforces foreign keys', async () => {
  const { db } = await openCaseStorage(await createStorageServices());

  expect(db.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});

test('CASE_TABLES lists every table except those that belong to the phone', () => {
  const tableNames = Object.values(schema)
    .filter((value) => is(value, SQLiteTable))
    .map(getTableName);

  const otherNames = tableNames.filter((name) => !(name in CASE_TABLES));

  expect(otherNames.sort()).toEqual(['backupState', 'drafts', 'settings']);
});

test('opens the version 1 database and its encrypted file', async () => {
  const services = await createStorageServices();
  const keys = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/keys.json`, 'utf8'));
  await services.keyStore.setItem('databaseKey', keys.databaseKey);
  await services.keyStore.setItem('fileKey', keys.fileKey);
  services.database.file = {
    keyHex: keys.databaseKey,
    bytes: readFileSync(`${FIXTURE_DIRECTORY}/case.db`),
  };
  services.fileSystem.writeFile(
    `${services.fileSystem.documentDirectory}evidence/lease.original`,
    readFileSync(`${FIXTURE_DIRECTORY}/lease.original`),
  );

  const { db, files } = await openCaseStorage(services);

  const item = db
    .select()
    .from(schema.evidenceItems)
    .all()
    .find(({ id }) => id === 'lease');
  const expectedBytes = readFileSync('tests/fixtures/samples/lease-mixed-pages.pdf');
  expect(hashBytes(await files.readBytes(item.encryptedPath))).toBe(hashBytes(expectedBytes));
});
