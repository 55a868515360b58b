import { getStateContent } from '@/content/loadContent';
import { STATE_CODES } from '@/content/types';
import { saveAnswer } from '@/data/answers/answersRepository';
import { CancelledError } from '@/storage/cancellation';

import { insertKeyDate } from '../../../../dev/sample/insertKeyDate';
import {
  addNoteItem,
  addRentEntry,
  createDocumentContext,
  listPlaintextFiles,
} from '../../../../tests/support/createDocumentContext';
import { readPdf } from '../../../../tests/support/readPdf';
import { generateSummary } from './generateSummary';

async function generateAndRead(context) {
  const { volumes } = await generateSummary(context);
  return readPdf(context.services.fileSystem.readFile(volumes[0].uri));
}

function answerEveryQuestion({ storage }, state, answer) {
  for (const { id } of getStateContent(state, 'en').questions)
    saveAnswer(storage.db, id, answer, 0);
}

async function createCrowdedCase(state) {
  const longText = 'Wide words '.repeat(9);
  const context = await createDocumentContext({
    state,
    tenantName: longText,
    landlordName: longText,
    courtName: longText,
    caseNumber: '1',
    receivedOn: '2027-01-01',
    amountClaimedCents: 1,
    notes: 'note '.repeat(1000),
  });
  answerEveryQuestion(context, state, 'unsure');
  addRentEntry(context.storage);
  for (let index = 0; index < 100; index++) {
    addNoteItem(context.storage, { title: longText, eventDate: '2026-12-01' });
    insertKeyDate(context.storage.db, { id: `past-${index}`, label: longText, date: '2026-06-01' });
  }
  insertKeyDate(context.storage.db, { id: 'hearing', label: 'Hearing', date: '2027-01-21' });
  return context;
}

test('prints the case details and notes', async () => {
  const context = await createDocumentContext({
    landlordName: 'Riverbend LLC',
    notes: 'Heat is off.',
  });

  expect((await generateAndRead(context)).text).toMatch(/Landlord Riverbend LLC.*Heat is off\./);
});

test('prints each date with its source and confirmation', async () => {
  const context = await createDocumentContext();
  insertKeyDate(context.storage.db, {
    id: 'hearing',
    label: 'Hearing',
    date: '2027-01-21',
    time: '09:00',
  });

  expect((await generateAndRead(context)).text).toContain(
    'Thu, Jan 21, 2027, 9:00 AM Hearing From papers No',
  );
});

test('prints a defense beside the answer that raised it', async () => {
  const context = await createDocumentContext({ state: 'MI' });
  answerEveryQuestion(context, 'MI', 'yes');

  expect((await generateAndRead(context)).text).toMatch(
    /more money than you owe\? Yes May apply: \w+/,
  );
});

test('lists no defense while the questionnaire is unfinished', async () => {
  const context = await createDocumentContext({ state: 'MI' });
  saveAnswer(context.storage.db, 'mi-amount-too-high', 'yes', 0);

  const { text } = await generateAndRead(context);

  expect(text).toContain('The tenant has not finished the questions');
  expect(text).not.toContain('May apply');
});

test('says that an unlisted state has no questions', async () => {
  const context = await createDocumentContext({ state: 'OTHER' });

  expect((await generateAndRead(context)).text).toContain(
    'The app has no questions for the tenant’s state.',
  );
});

test('prints the rent totals', async () => {
  const context = await createDocumentContext();
  addRentEntry(context.storage, { kind: 'paid', amountCents: 12_345 });

  expect((await generateAndRead(context)).text).toContain(
    'Offered but refused $0.00 $123.45 $0.00',
  );
});

test('orders the timeline by event date, with undated items last', async () => {
  const context = await createDocumentContext();
  addNoteItem(context.storage, { title: 'Undated' });
  addNoteItem(context.storage, { title: 'Later', eventDate: '2026-12-02' });
  addNoteItem(context.storage, { title: 'Earlier', eventDate: '2026-12-01' });

  expect((await generateAndRead(context)).text).toMatch(
    /Dec 1, 2026 Earlier.*Dec 2, 2026 Later.*No date Undated/,
  );
});

test.each(STATE_CODES)(
  'fits a crowded %s case on two pages that are marked private',
  async (state) => {
    const { pages } = await generateAndRead(await createCrowdedCase(state));

    expect(pages.map(({ text }) => text.startsWith('PRIVATE'))).toEqual([true, true]);
  },
);

test('keeps the next date and says how many are left out', async () => {
  const { text } = await generateAndRead(await createCrowdedCase('MI'));

  expect(text).toMatch(/Showing \d+ of 101 dates.*Jan 21, 2027 Hearing/s);
});

test('leaves no file after a cancel', async () => {
  const context = await createDocumentContext();
  const controller = new AbortController();

  await expect(
    generateSummary(context, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow(CancelledError);

  expect(listPlaintextFiles(context.services)).toEqual([]);
});
