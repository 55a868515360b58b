import { and, count, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/platform/storageServices';
import { evidenceItems } from '@/storage/schema';

import { type EvidenceItem, listEvidenceItems } from '../evidence/evidenceRepository';
import { getPacketDraft, type PacketDraft, updatePacketDraft } from './packetDraft';

const EVENT_DATE_ORDER = [sql`${evidenceItems.eventDate} NULLS LAST`, evidenceItems.addedAt];

/** Notes are selectable only while their switch is on. */
function createSelectableFilter({ includeNotes }: PacketDraft): SQL | undefined {
  return includeNotes ? undefined : ne(evidenceItems.kind, 'note');
}

function createSelectedFilter(draft: PacketDraft): SQL | undefined {
  // One JSON parameter, because a statement has a limit on bound parameters.
  const excludedIds = sql`(SELECT value FROM json_each(${JSON.stringify(draft.excludedIds)}))`;
  return and(createSelectableFilter(draft), sql`${evidenceItems.id} NOT IN ${excludedIds}`);
}

function listItemIds(db: Database, filter: SQL | undefined): string[] {
  return db
    .select({ id: evidenceItems.id })
    .from(evidenceItems)
    .where(filter)
    .orderBy(...EVENT_DATE_ORDER)
    .all()
    .map(({ id }) => id);
}

export function countPacketItems(db: Database) {
  const draft = getPacketDraft(db);
  const countMatches = (filter: SQL = sql`1`) => count(sql`CASE WHEN ${filter} THEN 1 END`);
  const [counts] = db
    .select({
      itemCount: count(),
      noteCount: countMatches(sql`${evidenceItems.kind} = 'note'`),
      descriptionCount: count(evidenceItems.description),
      selectableCount: countMatches(createSelectableFilter(draft)),
      selectedCount: countMatches(createSelectedFilter(draft)),
    })
    .from(evidenceItems)
    .all();
  if (!counts) throw new Error('Counting evidenceItems returned no row');
  return counts;
}

/** Returns up to `limit` items, oldest event first and undated items last. */
export function listSelectableItems(db: Database, limit: number): EvidenceItem[] {
  return db
    .select()
    .from(evidenceItems)
    .where(createSelectableFilter(getPacketDraft(db)))
    .orderBy(...EVENT_DATE_ORDER)
    .limit(limit)
    .all();
}

/** Returns the selection in exhibit order. An item that was added after a move comes last. */
export function listSelectedIds(db: Database): string[] {
  const draft = getPacketDraft(db);
  const selectedIds = new Set(listItemIds(db, createSelectedFilter(draft)));
  return [...new Set([...draft.orderedIds.filter((id) => selectedIds.has(id)), ...selectedIds])];
}

export function listSelectedItems(db: Database): EvidenceItem[] {
  const itemsById = new Map(listEvidenceItems(db).map((item) => [item.id, item]));
  return listSelectedIds(db).flatMap((id) => itemsById.get(id) ?? []);
}

export function setItemsSelected(db: Database, itemIds: string[], isSelected: boolean): void {
  const changedIds = new Set(itemIds);
  const otherIds = getPacketDraft(db).excludedIds.filter((id) => !changedIds.has(id));
  updatePacketDraft(db, { excludedIds: isSelected ? otherIds : [...otherIds, ...itemIds] });
}

/** A note that is hidden by its switch keeps its state. */
export function setAllItemsSelected(db: Database, isSelected: boolean): void {
  setItemsSelected(db, listItemIds(db, createSelectableFilter(getPacketDraft(db))), isSelected);
}

export function moveExhibit(db: Database, itemId: string, targetIndex: number): void {
  const orderedIds = listSelectedIds(db).filter((id) => id !== itemId);
  orderedIds.splice(targetIndex, 0, itemId);
  updatePacketDraft(db, { orderedIds });
}
