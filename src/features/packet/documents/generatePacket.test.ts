import * as fc from 'fast-check';

import {
  addNoteItem,
  addRentEntry,
  addSampleItem,
  createDocumentContext,
} from '../../../../tests/support/createDocumentContext';
import { readSample } from '../../../../tests/support/evidenceFiles';
import { ALL_OFF, generateAndReadPacket } from '../../../../tests/support/generateAndReadPacket';
import { readPdf } from '../../../../tests/support/readPdf';
import { generatePacket } from './generatePacket';
import { MAX_VOLUME_BYTES } from './PacketWriter';

let context;

beforeEach(async () => {
  context = await createDocumentContext({
    tenantName: 'María Núñez',
    landlordName: 'Riverbend LLC',
    courtName: '36th District Court',
    caseNumber: '26-01234-LT',
    amountClaimedCents: 250_000,
  });
});

const addSample = (fileName, details = {}) => addSampleItem(context, fileName, details);
const addNote = (details = {}) => addNoteItem(context.storage, details);
const generateAndRead = (items, options = {}) => generateAndReadPacket(context, items, options);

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
