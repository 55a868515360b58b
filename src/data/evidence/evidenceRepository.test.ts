import { sql } from 'drizzle-orm';

import { createImportContext } from '../../../tests/support/evidenceFiles';
import { countItemsByCategory, insertEvidenceItem, listCategoryItems } from './evidenceRepository';

async function getQueryPlan(runQuery) {
  const { db } = (await createImportContext()).storage;
  const prepareQuery = jest.spyOn(db.session, 'prepareQuery');
  runQuery(db);
  const [[query]] = prepareQuery.mock.calls;
  const statement = query.params.reduce(
    (text, value) => text.replace('?', `'${value}'`),
    query.sql,
  );
  return db.all(sql.raw(`EXPLAIN QUERY PLAN ${statement}`)).map(({ detail }) => detail);
}

test('lists undated items first, then the newest event first', async () => {
  const { db } = (await createImportContext()).storage;
  for (const [addedAt, eventDate] of ['2026-12-01', null, '2027-01-02', null].entries()) {
    insertEvidenceItem(db, {
      id: `${addedAt}`,
      kind: 'note',
      category: 'rent',
      title: 'Note',
      eventDate,
      addedAt,
    });
  }

  expect(listCategoryItems(db, 'rent', 10).map(({ id }) => id)).toEqual(['3', '1', '2', '0']);
});

test('reads a page from the index without sorting', async () => {
  expect(await getQueryPlan((db) => listCategoryItems(db, 'rent', 16))).toEqual([
    'SEARCH evidenceItems USING INDEX evidenceItemsByCategory (category=?)',
  ]);
});

test('counts the categories without reading a row', async () => {
  expect(await getQueryPlan(countItemsByCategory)).toEqual([
    'SCAN evidenceItems USING COVERING INDEX evidenceItemsByCategory',
  ]);
});
