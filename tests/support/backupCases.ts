import { getBackupState } from '@/data/backup/backupRepository';
import { writeBackup } from '@/data/backup/writeBackup';
import { findCase } from '@/data/case/caseRepository';
import { CASE_TABLES } from '@/storage/caseTables';
import { UnreadableFileError } from '@/storage/EncryptedFileStore';
import { openCaseStorage } from '@/storage/openCaseStorage';
import { evidenceItems } from '@/storage/schema';

import { createCase } from '../../dev/sample/createCase';
import { createBytes, createStorageServices, hashBytes } from './storageServices';

/** Stores an item whose id, title and file name are all `title`. */
export async function insertPhoto({ db, files }, title, sizeBytes = 100) {
  await files.writeBytes(title, createBytes(sizeBytes, title));
  const item = { id: title, title, category: 'repairs', kind: 'photo', addedAt: 0 };
  db.insert(evidenceItems)
    .values({
      ...item,
      caseId: findCase(db).id,
      encryptedPath: title,
      mimeType: 'image/jpeg',
      sizeBytes,
    })
    .run();
}

/** Returns a phone with an open storage, to which `addData` has added rows and files. */
export async function createPhone(addData = undefined, serviceOptions = {}) {
  const services = await createStorageServices(serviceOptions);
  await createCase(services, {}, addData);
  return { services, storage: await openCaseStorage(services) };
}

export async function createBackup({ services, storage }) {
  const uri = `${services.fileSystem.pickedDirectory}case.casebackup`;
  const { unreadableItems } = await writeBackup(services, storage, () => uri);
  const { recoveryCode } = getBackupState(storage.db);
  return { bytes: services.fileSystem.readFile(uri), code: recoveryCode, unreadableItems };
}

async function hashFile(files, name) {
  if (name === null) return null;
  try {
    return hashBytes(await files.readBytes(name));
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return 'unreadable';
  }
}

/** Returns every case row, with each file name replaced by the hash of its plaintext. */
export async function readCaseContents({ db, files }) {
  const contents = Object.fromEntries(
    Object.entries(CASE_TABLES).map(([name, table]) => [name, db.select().from(table).all()]),
  );
  for (const item of contents.evidenceItems) {
    item.encryptedPath = await hashFile(files, item.encryptedPath);
    item.thumbnailPath = await hashFile(files, item.thumbnailPath);
  }
  return contents;
}
