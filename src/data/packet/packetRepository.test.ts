import { addNoteItem, createDocumentContext } from '../../../tests/support/createDocumentContext';
import { deleteEvidenceRow } from '../evidence/evidenceRepository';
import { updatePacketDraft } from './packetDraft';
import {
  countPacketItems,
  listSelectableItems,
  listSelectedIds,
  moveExhibit,
  setAllItemsSelected,
  setItemsSelected,
} from './packetRepository';

let db;

const addPhoto = (id, eventDate) => addNoteItem({ db }, { id, kind: 'photo', eventDate });

beforeEach(async () => {
  ({ db } = (await createDocumentContext()).storage);
  addPhoto('undated', null);
  addPhoto('december', '2026-12-01');
  addPhoto('november', '2026-11-01');
  addNoteItem({ db }, { id: 'note' });
});

test('orders the exhibits by event date, with undated items last', () => {
  expect(listSelectedIds(db)).toEqual(['november', 'december', 'undated']);
});

test('reads only one page of the selectable items', () => {
  expect(listSelectableItems(db, 2).map(({ id }) => id)).toEqual(['november', 'december']);
});

test('appends an item that was added after a move', () => {
  moveExhibit(db, 'undated', 0);

  addPhoto('october', '2026-10-01');

  expect(listSelectedIds(db)).toEqual(['undated', 'november', 'december', 'october']);
});

test('does not count an excluded item that was deleted', () => {
  setItemsSelected(db, ['december'], false);

  deleteEvidenceRow(db, 'december');

  expect(countPacketItems(db)).toMatchObject({ selectableCount: 2, selectedCount: 2 });
});

test.each([true, false])(
  'keeps a hidden note excluded when all items are set to %s',
  (isSelected) => {
    setItemsSelected(db, ['note'], false);

    setAllItemsSelected(db, isSelected);
    updatePacketDraft(db, { includeNotes: true });

    expect(listSelectedIds(db)).not.toContain('note');
  },
);
