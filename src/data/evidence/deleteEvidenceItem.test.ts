import { deleteOrphanedFiles } from '@/data/startup/orphanedFiles';
import { openCaseStorage } from '@/storage/openCaseStorage';

import {
  createImportContext,
  importSourceFile,
  readSample,
} from '../../../tests/support/evidenceFiles';
import { deleteEvidenceItem } from './deleteEvidenceItem';
import { listEvidenceItems } from './evidenceRepository';

const photo = readSample('photo-exif-rotated.jpg');

test('deletes the row, the original and the thumbnail', async () => {
  const context = await createImportContext();
  const { item } = await importSourceFile(context, photo);

  await deleteEvidenceItem(context.storage, item);

  expect(listEvidenceItems(context.storage.db)).toEqual([]);
  expect(context.services.fileSystem.listFiles()).toEqual([]);
});

test('leaves the files of an interrupted deletion to the next launch', async () => {
  const context = await createImportContext();
  const { item } = await importSourceFile(context, photo);
  jest.spyOn(context.storage.files, 'delete').mockImplementation(() => {
    throw new Error('EIO');
  });
  await deleteEvidenceItem(context.storage, item);

  await deleteOrphanedFiles(await openCaseStorage(context.services));

  expect(context.services.fileSystem.listFiles()).toEqual([]);
});
