import { readFileSync } from 'node:fs';

import { getTableColumns } from 'drizzle-orm';
import * as fc from 'fast-check';

import { encodeUint32, encodeUtf8 } from '@/storage/bytes';
import { writeFile } from '@/storage/byteStreams';
import { CancelledError } from '@/storage/cancellation';
import { CASE_TABLES } from '@/storage/caseTables';
import { CHUNK_BYTES } from '@/storage/chunkedEncryption';
import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';
import { openCaseStorage } from '@/storage/openCaseStorage';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import {
  createBackup,
  createPhone,
  insertPhoto,
  readCaseContents,
} from '../../../tests/support/backupCases';
import { createBytes, hashBytes, interruptEachStep } from '../../../tests/support/storageServices';
import { findCase } from '../case/caseRepository';
import { listKeyDates } from '../key-dates/keyDatesRepository';
import { getSettings, updateSettings } from '../settings/settingsRepository';
import { launchApp } from '../startup/launch';
import { BackupError } from './BackupError';
import { createHeader, encodeHeader } from './backupFormat';
import { getBackupState } from './backupRepository';
import { createManifest } from './manifest';
import { restoreBackup } from './restoreBackup';
import { encryptArchive } from './writeBackup';

const FIXTURE_DIRECTORY = 'tests/fixtures/version-1';
const OTHER_CODE = '2'.repeat(30);

let backup;
let backedUpContents;

beforeAll(async () => {
  const phone = await createPhone(async (storage) => {
    insertKeyDate(storage.db, { label: 'Hearing', date: '2027-02-01' });
    await insertPhoto(storage, 'receipt');
    await insertPhoto(storage, 'ceiling', CHUNK_BYTES + 1000);
  });
  backup = await createBackup(phone);
  backedUpContents = await readCaseContents(phone.storage);
});

async function createPhoneWithOtherCase() {
  const phone = await createPhone((storage) => insertPhoto(storage, 'existing'), {
    platform: 'android',
    calendarPermission: 'granted',
  });
  return { ...phone, originalContents: await readCaseContents(phone.storage) };
}

function restore({ services, storage }, { bytes, code }, options = undefined) {
  const uri = `${services.fileSystem.pickedDirectory}picked.casebackup`;
  services.fileSystem.writeFile(uri, bytes);
  return restoreBackup(services, storage, { uri, code }, options);
}

async function expectUntouched({ services, storage, originalContents }) {
  expect(await readCaseContents(storage)).toEqual(originalContents);
  expect(services.fileSystem.listFiles(services.fileSystem.documentDirectory)).toHaveLength(1);
  expect(services.fileSystem.openHandleCount).toBe(0);
}

/** Encrypts `parts` correctly, so that only the archive's own checks can reject them. */
async function createBackupFromParts({ services }, parts) {
  const uri = `${services.fileSystem.pickedDirectory}parts.casebackup`;
  const archive = (async function* () {
    yield* parts;
  })();
  await writeFile(services.fileSystem, uri, encryptArchive(services.cipher, OTHER_CODE, archive));
  return { bytes: services.fileSystem.readFile(uri), code: OTHER_CODE };
}

function encodeManifest({ storage }, alterTables = (_tables) => {}) {
  const manifest = createManifest(storage.db, 0);
  alterTables(manifest.tables);
  const bytes = encodeUtf8(JSON.stringify(manifest));
  return [encodeUint32(bytes.length), bytes];
}

const ONE_BYTE_FILE = [encodeUint32(1), Uint8Array.of(7), encodeUint32(0)];

