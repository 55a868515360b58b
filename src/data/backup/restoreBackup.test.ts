import { readFileSync } from 'node:fs';

import { getTableColumns } from 'drizzle-orm';
import * as fc from 'fast-check';

import { CASE_TABLES } from '@/storage/caseTables';
import { CHUNK_BYTES } from '@/storage/chunkedEncryption';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import {
  createBackup,
  createPhone,
  insertPhoto,
  readCaseContents,
} from '../../../tests/support/backupCases';
import {
  createPhoneWithOtherCase,
  createSampleBackup,
  restoreBytes,
} from '../../../tests/support/restoreCases';
import { createBytes, hashBytes } from '../../../tests/support/storageServices';
import { listKeyDates } from '../key-dates/keyDatesRepository';
import { getSettings, updateSettings } from '../settings/settingsRepository';
import { getBackupState } from './backupRepository';

const FIXTURE_DIRECTORY = 'tests/fixtures/version-1';

let backup;

beforeAll(async () => {
  backup = await createSampleBackup();
});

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

      await restoreBytes(newPhone, await createBackup(oldPhone));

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

    await restoreBytes(newPhone, await createBackup(oldPhone));

    expect(listKeyDates(newPhone.storage.db)).toHaveLength(120);
  });

  test('restores the version 1 backup', async () => {
    const phone = await createPhone();
    const { recoveryCode } = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/keys.json`, 'utf8'));

    await restoreBytes(phone, {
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

    const result = await restoreBytes(newPhone, await createBackup(oldPhone));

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

    await restoreBytes(newPhone, await createBackup(oldPhone));

    expect(listKeyDates(newPhone.storage.db)).toMatchObject([
      { notificationId: null, calendarEventId: null },
    ]);
  });

  test.each([true, false])('the phone keeps appLock %s', async (appLock) => {
    const oldPhone = await createPhone(({ db }) => updateSettings(db, { appLock: !appLock }));
    const newPhone = await createPhone(({ db }) => updateSettings(db, { appLock }));

    await restoreBytes(newPhone, await createBackup(oldPhone));

    expect(getSettings(newPhone.storage.db).appLock).toBe(appLock);
  });

  test('later backups use the code of the restored one', async () => {
    const phone = await createPhoneWithOtherCase();
    await createBackup(phone);

    await restoreBytes(phone, backup);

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

    await restoreBytes(phone, backup);

    expect([...calendar.events, ...notifications.scheduled]).toEqual([]);
  });

  test('reports a calendar event that revoked access leaves', async () => {
    const phone = await createPhone(({ db }) =>
      insertKeyDate(db, { label: 'Old hearing', date: '2027-02-01', calendarEventId: 'event-1' }),
    );

    expect(await restoreBytes(phone, backup)).toMatchObject({ hasRemainingCalendarEvents: true });
  });
});
