import { restoreBackup } from '@/data/backup/restoreBackup';
import { CHUNK_BYTES } from '@/storage/chunkedEncryption';

import { insertKeyDate } from '../../dev/sample/insertKeyDate';
import { createBackup, createPhone, insertPhoto, readCaseContents } from './backupCases';

/** Returns a backup, by default of more than one chunk, with the `contents` that restoring it must give. */
export async function createSampleBackup(photoBytes = CHUNK_BYTES + 1000) {
  const phone = await createPhone(async (storage) => {
    insertKeyDate(storage.db, { label: 'Hearing', date: '2027-02-01' });
    await insertPhoto(storage, 'receipt');
    await insertPhoto(storage, 'ceiling', photoBytes);
  });
  return { ...(await createBackup(phone)), contents: await readCaseContents(phone.storage) };
}

export async function createPhoneWithOtherCase() {
  const phone = await createPhone((storage) => insertPhoto(storage, 'existing'), {
    platform: 'android',
    calendarPermission: 'granted',
  });
  return { ...phone, originalContents: await readCaseContents(phone.storage) };
}

export function restoreBytes({ services, storage }, { bytes, code }, options = undefined) {
  const uri = `${services.fileSystem.pickedDirectory}picked.casebackup`;
  services.fileSystem.writeFile(uri, bytes);
  return restoreBackup(services, storage, { uri, code }, options);
}

export async function expectUntouched({ services, storage, originalContents }) {
  expect(await readCaseContents(storage)).toEqual(originalContents);
  expect(services.fileSystem.listFiles(services.fileSystem.documentDirectory)).toHaveLength(1);
  expect(services.fileSystem.openHandleCount).toBe(0);
}
