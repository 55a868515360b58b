import * as fc from 'fast-check';

import { saveAnswer } from '@/data/answers/answersRepository';
import { CancelledError } from '@/storage/cancellation';
import { NotEnoughSpaceError, RESERVED_BYTES } from '@/storage/freeSpace';

import {
  addSampleItem,
  addNoteItem,
  addRentEntry,
  createDocumentContext,
  listPlaintextFiles,
} from '../../../../tests/support/createDocumentContext';
import { readSample } from '../../../../tests/support/evidenceFiles';
import { readPdf } from '../../../../tests/support/readPdf';
import { generatePacket } from './generatePacket';
import { MAX_VOLUME_BYTES } from './PacketWriter';

const ALL_OFF = { includeNotes: false, includeDescriptions: false, includeRentRecord: false };
const FRONT_PAGE_COUNT = 2;

let context;

beforeEach(async () => {
  context = await createDocumentContext({
    tenantName: 'María Núñez',
    landlordName: 'Riverbend LLC',
    courtName: '36th District Court',
    caseNumber: '26-01234-LT',
    amountClaimedCents: 250_000,
    notes: 'PRIVATE CASE NOTE',
  });
});

const addSample = (fileName, details = {}) => addSampleItem(context, fileName, details);
const addNote = (details = {}) => addNoteItem(context.storage, details);

async function generateAndRead(items, options = {}) {
  const document = await generatePacket(context, { ...ALL_OFF, ...options, items });
  const bytes = context.services.fileSystem.readFile(document.volumes[0].uri);
  const pdf = await readPdf(bytes);
  return { ...document, ...pdf, bytes, exhibitPages: pdf.pages.slice(FRONT_PAGE_COUNT) };
}

describe('structure', () => {
  test('prints the case details on the cover', async () => {
    const { pages } = await generateAndRead([await addSample('photo-exif-rotated.jpg')]);

    expect(pages[0].text).toContain(
      'Prepared by (tenant) María Núñez Landlord Riverbend LLC Court 36th District Court Case number 26-01234-LT',
    );
  });

  test('says that the packet is from the tenant and is not a filing', async () => {
    const { pages } = await generateAndRead([await addSample('photo-exif-rotated.jpg')]);

    expect(pages[0].text).toContain('The tenant prepared this packet. It is not a court filing.');
  });

  test('prints a line for the name when none is stored', async () => {
    context = await createDocumentContext();

    const { pages } = await generateAndRead([await addSample('photo-exif-rotated.jpg')]);

    expect(pages[0].text).toMatch(/Prepared by \(tenant\) _{30}/);
  });

  test('lists the first page of each exhibit in an index of several pages', async () => {
    const notes = Array.from({ length: 40 }, (_, index) =>
      addNote({ title: `Entry ${index}`, noteText: 'line\n'.repeat((index % 3) * 30) }),
    );
    const items = [
      await addSample('lease-mixed-pages.pdf'),
      await addSample('messages-tall-screenshot.png'),
      ...notes,
    ];

    const { pages } = await generateAndRead(items, { includeNotes: true });

    const indexPages = pages.filter(({ text }) => text.startsWith('Index of exhibits'));
    const indexText = indexPages.map(({ text }) => text).join(' ');
    const listedPageNumbers = Array.from(indexText.matchAll(/No date (\d+)/g), (match) =>
      Number(match[1]),
    );
    const actualPageNumbers = items.map(
      ({ title }, index) =>
        pages.findIndex(({ text }) => text.startsWith(`Exhibit ${index + 1} ${title} `)) + 1,
    );
    expect(indexPages.length).toBeGreaterThan(1);
    expect(listedPageNumbers).toEqual(actualPageNumbers);
  });

  test('numbers every page', async () => {
    const { pages } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    expect(pages.map(({ text }) => /Page \d+ of \d+$/.exec(text)[0])).toEqual(
      [1, 2, 3, 4, 5].map((number) => `Page ${number} of 5`),
    );
  });

  test('makes every page US Letter', async () => {
    const { pages } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    expect(pages.map(({ size }) => size)).toEqual(Array(5).fill([612, 792]));
  });

  test('starts a new volume before one exceeds the size limit', async () => {
    const photo = await addSample('photo-exif-rotated.jpg');
    const bytes = new Uint8Array(MAX_VOLUME_BYTES * 0.4);
    bytes.set(readSample('photo-exif-rotated.jpg').bytes);
    context.services.imageProcessor.renderJpeg = async () => ({ bytes, width: 800, height: 600 });

    const { volumes } = await generatePacket(context, { ...ALL_OFF, items: [photo, photo, photo] });

    const [first, second] = volumes.map(({ uri }) => context.services.fileSystem.readFile(uri));
    expect(volumes).toHaveLength(2);
    expect(first.length).toBeLessThanOrEqual(MAX_VOLUME_BYTES);
    expect((await readPdf(second)).pages[0].text).toContain('Volume 2 of 2 · Exhibit 3');
  });
});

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

