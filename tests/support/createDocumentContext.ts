import { webcrypto } from 'node:crypto';

import { insertEvidenceItem } from '@/data/evidence/evidenceRepository';
import { insertRentEntry } from '@/data/rent/rentRepository';
import { openCaseStorage } from '@/storage/openCaseStorage';

import { createCase } from '../../dev/sample/createCase';
import { importSourceFile, readSample } from './evidenceFiles';
import { sharpImageCodec } from './sharpImageCodec';
import { createStorageServices } from './storageServices';

/** Returns the services and the open storage of a new case, without loading any screen. */
export async function createDocumentContext(caseOptions = {}) {
  const nowMs = new Date('2027-01-11T12:00').getTime();
  const services = await createStorageServices({ imageCodec: sharpImageCodec, nowMs });
  await createCase(services, caseOptions);
  return { services, storage: await openCaseStorage(services) };
}

export async function addSampleItem(context, fileName, details = {}) {
  const { item } = await importSourceFile(
    context,
    { ...readSample(fileName), name: null },
    details,
  );
  return item;
}

export function addNoteItem({ db }, details = {}) {
  const defaults = { kind: 'note', category: 'rent', title: 'Note', noteText: 'Text', addedAt: 0 };
  return insertEvidenceItem(db, { id: webcrypto.randomUUID(), ...defaults, ...details });
}

export function addRentEntry({ db }, details = {}) {
  const defaults = { kind: 'due', date: '2026-12-01', amountCents: 95_000, addedAt: 0 };
  insertRentEntry(db, { id: webcrypto.randomUUID(), ...defaults, ...details });
}

export function listPlaintextFiles({ fileSystem }) {
  return fileSystem.listFiles(fileSystem.cacheDirectory).map(({ uri }) => uri);
}
