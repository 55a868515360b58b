import * as fc from 'fast-check';

import { addNoteItem, createDocumentContext } from '../../../tests/support/createDocumentContext';
import { deleteEvidenceRow } from '../evidence/evidenceRepository';
import { listLikelyReceipts } from './listLikelyReceipts';

let storage;

beforeEach(async () => {
  ({ storage } = await createDocumentContext());
});

function listTitles(searchText) {
  const receipts = listLikelyReceipts(storage.db, { date: '2026-12-01', searchText, limit: 3 });
  return receipts.map(({ title }) => title);
}

test('ranks rent evidence first, by its distance from the date', () => {
  addNoteItem(storage, { title: 'Leak', category: 'repairs', eventDate: '2026-12-01' });
  addNoteItem(storage, { title: 'October', eventDate: '2026-10-01' });
  addNoteItem(storage, { title: 'Undated', addedAt: Date.parse('2026-12-20') });
  addNoteItem(storage, { title: 'November', eventDate: '2026-11-30' });

  expect(listTitles('')).toEqual(['November', 'Undated', 'October']);
});

test('ignores the case of accented letters', () => {
  addNoteItem(storage, { title: 'DEPÓSITO' });

  expect(listTitles('depó')).toEqual(['DEPÓSITO']);
});

test('finds nothing for a pasted text of any length', () => {
  addNoteItem(storage);

  expect(listTitles('a'.repeat(50_000))).toEqual([]);
});

test('treats pattern characters in the search as text', () => {
  const unit = fc.constantFrom(..."a*?[]^-%_\\'");

  fc.assert(
    fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 2 }), (title, searchText) => {
      const { id } = addNoteItem(storage, { title });
      const titles = listTitles(searchText);
      deleteEvidenceRow(storage.db, id);

      expect(titles).toEqual(title.includes(searchText) ? [title] : []);
    }),
    { seed: 5 },
  );
});
