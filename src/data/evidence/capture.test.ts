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

  test('keeps a pending capture when the camera is requested again', async () => {
    const context = await createContextWithCapture();

    await expect(takePhoto(context, 'rent')).rejects.toThrow('pendingCapture');

    expect(findPlaintextUris(context.services, photo)).toHaveLength(1);
  });

  test('saves the photo when the picker fails after the camera wrote it', async () => {
    const context = await createImportContext({ platform });
    const { mediaPicker } = context.services;
    mediaPicker.takePhoto = async () => {
      mediaPicker.writeImagePickerCopy(photo);
      throw new Error('The image picker failed: others');
    };

    expect(await takePhoto(context, 'rent')).toBe('picked');
    expect((await savePendingCapture(context)).status).toBe('saved');
  });

  test('leaves nothing pending when the picker fails without a photo', async () => {
    const context = await createImportContext({ platform });
    context.services.mediaPicker.enqueue(new Error('Activity error'));

    await expect(takePhoto(context, 'rent')).rejects.toThrow('Activity error');

    expect(findDraft(context.storage.db, 'pendingCapture')).toBeNull();
  });

  test('finds the capture among temporary files that are not photos', async () => {
    const context = await createImportContext({ platform });
    const otherFile = { name: 'system.tmp', bytes: Buffer.from('scratch data') };
    context.services.mediaPicker.enqueue([otherFile, photo]);
    await takePhoto(context, 'rent');

    expect((await savePendingCapture(context)).status).toBe('saved');
  });

  test('reports a capture as still pending when its recovery runs out of space', async () => {
    const { services, storage } = await createContextWithCapture();
    services.fileSystem.availableBytes = 100;

    expect(await recoverInterruptedCapture(services, storage)).toBe(false);

    expect(findDraft(storage.db, 'pendingCapture')).toMatchObject({ category: 'notices' });
    expect(findDraft(storage.db, 'captureNotice')).toBeNull();
  });

  test('recovers a capture whose decoding ended the process without decoding it again', async () => {
    const context = await createContextWithCapture();
    const { services, storage } = context;
    const decodingStart = Promise.withResolvers();
    services.imageProcessor.renderJpeg = jest.fn(() => new Promise(() => decodingStart.resolve()));
    void savePendingCapture(context);
    await decodingStart.promise;

    await recoverInterruptedCapture(services, storage);

    expect(listEvidenceItems(storage.db)).toHaveLength(1);
    expect(services.imageProcessor.renderJpeg).toHaveBeenCalledTimes(1);
  });

  test('reports a recovered capture for one launch only', async () => {
    const { services, storage } = await createContextWithCapture();
    await recoverInterruptedCapture(services, storage);

    await recoverInterruptedCapture(services, storage);

    expect(findDraft(storage.db, 'captureNotice')).toBeNull();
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
