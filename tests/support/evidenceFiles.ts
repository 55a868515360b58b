import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { importEvidenceFile } from '@/data/evidence/importEvidenceFile';
import { getI18n } from '@/i18n/getI18n';
import { openCaseStorage } from '@/storage/openCaseStorage';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createCase } from '../../dev/sample/createCase';
import { sharpImageCodec } from './sharpImageCodec';

const SEARCHED_BYTES = 64;

/** Returns a file of tests/fixtures/samples in the form that the fake picker takes. */
export function readSample(name) {
  const bytes = new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/samples', name)));
  return { name, bytes };
}

export function createReader(bytes) {
  return {
    sizeBytes: bytes.length,
    read: async (offset, byteCount) => Uint8Array.from(bytes.subarray(offset, offset + byteCount)),
    close() {},
  };
}

/** Lists the files, in any directory, that hold the start, middle or end of `bytes`. */
export function findPlaintextUris({ fileSystem }, { bytes }) {
  const offsets = [0, Math.floor(bytes.length / 2), bytes.length - SEARCHED_BYTES];
  const parts = offsets.map((offset) => bytes.subarray(offset, offset + SEARCHED_BYTES));
  return fileSystem
    .listFiles()
    .filter((file) => parts.some((part) => Buffer.from(file.bytes.buffer).includes(part)))
    .map(({ uri }) => uri);
}

/** Returns the `ImportContext` of an empty case, for a test that renders no route. */
export async function createImportContext(serviceOptions = {}) {
  const services = await createFakeServices({
    crypto: webcrypto,
    imageCodec: sharpImageCodec,
    ...serviceOptions,
  });
  await createCase(services);
  return { services, storage: await openCaseStorage(services), t: getI18n('en').t };
}

/** Imports `sourceFile` as a pick does, and deletes the picker's copy. */
export async function importSourceFile(
  { services, storage },
  sourceFile,
  details = {},
  options = {},
) {
  const uri = services.mediaPicker.writeImagePickerCopy(sourceFile);
  const file = { uri, name: sourceFile.name, durationSec: sourceFile.durationSec ?? null };
  const context = { services, storage, t: getI18n('en').t };
  try {
    return await importEvidenceFile(context, file, { category: 'repairs', ...details }, options);
  } finally {
    services.fileSystem.delete(uri);
  }
}
