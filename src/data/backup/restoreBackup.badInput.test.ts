import { readFileSync } from 'node:fs';

import { getTableColumns } from 'drizzle-orm';
import * as fc from 'fast-check';

import { encodeUint32, encodeUtf8 } from '@/storage/bytes';
import { writeFile } from '@/storage/byteStreams';
import { CASE_TABLES } from '@/storage/caseTables';
import { CHUNK_BYTES } from '@/storage/chunkedEncryption';

import { readCaseContents } from '../../../tests/support/backupCases';
import {
  createPhoneWithOtherCase,
  createSampleBackup,
  expectUntouched,
  restoreBytes,
} from '../../../tests/support/restoreCases';
import { hashBytes } from '../../../tests/support/storageServices';
import { BackupError } from './BackupError';
import { createHeader, encodeHeader } from './backupFormat';
import { createManifest } from './manifest';
import { encryptArchive } from './writeBackup';

const OTHER_CODE = '2'.repeat(30);

let backup;

beforeAll(async () => {
  backup = await createSampleBackup();
});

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
      createBackupFromParts(phone, [...encodeManifest(phone), ...ONE_BYTE_FILE, ...ONE_BYTE_FILE]),
  ],
])('rejects %s as %s and leaves the case untouched', async (_description, problem, createInput) => {
  const phone = await createPhoneWithOtherCase();

  await expect(restoreBytes(phone, await createInput(phone))).rejects.toMatchObject({ problem });

  await expectUntouched(phone);
});

test('reports any flipped header byte after the magic as damage', async () => {
  const phone = await createPhoneWithOtherCase();

  for (let index = 8; index < 48; index++) {
    const bytes = backup.bytes.slice(0, 100);
    bytes[index] ^= 2;
    await expect(restoreBytes(phone, { ...backup, bytes })).rejects.toMatchObject({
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

      await expect(restoreBytes(phone, { ...backup, bytes })).rejects.toThrow(BackupError);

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

      const [outcome] = await Promise.allSettled([restoreBytes(phone, input)]);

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
  const manifest = encodeManifest(phone, (tables) => Object.assign(tables.evidenceItems[0], names));

  await restoreBytes(phone, await createBackupFromParts(phone, [...manifest, ...ONE_BYTE_FILE]));

  expect(fileSystem.listFiles('file:').map(({ uri }) => uri)).toEqual([
    `${fileSystem.documentDirectory}evidence/existing`,
    expect.stringMatching(/\/evidence\/[0-9a-f-]{36}$/),
  ]);
});