describe('samples', () => {
  test('turns a rotated photo upright', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('photo-exif-rotated.jpg')]);

    expect(exhibitPages.map(({ images }) => images)).toEqual([[{ width: 600, height: 800 }]]);
  });

  test('converts a HEIC photo to JPEG', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('photo-heic-named.jpg')]);

    expect(exhibitPages[0].images).toEqual([{ width: 600, height: 800 }]);
  });

  test('runs a tall screenshot across pages at full resolution', async () => {
    const { exhibitPages } = await generateAndRead([
      await addSample('messages-tall-screenshot.png'),
    ]);

    expect(exhibitPages.map(({ images }) => images)).toEqual(
      Array(4).fill([{ width: 720, height: 6000 }]),
    );
  });

  test('includes a PDF page for page', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    expect(exhibitPages.map(({ text }) => /Sample lease page \d/.exec(text)[0])).toEqual(
      [1, 2, 3].map((number) => `Sample lease page ${number}`),
    );
  });

  test('keeps the last line of an imported page above the footer', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('lease-mixed-pages.pdf')]);

    const findItem = (prefix) =>
      exhibitPages[0].textItems.find(({ text }) => text.startsWith(prefix));
    expect(findItem('Last line').y).toBeGreaterThan(findItem('Page 3').y + 12);
  });

  test('shows the value of a filled form field', async () => {
    const { text } = await generateAndRead([await addSample('notice-filled-form.pdf')]);

    expect(text).toContain('Amount due 1,250.00');
  });

  test('includes a PDF that has only an owner password', async () => {
    const { exhibitPages } = await generateAndRead([
      await addSample('statement-owner-password.pdf'),
    ]);

    expect(exhibitPages[0].text).toContain('Last line at the bottom edge');
  });

  test('says to print a PDF with a user password separately', async () => {
    const { exhibitPages, problems } = await generateAndRead([
      await addSample('statement-user-password.pdf', { title: 'Statement' }),
    ]);

    expect(exhibitPages[0].text).toContain('Print this exhibit separately');
    expect(problems).toEqual([{ title: 'Statement', reason: 'password' }]);
  });

  test('names a truncated PDF and numbers the rest without a gap', async () => {
    const items = [
      await addSample('statement-truncated.pdf', { title: 'Statement' }),
      await addSample('photo-exif-rotated.jpg', { title: 'Leak' }),
    ];

    const { exhibitPages, problems } = await generateAndRead(items);

    expect(problems).toEqual([{ title: 'Statement', reason: 'damaged' }]);
    expect(exhibitPages.map(({ text }) => text)).toEqual([
      expect.stringMatching(/^Exhibit 1 Leak/),
    ]);
  });

  test('gives a video a page with a still, its length and the clerk line', async () => {
    const { exhibitPages } = await generateAndRead([await addSample('video-180s.mp4')]);

    expect(exhibitPages[0].images).toHaveLength(1);
    expect(exhibitPages[0].text).toMatch(/Length: 3 minutes\..*Ask the court clerk how to show/);
  });

  test('keeps the page of a video that has no still', async () => {
    const video = await addSample('video-5s.mp4');
    context.services.imageProcessor.renderVideoStill = async () => null;

    expect((await generateAndRead([video])).text).toContain('No still picture could be made.');
  });

  test('names a photo that the device cannot decode', async () => {
    const photo = await addSample('photo-heic-named.jpg', { title: 'Leak' });
    context.services.imageProcessor.renderJpeg = () => Promise.reject(new Error('No decoder'));

    const { problems } = await generatePacket(context, { ...ALL_OFF, items: [photo] });

    expect(problems).toEqual([{ title: 'Leak', reason: 'undecodable' }]);
  });

  test('makes no volume when the only file cannot be decrypted', async () => {
    const photo = await addSample('photo-exif-rotated.jpg', { title: 'Leak' });
    context.storage.files.delete(photo.encryptedPath);

    const document = await generatePacket(context, { ...ALL_OFF, items: [photo] });

    expect(document).toMatchObject({
      volumes: [],
      problems: [{ title: 'Leak', reason: 'unreadable' }],
    });
  });
});

