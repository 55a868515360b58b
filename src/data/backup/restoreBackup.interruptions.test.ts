import { CancelledError } from '@/storage/cancellation';
import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';
import { openCaseStorage } from '@/storage/openCaseStorage';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { readCaseContents } from '../../../tests/support/backupCases';
import {
  createPhoneWithOtherCase,
  createSampleBackup,
  expectUntouched,
  restoreBytes,
} from '../../../tests/support/restoreCases';
import { interruptEachStep } from '../../../tests/support/storageServices';
import { findCase } from '../case/caseRepository';
import { listKeyDates } from '../key-dates/keyDatesRepository';
import { launchApp } from '../startup/launch';
import { BackupError } from './BackupError';
import { restoreBackup } from './restoreBackup';

let backup;

describe('with an open storage', () => {
  beforeAll(async () => {
    backup = await createSampleBackup();
  });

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

    await expect(
      restoreBytes(phone, backup, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(CancelledError);

    await expectUntouched(phone);
  });

  test.each(['fail', 'kill'])('a %s at any step leaves the old case or the whole new one', (mode) =>
    interruptEachStep({
      mode,
      arrange: createPhoneWithBackupFile,
      act: restoreFile,
      assert: async ({ services, originalContents }, { outcome }) => {
        const expectedContents =
          outcome.status === 'fulfilled' ? backup.contents : originalContents;
        expect(await readCaseContents(await openCaseStorage(services))).toEqual(expectedContents);
      },
    }),
  );
});

describe('without an open storage', () => {
  // The group above covers chunk boundaries. This one has many more steps, so its files are small.
  beforeAll(async () => {
    backup = await createSampleBackup(1000);
  });

  async function createPhoneWithoutKeys() {
    const { services, storage } = await createPhoneWithOtherCase();
    storage.close();
    services.keyStore.items.clear();
    return { services, storage: null };
  }

  test('replaces a database whose key is missing', async () => {
    const phone = await createPhoneWithoutKeys();

    await restoreBytes(phone, backup);

    const { storage } = await launchApp(phone.services);
    expect(await readCaseContents(storage)).toEqual(backup.contents);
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
          expect(await readCaseContents(storage)).toEqual(backup.contents);
        },
      }),
  );

  test('a later launch keeps the changes made since the restore', async () => {
    const phone = await createPhoneWithoutKeys();
    await restoreBytes(phone, backup);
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
      restoreBytes(phone, { ...backup, bytes: backup.bytes.subarray(0, -1) }),
    ).rejects.toThrow(BackupError);

    expect(phone.services.database.file).toBe(expectedFile);
  });

  test('keeps the database when SQLCipher is inactive', async () => {
    const { services, storage, originalContents } = await createPhoneWithOtherCase();
    storage.close();
    services.database.isCipherActive = false;

    await expect(restoreBytes({ services, storage: null }, backup)).rejects.toMatchObject({
      failure: 'encryption_unavailable',
    });

    services.database.isCipherActive = true;
    expect(findCase((await openCaseStorage(services)).db)).toEqual(originalContents.cases[0]);
  });
});