describe('round trip', () => {
  /** Follows the schema, so a new column is covered without a change here. */
  function createRowArbitrary(table) {
    const text = fc.string({ unit: 'grapheme' });
    const arbitraries = { string: text, number: fc.nat(), boolean: fc.boolean() };
    const entries = Object.entries(getTableColumns(table)).map(([name, column]) => {
      const value = column.enumValues
        ? fc.constantFrom(...column.enumValues)
        : arbitraries[column.dataType];
      return [name, column.notNull ? value : fc.option(value)];
    });
    return fc.record(Object.fromEntries(entries));
  }

  const caseArbitrary = fc.record(
    Object.fromEntries(
      Object.entries(CASE_TABLES).map(([name, table]) => [
        name,
        fc.array(createRowArbitrary(table), name === 'cases' ? { minLength: 1, maxLength: 1 } : {}),
      ]),
    ),
  );

  /** Replaces the generated keys, references and file names with consistent ones. */
  async function storeGeneratedCase({ db, files }, rowsByTable) {
    db.delete(CASE_TABLES.cases).run();
    for (const [tableName, table] of Object.entries(CASE_TABLES)) {
      for (const [index, generatedRow] of rowsByTable[tableName].entries()) {
        const key = `key-${index}`;
        const row = {
          ...generatedRow,
          ...{ id: key, questionId: key, stepId: key, caseId: 'key-0' },
          ...{ notificationId: null, calendarEventId: null },
          receiptItemId: rowsByTable.evidenceItems.length > index ? key : null,
          sizeBytes: (generatedRow.sizeBytes ?? 0) % 400_000,
        };
        for (const columnName of ['encryptedPath', 'thumbnailPath']) {
          if (typeof row[columnName] !== 'string') continue;
          row[columnName] = `${key}.${columnName}`;
          await files.writeBytes(row[columnName], createBytes(row.sizeBytes, row[columnName]));
        }
        db.insert(table).values(row).run();
      }
    }
  }

  test('restores any case from iOS to identical rows and bytes on Android', async () => {
    const property = fc.asyncProperty(caseArbitrary, async (rowsByTable) => {
      const oldPhone = await createPhone((storage) => storeGeneratedCase(storage, rowsByTable));
      const newPhone = await createPhoneWithOtherCase();

      await restore(newPhone, await createBackup(oldPhone));

      expect(await readCaseContents(newPhone.storage)).toEqual(
        await readCaseContents(oldPhone.storage),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test('restores more rows than one insert statement holds', async () => {
    const oldPhone = await createPhone(({ db }) => {
      for (let index = 0; index < 120; index++)
        insertKeyDate(db, { label: `Date ${index}`, date: '2027-02-01' });
    });
    const newPhone = await createPhone();

    await restore(newPhone, await createBackup(oldPhone));

    expect(listKeyDates(newPhone.storage.db)).toHaveLength(120);
  });

  test('restores the version 1 backup', async () => {
    const phone = await createPhone();
    const { recoveryCode } = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/keys.json`, 'utf8'));

    await restore(phone, {
      bytes: readFileSync(`${FIXTURE_DIRECTORY}/case.casebackup`),
      code: recoveryCode,
    });

    expect(await readCaseContents(phone.storage)).toMatchObject({
      cases: [{ landlordName: 'Peña Properties LLC' }],
      keyDates: [{ label: 'Hearing', date: '2027-01-21' }],
      evidenceItems: [
        { encryptedPath: hashBytes(readFileSync('tests/fixtures/samples/lease-mixed-pages.pdf')) },
        { noteText: 'Called about the leak.' },
      ],
      answers: [{ answer: 'yes' }],
      completedSteps: [{ stepId: 'read-papers' }],
      rentEntries: [{ amountCents: 125_000, receiptItemId: 'lease' }],
    });
  });

  test('an item that was unreadable stays listed and unreadable', async () => {
    const oldPhone = await createPhone((storage) =>
      insertPhoto(storage, 'ceiling', 2 * CHUNK_BYTES),
    );
    const { fileSystem } = oldPhone.services;
    fileSystem.readFile(`${fileSystem.documentDirectory}evidence/ceiling`)[CHUNK_BYTES + 500] ^= 1;
    const newPhone = await createPhone();

    const result = await restore(newPhone, await createBackup(oldPhone));

    expect(result.unreadableItemCount).toBe(1);
    expect((await readCaseContents(newPhone.storage)).evidenceItems).toMatchObject([
      { title: 'ceiling', encryptedPath: 'unreadable' },
    ]);
  });
});

describe('values of the phone', () => {
  test('notification and calendar ids do not carry over', async () => {
    const deviceIds = { notificationId: 'Hearing', calendarEventId: 'event-1' };
    const oldPhone = await createPhone(({ db }) =>
      insertKeyDate(db, { label: 'Hearing', date: '2027-02-01', ...deviceIds }),
    );
    const newPhone = await createPhone();

    await restore(newPhone, await createBackup(oldPhone));

    expect(listKeyDates(newPhone.storage.db)).toMatchObject([
      { notificationId: null, calendarEventId: null },
    ]);
  });

  test.each([true, false])('the phone keeps appLock %s', async (appLock) => {
    const oldPhone = await createPhone(({ db }) => updateSettings(db, { appLock: !appLock }));
    const newPhone = await createPhone(({ db }) => updateSettings(db, { appLock }));

    await restore(newPhone, await createBackup(oldPhone));

    expect(getSettings(newPhone.storage.db).appLock).toBe(appLock);
  });

  test('later backups use the code of the restored one', async () => {
    const phone = await createPhoneWithOtherCase();
    await createBackup(phone);

    await restore(phone, backup);

    expect(getBackupState(phone.storage.db)).toMatchObject({
      recoveryCode: backup.code,
      isCodeConfirmed: true,
    });
  });

  test('deletes the calendar events and notifications of the replaced case', async () => {
    const phone = await createPhoneWithOtherCase();
    const { calendar, notifications } = phone.services;
    const calendarEventId = await calendar.createEvent({ title: 'Old hearing' });
    insertKeyDate(phone.storage.db, { label: 'Old hearing', date: '2027-02-01', calendarEventId });
    await notifications.schedule({ id: 'Old hearing' });

    await restore(phone, backup);

    expect([...calendar.events, ...notifications.scheduled]).toEqual([]);
  });

  test('reports a calendar event that revoked access leaves', async () => {
    const phone = await createPhone(({ db }) =>
      insertKeyDate(db, { label: 'Old hearing', date: '2027-02-01', calendarEventId: 'event-1' }),
    );

    expect(await restore(phone, backup)).toMatchObject({ hasRemainingCalendarEvents: true });
  });
});

describe('bad input', () => {
  const createOversizedItem = (tables) => (tables.evidenceItems[0].sizeBytes = 2 ** 50);

  test.each([
    ['a wrong code', 'wrong_code', () => ({ ...backup, code: OTHER_CODE })],
    ['an empty file', 'not_a_backup', () => ({ ...backup, bytes: new Uint8Array() })],
    [
      'a PDF',
      'not_a_backup',
      () => ({ ...backup, bytes: readFileSync('tests/fixtures/samples/lease-mixed-pages.pdf') }),
    ],
    [
      'a file without its last byte',
      'damaged',
      () => ({ ...backup, bytes: backup.bytes.subarray(0, -1) }),
    ],
    [
      'a newer version',
      'newer_version',
      async ({ services: { cipher } }) => ({
        ...backup,
        bytes: await encodeHeader(cipher, await createHeader(cipher, backup.code), 2),
      }),
    ],
    [
      'a manifest of 4 GB',
      'invalid_size',
      (phone) => createBackupFromParts(phone, [encodeUint32(4e9)]),
    ],
    [
      'a manifest longer than the file',
      'invalid_size',
      (phone) => createBackupFromParts(phone, [encodeUint32(1e6)]),
    ],
    [
      'a frame of 4 GB',
      'invalid_size',
      (phone) => createBackupFromParts(phone, [...encodeManifest(phone), encodeUint32(4e9)]),
    ],
    [
      'an item of a petabyte',
      'invalid_size',
      (phone) => createBackupFromParts(phone, encodeManifest(phone, createOversizedItem)),
    ],
    ['a missing file', 'damaged', (phone) => createBackupFromParts(phone, encodeManifest(phone))],
    [
      'an extra file',
      'damaged',
      (phone) =>
        createBackupFromParts(phone, [
          ...encodeManifest(phone),
          ...ONE_BYTE_FILE,
          ...ONE_BYTE_FILE,
        ]),
    ],
  ])(
    'rejects %s as %s and leaves the case untouched',
    async (_description, problem, createInput) => {
      const phone = await createPhoneWithOtherCase();

      await expect(restore(phone, await createInput(phone))).rejects.toMatchObject({ problem });

      await expectUntouched(phone);
    },
  );

  test('reports any flipped header byte after the magic as damage', async () => {
    const phone = await createPhoneWithOtherCase();

    for (let index = 8; index < 48; index++) {
      const bytes = backup.bytes.slice(0, 100);
      bytes[index] ^= 2;
      await expect(restore(phone, { ...backup, bytes })).rejects.toMatchObject({
        problem: 'damaged',
      });
    }
  });

  test('rejects any mutation of the file and leaves the case untouched', async () => {
    const phone = await createPhoneWithOtherCase();
    const { length } = backup.bytes;
    const offsetArbitrary = fc.oneof(
      fc.nat(200),
      fc.nat(length - 1),
      fc.nat(3000).map((distance) => length - 1 - distance),
    );
    const mutations = {
      flip: (offset) => [
        backup.bytes.subarray(0, offset),
        [backup.bytes[offset] ^ 0x10],
        backup.bytes.subarray(offset + 1),
      ],
      truncate: (offset) => [backup.bytes.subarray(0, offset)],
      insert: (offset) => [
        backup.bytes.subarray(0, offset + 1),
        [0],
        backup.bytes.subarray(offset + 1),
      ],
      remove: (offset) => [backup.bytes.subarray(0, offset), backup.bytes.subarray(offset + 1)],
    };
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(mutations)),
      offsetArbitrary,
      async (name, offset) => {
        const bytes = Buffer.concat(mutations[name](offset).map((part) => Buffer.from(part)));

        await expect(restore(phone, { ...backup, bytes })).rejects.toThrow(BackupError);

        await expectUntouched(phone);
      },
    );
    const firstChunkEnd = 48 + 21 + CHUNK_BYTES + 28;
    await fc.assert(property, { seed: 2, numRuns: 100, examples: [['truncate', firstChunkEnd]] });
  });

  test('an arbitrary value in the manifest restores in full or not at all', async () => {
    const columnNames = Object.keys(getTableColumns(CASE_TABLES.evidenceItems));
    const property = fc.asyncProperty(
      fc.constantFrom(...columnNames),
      fc.jsonValue({ maxDepth: 1 }),
      async (columnName, value) => {
        const phone = await createPhoneWithOtherCase();
        const manifest = encodeManifest(
          phone,
          (tables) => (tables.evidenceItems[0][columnName] = value),
        );
        const input = await createBackupFromParts(phone, [...manifest, ...ONE_BYTE_FILE]);

        const [outcome] = await Promise.allSettled([restore(phone, input)]);

        if (outcome.status === 'rejected') return expectUntouched(phone);
        const { evidenceItems } = await readCaseContents(phone.storage);
        expect(evidenceItems).toMatchObject([{ encryptedPath: hashBytes(Uint8Array.of(7)) }]);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 40 });
  });

  test('a name inside the backup selects no path', async () => {
    const phone = await createPhoneWithOtherCase();
    const { fileSystem } = phone.services;
    const names = { id: '../id', encryptedPath: '../SQLite/case.db' };
    const manifest = encodeManifest(phone, (tables) =>
      Object.assign(tables.evidenceItems[0], names),
    );

    await restore(phone, await createBackupFromParts(phone, [...manifest, ...ONE_BYTE_FILE]));

    expect(fileSystem.listFiles('file:').map(({ uri }) => uri)).toEqual([
      `${fileSystem.documentDirectory}evidence/existing`,
      expect.stringMatching(/\/evidence\/[0-9a-f-]{36}$/),
    ]);
  });
});

describe('interruptions', () => {
  async function createPhoneWithBackupFile() {
    const phone = await createPhoneWithOtherCase();
    const uri = `${phone.services.fileSystem.pickedDirectory}picked.casebackup`;
    phone.services.fileSystem.writeFile(uri, backup.bytes);
    return { ...phone, source: { uri, code: backup.code } };
  }

  const restoreFile = ({ services, storage, source }) => restoreBackup(services, storage, source);

  test('checks the free space before it writes', async () => {
    const phone = await createPhoneWithBackupFile();
    phone.services.fileSystem.availableBytes = RESERVED_BYTES + backup.bytes.length - 1;

    await expect(restoreFile(phone)).rejects.toThrow(NotEnoughSpaceError);

    await expectUntouched(phone);
  });

  test('a cancel at the last moment leaves the case untouched', async () => {
    const phone = await createPhoneWithOtherCase();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === 1 && controller.abort();

    await expect(restore(phone, backup, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );

    await expectUntouched(phone);
  });

  test.each(['fail', 'kill'])('a %s at any step leaves the old case or the whole new one', (mode) =>
    interruptEachStep({
      mode,
      arrange: createPhoneWithBackupFile,
      act: restoreFile,
      assert: async ({ services, originalContents }, { outcome }) => {
        const expectedContents =
          outcome.status === 'fulfilled' ? backedUpContents : originalContents;
        expect(await readCaseContents(await openCaseStorage(services))).toEqual(expectedContents);
      },
    }),
  );
});

describe('without an open storage', () => {
  async function createPhoneWithoutKeys() {
    const { services, storage } = await createPhoneWithOtherCase();
    storage.close();
    services.keyStore.items.clear();
    return { services, storage: null };
  }

  test('replaces a database whose key is missing', async () => {
    const phone = await createPhoneWithoutKeys();

    await restore(phone, backup);

    const { storage } = await launchApp(phone.services);
    expect(await readCaseContents(storage)).toEqual(backedUpContents);
  });

  test.each(['fail', 'kill'])(
    'a %s at any step leaves that database or the whole new case',
    (mode) =>
      interruptEachStep({
        mode,
        arrange: async () => {
          const { services } = await createPhoneWithoutKeys();
          const uri = `${services.fileSystem.pickedDirectory}picked.casebackup`;
          services.fileSystem.writeFile(uri, backup.bytes);
          return { services, uri, originalFile: services.database.file };
        },
        act: async ({ services, uri }) => {
          await restoreBackup(services, null, { uri, code: backup.code });
          (await launchApp(services)).storage?.close();
        },
        assert: async ({ services, originalFile }) => {
          if (services.database.file === originalFile) return;
          const { storage } = await launchApp(services);
          expect(await readCaseContents(storage)).toEqual(backedUpContents);
        },
      }),
  );

  test('a later launch keeps the changes made since the restore', async () => {
    const phone = await createPhoneWithoutKeys();
    await restore(phone, backup);
    const firstLaunch = await launchApp(phone.services);
    insertKeyDate(firstLaunch.storage.db, { label: 'Trial', date: '2027-03-01' });
    firstLaunch.storage.close();

    const { storage } = await launchApp(phone.services);

    expect(listKeyDates(storage.db)).toMatchObject([{ label: 'Hearing' }, { label: 'Trial' }]);
  });

  test('keeps that database when the backup is damaged', async () => {
    const phone = await createPhoneWithoutKeys();
    const expectedFile = phone.services.database.file;

    await expect(
      restore(phone, { ...backup, bytes: backup.bytes.subarray(0, -1) }),
    ).rejects.toThrow(BackupError);

    expect(phone.services.database.file).toBe(expectedFile);
  });

  test('keeps the database when SQLCipher is inactive', async () => {
    const { services, storage, originalContents } = await createPhoneWithOtherCase();
    storage.close();
    services.database.isCipherActive = false;

    await expect(restore({ services, storage: null }, backup)).rejects.toMatchObject({
      failure: 'encryption_unavailable',
    });

    services.database.isCipherActive = true;
    expect(findCase((await openCaseStorage(services)).db)).toEqual(originalContents.cases[0]);
  });
});
