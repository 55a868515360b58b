import { readFileSync } from 'node:fs';

import { evidenceItems } from '@/storage/schema';
import { openCaseStorage } from '@/storage/openCaseStorage';
import { createTemporaryFile } from '@/storage/temporaryFiles';

import { createCase } from '../../../dev/sample/createCase';
import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { createStorageServices, interruptEachStep } from '../../../tests/support/storageServices';
import { findCase } from '../case/caseRepository';
import { saveDraft } from '../evidence/draftsRepository';
import { deleteAllAndLaunch, launchApp } from './launch';
import { StartupController } from './StartupController';

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const NOTIFICATION = { id: 'Hearing', title: 'Reminder', body: 'Hearing', fireAtMs: 0 };

/** A phone with a row, an encrypted file, a calendar event, notifications and temporary plaintext. */
async function createUsedPhone() {
  const services = await createStorageServices({ calendarPermission: 'granted' });
  const { calendar, notifications, fileSystem } = services;
  await createCase(services, {}, async ({ db, files }) => {
    const calendarEventId = await calendar.createEvent({ title: 'Hearing', date: '2027-02-01' });
    insertKeyDate(db, { label: 'Hearing', date: '2027-02-01', calendarEventId });
    await files.writeBytes('photo', PLAINTEXT);
    const item = { id: 'photo', category: 'rent', kind: 'photo', title: 'Receipt', addedAt: 0 };
    db.insert(evidenceItems)
      .values({ ...item, caseId: findCase(db).id, encryptedPath: 'photo' })
      .run();
  });
  notifications.scheduled.push(NOTIFICATION);
  notifications.delivered.push(NOTIFICATION);
  fileSystem.writeFile(createTemporaryFile(services, 'Receipt', 'jpg'), PLAINTEXT);
  const oldKeys = [...services.keyStore.items.values()];
  return { services, oldKeys, storage: await openCaseStorage(services) };
}

function expectCaseDeleted({ services, oldKeys }, { storage }) {
  expect(findCase(storage.db)).toBeNull();
  expect(services.fileSystem.listFiles()).toEqual([]);
  const keys = [...services.keyStore.items.values()];
  expect(keys.filter((key) => !oldKeys.includes(key))).toHaveLength(2);
}

function listDeviceReminders({ calendar, notifications }) {
  return [...calendar.events, ...notifications.scheduled, ...notifications.delivered];
}