describe('text', () => {
  const generateNote = (details) => generateAndRead([addNote(details)], { includeNotes: true });

  test('prints accented letters, also from decomposed input', async () => {
    const noteText = '¿Señora Nguyễn? Łukasz Dvořák “€5”';

    const { text, missingCharacters } = await generateNote({ noteText: noteText.normalize('NFD') });

    expect(text).toContain(noteText);
    expect(missingCharacters).toEqual([]);
  });

  test('reports the characters that the font lacks, with their item', async () => {
    const document = await generateNote({ title: 'Leak', noteText: 'Agua 水 😡' });

    expect(document).toMatchObject({
      missingCharacters: ['水', '😡'],
      titlesWithMissingCharacters: ['Leak'],
    });
  });

  test('marks a missing character and explains the mark on the cover', async () => {
    const { pages, exhibitPages } = await generateNote({ noteText: 'Agua 水' });

    expect(exhibitPages[0].text).toContain('Agua [?]');
    expect(pages[0].text).toContain('[?] stands for a character that could not be printed.');
  });

  test('reports a character that only the cover lacks', async () => {
    context = await createDocumentContext({ tenantName: '李 Wei' });

    expect((await generateNote({})).missingCharacters).toEqual(['李']);
  });

  test('wraps the longest title and note within the margins', async () => {
    const { pages, exhibitPages } = await generateNote({
      title: 'W'.repeat(100),
      noteText: 'Z'.repeat(5000),
    });

    const rightEdges = pages.flatMap(({ textItems }) => textItems.map(({ x, width }) => x + width));
    expect(Math.max(...rightEdges)).toBeLessThan(573);
    expect(exhibitPages.flatMap(({ text }) => text.match(/Z/g))).toHaveLength(5000);
  });

  test('prints any ASCII note as text, PDF syntax included', async () => {
    const parts = fc.oneof(
      fc.string(),
      fc.constantFrom(') Tj', '\\', '>', 'endstream', '%%EOF', '\n'),
    );
    const removeWhitespace = (text) => text.replace(/\s/g, '');

    await fc.assert(
      fc.asyncProperty(fc.array(parts), async (textParts) => {
        const noteText = textParts.join('');
        expect(removeWhitespace((await generateNote({ noteText })).text)).toContain(
          removeWhitespace(noteText),
        );
      }),
      { seed: 5, numRuns: 8 },
    );
  });
});

describe('rent record', () => {
  test('prints the totals beside the amount claimed', async () => {
    addRentEntry(context.storage, { amountCents: 10 });
    addRentEntry(context.storage, { amountCents: 20 });
    addRentEntry(context.storage, { kind: 'refused', amountCents: 95_000 });

    const { text } = await generateAndRead([], { includeRentRecord: true });

    expect(text).toContain('Landlord claims $0.30 $0.00 $950.00 $2,500.00');
  });

  test('refers to a receipt by its exhibit number', async () => {
    const receipt = await addSample('photo-exif-rotated.jpg');
    addRentEntry(context.storage, { kind: 'paid', method: 'cash', receiptItemId: receipt.id });

    expect((await generateAndRead([receipt], { includeRentRecord: true })).text).toContain(
      '$950.00 Cash Exhibit 1',
    );
  });

  test('does not mention a receipt that is not in the packet', async () => {
    addRentEntry(context.storage, { kind: 'paid', method: 'cash', receiptItemId: addNote().id });

    expect((await generateAndRead([], { includeRentRecord: true })).text).toContain(
      '$950.00 Cash Prepared by',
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
