import { createImportContext, readSample } from '../../../tests/support/evidenceFiles';
import { listEvidenceItems } from './evidenceRepository';
import { importPickedFiles } from './importPickedFiles';

const photo = readSample('photo-exif-rotated.jpg');
const video = readSample('video-5s.mp4');

async function pickAndImport(context, sourceFiles, options) {
  context.services.mediaPicker.enqueue(sourceFiles);
  const { files } = await context.services.mediaPicker.choosePhotosOrVideos();
  const results = await importPickedFiles(context, files, 'repairs', options);
  return results.map((result) => result.failure ?? result.status);
}

test('continues after a rejected file and returns a result for each', async () => {
  const sourceFiles = [photo, readSample('video-300s.mp4'), photo, video];

  const outcomes = await pickAndImport(await createImportContext(), sourceFiles);

  expect(outcomes).toEqual(['saved', 'video_too_long', 'duplicate', 'saved']);
});

test('keeps the files that were saved before a cancel', async () => {
  const context = await createImportContext();
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 1 / 3 && controller.abort();
  const sourceFiles = [photo, video, readSample('video-180s.mp4')];

  const outcomes = await pickAndImport(context, sourceFiles, {
    signal: controller.signal,
    onProgress,
  });

  expect([outcomes[0], outcomes[2]]).toEqual(['saved', 'cancelled']);
  expect(listEvidenceItems(context.storage.db)[0].kind).toBe('photo');
});

test('stores nothing that the Android picker may have truncated on a full disk', async () => {
  const context = await createImportContext({ platform: 'android' });
  context.services.fileSystem.availableBytes = 1.5 * photo.bytes.length;

  expect(await pickAndImport(context, [photo])).toEqual(['not_enough_space']);
});
