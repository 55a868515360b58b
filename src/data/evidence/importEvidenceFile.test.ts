import { createHash } from 'node:crypto';

import { getEncryptedDirectory } from '@/storage/EncryptedFileStore';
import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';

import {
  createImportContext,
  importSourceFile,
  readSample,
} from '../../../tests/support/evidenceFiles';
import { listEvidenceItems } from './evidenceRepository';

const photo = readSample('photo-exif-rotated.jpg');

test.each([
  ['photo-exif-rotated.jpg', 'saved', { mimeType: 'image/jpeg', eventDate: '2026-12-14' }],
  ['photo-heic-named.jpg', 'saved', { mimeType: 'image/heic' }],
  ['messages-tall-screenshot.png', 'saved', { mimeType: 'image/png', eventDate: null }],
  ['lease-mixed-pages.pdf', 'saved', { kind: 'pdf', title: 'lease-mixed-pages' }],
  ['notice-filled-form.pdf', 'saved', { kind: 'pdf' }],
  ['statement-owner-password.pdf', 'saved', { kind: 'pdf' }],
  ['statement-user-password.pdf', 'saved', { kind: 'pdf' }],
  ['statement-truncated.pdf', 'saved_damaged', { kind: 'pdf' }],
  ['video-5s.mp4', 'saved', { kind: 'video', durationSec: 5, title: 'Video 1' }],
  ['video-180s.mp4', 'saved', { kind: 'video', durationSec: 180 }],
])('stores %s byte for byte with its SHA-256', async (name, status, expectedFields) => {
  const context = await createImportContext();
  const { bytes } = readSample(name);

  const result = await importSourceFile(context, { name, bytes });

  const sha256 = createHash('sha256').update(bytes).digest('hex');
  expect(result).toMatchObject({
    status,
    item: { ...expectedFields, sha256, sizeBytes: bytes.length },
  });
  const storedBytes = await context.storage.files.readBytes(result.item.encryptedPath);
  expect(Buffer.compare(storedBytes, bytes)).toBe(0);
});

test('shortens a long file name to the title limit', async () => {
  const pdf = { ...readSample('lease-mixed-pages.pdf'), name: `${'📄'.repeat(120)}.PDF` };

  const { item } = await importSourceFile(await createImportContext(), pdf);

  expect(item.title).toBe('📄'.repeat(100));
});

test('keeps a photo that the phone cannot decode, without a thumbnail', async () => {
  const undecodablePhoto = { name: 'a.jpg', bytes: photo.bytes.subarray(0, 12) };

  const result = await importSourceFile(await createImportContext(), undecodablePhoto);

  expect(result).toMatchObject({ status: 'saved', item: { thumbnailPath: null } });
});

test('keeps a photo whose thumbnail cannot be written', async () => {
  const context = await createImportContext();
  jest.spyOn(context.storage.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await importSourceFile(context, photo);

  expect(listEvidenceItems(context.storage.db)).toMatchObject([{ thumbnailPath: null }]);
});

test('returns the existing item for an exact duplicate', async () => {
  const context = await createImportContext();
  const { item } = await importSourceFile(context, photo);

  const result = await importSourceFile(context, { ...photo, name: 'copy.jpg' });

  expect(result).toEqual({ status: 'duplicate', item });
  expect(listEvidenceItems(context.storage.db)).toEqual([item]);
});

test('stores a file again when its earlier copy no longer decrypts', async () => {
  const context = await createImportContext();
  const { fileSystem } = context.services;
  const { item } = await importSourceFile(context, photo);
  fileSystem.readFile(getEncryptedDirectory(fileSystem) + item.encryptedPath)[100] ^= 1;

  expect((await importSourceFile(context, photo)).status).toBe('saved');
});

test('refuses a file that would use the reserved free space', async () => {
  const context = await createImportContext();
  context.services.fileSystem.availableBytes = RESERVED_BYTES + photo.bytes.length;

  await expect(importSourceFile(context, photo)).rejects.toThrow(NotEnoughSpaceError);
});

test.each([
  ['fileSystem', 'openWriter'],
  ['fileSystem', 'rename'],
  ['clock', 'getTimeMs'],
])('leaves no row and no file when %s.%s fails', async (serviceName, methodName) => {
  const context = await createImportContext();
  context.services[serviceName][methodName] = () => {
    throw new Error('EIO');
  };

  await expect(importSourceFile(context, photo)).rejects.toThrow('EIO');

  expect(listEvidenceItems(context.storage.db)).toEqual([]);
  expect(context.services.fileSystem.listFiles()).toEqual([]);
});
