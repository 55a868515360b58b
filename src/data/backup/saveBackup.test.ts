import { createHash } from 'node:crypto';

import { gcm } from '@noble/ciphers/aes.js';

import { CancelledError } from '@/storage/cancellation';
import { CHUNK_BYTES } from '@/storage/chunkedEncryption';
import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';
import { drafts, evidenceItems } from '@/storage/schema';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { createBackup, createPhone, insertPhoto } from '../../../tests/support/backupCases';
import { createBytes, interruptEachStep } from '../../../tests/support/storageServices';
import { updateKeyDate } from '../key-dates/keyDatesRepository';
import { updateSettings } from '../settings/settingsRepository';
import { getBackupStatus } from './backupRepository';
import { saveBackupToDirectory, shareBackup } from './saveBackup';

function createPhoneWithPhoto(sizeBytes = 100) {
  return createPhone(async (storage) => {
    insertKeyDate(storage.db, { label: 'Hearing', date: '2027-02-01' });
    await insertPhoto(storage, 'ceiling', sizeBytes);
  });
}

function save({ services, storage }, options = undefined) {
  return saveBackupToDirectory(services, storage, options);
}

function listSavedFiles({ services: { fileSystem } }) {
  return fileSystem.listFiles(fileSystem.pickedDirectory);
}

describe('file', () => {
  test('a reader that follows docs/security.md finds the rows and the file', async () => {
    const { bytes, code } = await createBackup(await createPhoneWithPhoto());

    const key = createHash('sha256').update(`key:${code}:`).update(bytes.subarray(12, 28)).digest();
    const [streamHeader, chunk] = [bytes.subarray(48, 69), bytes.subarray(69)];
    const additionalData = Uint8Array.from([
      ...streamHeader,
      0,
      0,
      0,
      0,
      1,
      ...Buffer.from('backup'),
    ]);
    const cipher = gcm(new Uint8Array(key), chunk.subarray(0, 12), additionalData);
    const archive = Buffer.from(cipher.decrypt(chunk.subarray(12)));

    const manifestEnd = 4 + archive.readUInt32BE();
    const { tables } = JSON.parse(archive.subarray(4, manifestEnd).toString());
    expect(tables.keyDates).toMatchObject([{ label: 'Hearing' }]);
    expect([...archive.subarray(manifestEnd)]).toEqual([
      0,
      0,
      0,
      100,
      ...createBytes(100, 'ceiling'),
      0,
      0,
      0,
      0,
    ]);
  });

  test('writes no plaintext to any file', async () => {
    const phone = await createPhoneWithPhoto();
    const openWriter = jest.spyOn(phone.services.fileSystem, 'openWriter');

    await save(phone);

    const [{ uri, bytes }] = listSavedFiles(phone);
    expect(openWriter.mock.calls).toEqual([[uri]]);
    expect(Buffer.from(bytes).includes(Buffer.from(createBytes(100, 'ceiling')))).toBe(false);
    expect(Buffer.from(bytes).includes('Hearing')).toBe(false);
  });

  test('uses the same code for a later backup', async () => {
    const phone = await createPhoneWithPhoto();
    const { code } = await createBackup(phone);

    expect(await createBackup(phone)).toMatchObject({ code });
  });

  test('reports an unreadable item and saves the rest', async () => {
    const phone = await createPhoneWithPhoto();
    await insertPhoto(phone.storage, 'receipt');
    phone.storage.files.delete('ceiling');

    const { unreadableItems } = await save(phone);

    expect(unreadableItems).toEqual([{ id: 'ceiling', title: 'ceiling' }]);
    expect(listSavedFiles(phone)).toHaveLength(1);
  });

  test('reports progress that rises to 1', async () => {
    const fractions = [];

    await save(await createPhoneWithPhoto(3 * CHUNK_BYTES), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(new Set(fractions.map((fraction) => Math.round(fraction * 3)))).toEqual(
      new Set([0, 1, 2, 3]),
    );
  });

  test('checks the free space before it opens the picker', async () => {
    const phone = await createPhoneWithPhoto(CHUNK_BYTES);
    phone.services.fileSystem.availableBytes = RESERVED_BYTES + CHUNK_BYTES;
    const pickDirectory = jest.spyOn(phone.services.fileSystem, 'pickDirectory');

    await expect(save(phone)).rejects.toThrow(NotEnoughSpaceError);

    expect(pickDirectory).not.toHaveBeenCalled();
  });

  test('a cancel leaves no file and no open handle', async () => {
    const phone = await createPhoneWithPhoto(8 * CHUNK_BYTES);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.1 && controller.abort();

    await expect(save(phone, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );

    expect(listSavedFiles(phone)).toEqual([]);
    expect(phone.services.fileSystem.openHandleCount).toBe(0);
  });

  test('a failure at any step leaves no partial file and is not counted as saved', () =>
    interruptEachStep({
      mode: 'fail',
      arrange: () => createPhoneWithPhoto(CHUNK_BYTES),
      act: save,
      assert: (phone) => {
        expect(getBackupStatus(phone.storage.db).lastSavedAtMs).toBeNull();
        expect(listSavedFiles(phone).filter(({ bytes }) => bytes.length < CHUNK_BYTES)).toEqual([]);
        expect(phone.services.fileSystem.openHandleCount).toBe(0);
      },
    }));
});

describe('status', () => {
  test('offers no backup without evidence', async () => {
    const { storage } = await createPhone();

    expect(getBackupStatus(storage.db).shouldOfferBackup).toBe(false);
  });

  test('offers a backup once there is evidence', async () => {
    const { storage } = await createPhoneWithPhoto();

    expect(getBackupStatus(storage.db).shouldOfferBackup).toBe(true);
  });

  test('is up to date after a save', async () => {
    const phone = await createPhoneWithPhoto();

    await save(phone);

    expect(getBackupStatus(phone.storage.db)).toEqual({
      lastSavedAtMs: phone.services.clock.getTimeMs(),
      hasChangedSinceBackup: false,
      shouldOfferBackup: false,
    });
  });

  test('the share sheet alone does not count as a save', async () => {
    const { services, storage } = await createPhoneWithPhoto();

    await shareBackup(services, storage);

    expect(getBackupStatus(storage.db).lastSavedAtMs).toBeNull();
  });

  test.each([
    ['a new date', true, (db) => insertKeyDate(db, { label: 'Answer', date: '2027-02-02' })],
    ['an edited date', true, (db) => updateKeyDate(db, 'Hearing', { time: '09:00' })],
    ['a deleted item', true, (db) => db.delete(evidenceItems).run()],
    [
      'an edit that changes nothing',
      false,
      (db) => updateKeyDate(db, 'Hearing', { label: 'Hearing' }),
    ],
    ['a scheduled reminder', false, (db) => updateKeyDate(db, 'Hearing', { notificationId: 'id' })],
    ['a setting', false, (db) => updateSettings(db, { appLock: true })],
    ['a draft', false, (db) => db.insert(drafts).values({ key: 'note', value: {} }).run()],
  ])('after %s, hasChangedSinceBackup is %s', async (_description, expected, changeCase) => {
    const phone = await createPhoneWithPhoto();
    await save(phone);

    changeCase(phone.storage.db);

    expect(getBackupStatus(phone.storage.db).hasChangedSinceBackup).toBe(expected);
  });

  test('a change during the backup counts as a change since', async () => {
    const phone = await createPhoneWithPhoto();

    await save(phone, {
      onProgress: () => updateKeyDate(phone.storage.db, 'Hearing', { time: '09:00' }),
    });

    expect(getBackupStatus(phone.storage.db).hasChangedSinceBackup).toBe(true);
  });
});
