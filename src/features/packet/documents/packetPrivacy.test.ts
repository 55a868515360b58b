import { saveAnswer } from '@/data/answers/answersRepository';
import { CancelledError } from '@/storage/cancellation';
import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';

import {
  addNoteItem,
  addRentEntry,
  addSampleItem,
  createDocumentContext,
  listPlaintextFiles,
} from '../../../../tests/support/createDocumentContext';
import { readSample } from '../../../../tests/support/evidenceFiles';
import { ALL_OFF, generateAndReadPacket } from '../../../../tests/support/generateAndReadPacket';
import { generatePacket } from './generatePacket';

let context;

beforeEach(async () => {
  context = await createDocumentContext({ notes: 'PRIVATE CASE NOTE' });
});

const addSample = (fileName, details = {}) => addSampleItem(context, fileName, details);
const addNote = (details = {}) => addNoteItem(context.storage, details);
const generateAndRead = (items, options = {}) => generateAndReadPacket(context, items, options);

describe('privacy', () => {
  test('never prints the answers or the case notes', async () => {
    saveAnswer(context.storage.db, 'mi-written-notice', 'no', 0);
    addRentEntry(context.storage);

    const { text } = await generateAndRead([addNote()], {
      includeNotes: true,
      includeDescriptions: true,
      includeRentRecord: true,
    });

    expect(text).not.toMatch(/PRIVATE CASE NOTE|written notice|defense/i);
  });

  describe.each([
    ['includeNotes', 'Note marker'],
    ['includeDescriptions', 'Description marker'],
    ['includeRentRecord', '$123.45'],
  ])('%s', (option, marker) => {
    let items;
    beforeEach(async () => {
      addRentEntry(context.storage, { amountCents: 12_345 });
      items = [
        addNote({ title: 'Note marker' }),
        await addSample('notice-filled-form.pdf', { description: 'Description marker' }),
      ];
    });

    test('leaves its text out while it is off', async () => {
      const options = {
        includeNotes: true,
        includeDescriptions: true,
        includeRentRecord: true,
        [option]: false,
      };

      expect((await generateAndRead(items, options)).text).not.toContain(marker);
    });

    test('prints its text once it is on', async () => {
      expect((await generateAndRead(items, { [option]: true })).text).toContain(marker);
    });
  });

  test('carries no EXIF data from a photo', async () => {
    const { bytes } = await generateAndRead([await addSample('photo-exif-rotated.jpg')]);

    expect(Buffer.from(readSample('photo-exif-rotated.jpg').bytes).includes('Exif')).toBe(true);
    expect(Buffer.from(bytes).includes('Exif')).toBe(false);
  });

  test('has no document information', async () => {
    const { bytes } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
      /\/(Info|Producer|Creator|CreationDate|Metadata)\b/,
    );
  });
});

describe('plaintext', () => {
  let request;
  beforeEach(async () => {
    const items = [
      await addSample('photo-exif-rotated.jpg'),
      await addSample('video-5s.mp4'),
      await addSample('lease-mixed-pages.pdf'),
    ];
    request = { ...ALL_OFF, items };
  });

  test('leaves only the packet after success', async () => {
    const { volumes } = await generatePacket(context, request);

    expect(listPlaintextFiles(context.services)).toEqual([volumes[0].uri]);
  });

  test.each([0.1, 0.4, 0.75])(
    'leaves no file or handle after a cancel at %s',
    async (cancelFraction) => {
      const controller = new AbortController();
      const onProgress = (fraction) => fraction >= cancelFraction && controller.abort();

      await expect(
        generatePacket(context, request, { signal: controller.signal, onProgress }),
      ).rejects.toThrow(CancelledError);

      expect(listPlaintextFiles(context.services)).toEqual([]);
      expect(context.services.fileSystem.openHandleCount).toBe(0);
    },
  );

  test('leaves no file when the disk fills up', async () => {
    context.services.fileSystem.availableBytes = RESERVED_BYTES + 60_000;

    await expect(generatePacket(context, request)).rejects.toThrow(NotEnoughSpaceError);

    expect(listPlaintextFiles(context.services)).toEqual([]);
  });

  test('leaves no prefetched photo after a cancel', async () => {
    const photos = [
      await addSample('photo-exif-rotated.jpg'),
      await addSample('photo-heic-named.jpg'),
      await addSample('messages-tall-screenshot.png'),
    ];
    const controller = new AbortController();
    const onProgress = () => controller.abort();

    await expect(
      generatePacket(
        context,
        { ...ALL_OFF, items: photos },
        { signal: controller.signal, onProgress },
      ),
    ).rejects.toThrow(CancelledError);

    expect(listPlaintextFiles(context.services)).toEqual([]);
  });

  test('lets a pending event cancel work that never waits for the device', async () => {
    const items = Array(2000).fill(addNote({ noteText: 'word '.repeat(1000) }));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const generation = generatePacket(
      context,
      { ...ALL_OFF, includeNotes: true, items },
      { signal: controller.signal },
    );

    await expect(generation).rejects.toThrow(CancelledError);
  });
});
