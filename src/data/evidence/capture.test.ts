import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';

import {
  createImportContext,
  findPlaintextUris,
  readSample,
} from '../../../tests/support/evidenceFiles';
import { recoverInterruptedCapture, savePendingCapture, takePhoto } from './capture';
import { findDraft } from './draftsRepository';
import { listEvidenceItems } from './evidenceRepository';

const photo = readSample('photo-exif-rotated.jpg');

describe.each(['ios', 'android'])('on %s', (platform) => {
  async function createContextWithCapture(capturedFile = photo) {
    const context = await createImportContext({ platform });
    context.services.mediaPicker.enqueue([capturedFile]);
    await takePhoto(context, 'notices');
    return context;
  }

  test('does not open the camera when space is low', async () => {
    const context = await createImportContext({ platform });
    context.services.fileSystem.availableBytes = RESERVED_BYTES;

    await expect(takePhoto(context, 'rent')).rejects.toThrow(NotEnoughSpaceError);

    expect(context.services.mediaPicker.openedPickers).toEqual([]);
  });

  test('saves a capture into the reserved free space', async () => {
    const context = await createContextWithCapture();
    context.services.fileSystem.availableBytes = RESERVED_BYTES / 2;

    expect((await savePendingCapture(context)).status).toBe('saved');
  });

  test('keeps the capture when saving fails', async () => {
    const context = await createContextWithCapture();
    context.services.fileSystem.availableBytes = 100;

    await expect(savePendingCapture(context)).rejects.toThrow(NotEnoughSpaceError);

    expect(findPlaintextUris(context.services, photo)).toHaveLength(1);
  });

  test('recovers the capture into its category', async () => {
    const { services, storage } = await createContextWithCapture();

    await recoverInterruptedCapture(services, storage);

    const [item] = listEvidenceItems(storage.db);
    expect(Buffer.compare(await storage.files.readBytes(item.encryptedPath), photo.bytes)).toBe(0);
    expect(findDraft(storage.db, 'captureNotice')).toEqual({
      category: 'notices',
      itemId: item.id,
    });
  });

  test('records that the photo was not saved when the camera wrote nothing', async () => {
    const { services, storage } = await createContextWithCapture({
      name: null,
      bytes: new Uint8Array(),
    });

    await recoverInterruptedCapture(services, storage);

    expect(findDraft(storage.db, 'captureNotice')).toEqual({ category: 'notices', itemId: null });
  });

  test("does not mistake an earlier pick's copy for the capture", async () => {
    const context = await createImportContext({ platform });
    context.services.mediaPicker.writeImagePickerCopy(readSample('photo-heic-named.jpg'));
    context.services.mediaPicker.enqueue([photo]);
    await takePhoto(context, 'rent');

    expect((await savePendingCapture(context)).item.mimeType).toBe('image/jpeg');
  });

  test('reports nothing after a cancelled camera', async () => {
    const context = await createImportContext({ platform });
    await takePhoto(context, 'rent');

    await recoverInterruptedCapture(context.services, context.storage);

    expect(findDraft(context.storage.db, 'captureNotice')).toBeNull();
  });
});