describe('launch', () => {
  afterEach(() => jest.useRealTimers());

  test('deletes temporary plaintext', async () => {
    const { services } = await createUsedPhone();

    await launchApp(services);

    expect(services.fileSystem.listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
  });

  test('deletes temporary plaintext when the storage does not open', async () => {
    const { services } = await createUsedPhone();
    services.keyStore.error = new Error('Locked');

    const { status } = await launchApp(services);

    expect(status).toBe('keystore_unavailable');
    expect(services.fileSystem.listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
  });

  test('recovers an interrupted capture after a launch whose storage did not open', async () => {
    const { services, storage } = await createUsedPhone();
    saveDraft(storage.db, 'pendingCapture', { category: 'repairs', date: '2027-01-11' });
    const bytes = readFileSync('tests/fixtures/samples/photo-exif-rotated.jpg');
    services.mediaPicker.writeImagePickerCopy({ name: 'capture.jpg', bytes });
    services.keyStore.error = new Error('Locked');
    await launchApp(services);
    services.keyStore.error = null;

    const { db } = (await launchApp(services)).storage;

    expect(db.select().from(evidenceItems).all()).toContainEqual(
      expect.objectContaining({ category: 'repairs', sizeBytes: bytes.length }),
    );
  });

  test('does not list the encrypted files before it is ready', async () => {
    const { services } = await createUsedPhone();
    const listEntryNames = jest.spyOn(services.fileSystem, 'listEntryNames');

    await launchApp(services);

    expect(listEntryNames).not.toHaveBeenCalled();
  });

  test('deletes orphaned and partial files, and keeps referenced ones', async () => {
    const { services, storage } = await createUsedPhone();
    const directoryUri = `${services.fileSystem.documentDirectory}evidence/`;
    await storage.files.writeBytes('orphan', PLAINTEXT);
    services.fileSystem.writeFile(`${directoryUri}_partial`, PLAINTEXT);
    jest.useFakeTimers();

    await new StartupController(services, jest.fn()).restart();
    await jest.runAllTimersAsync();

    expect(services.fileSystem.listDirectory(directoryUri).map(({ name }) => name)).toEqual([
      'photo',
    ]);
  });
});

describe('delete all', () => {
  const deleteAll = ({ services, storage }) => deleteAllAndLaunch(services, storage);

  test('deletes the rows and files, and creates new keys', async () => {
    const phone = await createUsedPhone();

    expectCaseDeleted(phone, await deleteAll(phone));
  });

  test('deletes calendar events and scheduled and delivered notifications', async () => {
    const phone = await createUsedPhone();

    await deleteAll(phone);

    expect(listDeviceReminders(phone.services)).toEqual([]);
  });

  test('finishes at the next launch after a kill at any step', () =>
    interruptEachStep({
      mode: 'kill',
      arrange: createUsedPhone,
      act: deleteAll,
      assert: async (phone, { stepIndex }) => {
        // The first step records the request. Before it, nothing is deleted.
        if (stepIndex === 0) return;
        expectCaseDeleted(phone, await launchApp(phone.services));
        expect(listDeviceReminders(phone.services)).toEqual([]);
      },
    }));

  test('deletes the case by the next launch when any one step fails', () =>
    interruptEachStep({
      mode: 'fail',
      arrange: createUsedPhone,
      act: deleteAll,
      assert: async (phone, { outcome }) => {
        outcome.value.storage?.close();
        expectCaseDeleted(phone, await launchApp(phone.services));
      },
    }));

  test('reports the calendar events that revoked access leaves', async () => {
    const phone = await createUsedPhone();
    phone.services.calendar.permission = 'denied';

    const result = await deleteAll(phone);

    expect(result).toMatchObject({
      status: 'deletion_incomplete',
      remainingData: ['calendar_events'],
    });
  });

  test('reports the events that revoked access leaves after a kill at any step', () =>
    interruptEachStep({
      mode: 'kill',
      arrange: async () => {
        const phone = await createUsedPhone();
        phone.services.calendar.permission = 'denied';
        return phone;
      },
      act: deleteAll,
      assert: async ({ services }, { stepIndex }) => {
        if (stepIndex === 0) return;
        expect((await launchApp(services)).remainingData).toEqual(['calendar_events']);
      },
    }));

  test('deletes the events at a second attempt, when the database is already gone', async () => {
    const phone = await createUsedPhone();
    const { calendar, keyStore } = phone.services;
    calendar.permission = 'denied';
    keyStore.error = new Error('Locked');
    await deleteAll(phone);
    calendar.permission = 'granted';
    keyStore.error = null;

    await launchApp(phone.services);

    expect(calendar.events).toEqual([]);
  });

  test('deletes the capture that a storage which does not open has kept', async () => {
    const { services, storage } = await createUsedPhone();
    storage.close();
    services.keyStore.items.clear();
    services.mediaPicker.writeImagePickerCopy({ name: 'capture.jpg', bytes: PLAINTEXT });

    await deleteAllAndLaunch(services, null);

    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  test('starts no new case while an old key remains', async () => {
    const phone = await createUsedPhone();
    jest.spyOn(phone.services.keyStore, 'deleteItem').mockRejectedValue(new Error('Locked'));
    await deleteAll(phone);

    const result = await launchApp(phone.services);

    expect(result).toMatchObject({ storage: null, remainingData: ['case_data'] });
  });

  test('does not delete the next case', async () => {
    const phone = await createUsedPhone();
    (await deleteAll(phone)).storage.close();
    await createCase(phone.services, { landlordName: 'New landlord' });

    const { storage } = await launchApp(phone.services);

    expect(findCase(storage.db).landlordName).toBe('New landlord');
  });
});
