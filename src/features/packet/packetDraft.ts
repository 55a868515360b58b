import { eq } from 'drizzle-orm';

import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import type { Database } from '@/platform/storageServices';
import { drafts } from '@/storage/schema';

import type { PacketOptions } from './documentTypes';

const DRAFT_KEY = 'packet';

/** The tenant's choices. They are stored, so that a second printing has the same numbers. */
export interface PacketDraft extends PacketOptions {
  excludedIds: string[];
  /** Empty for the order by event date. */
  orderedIds: string[];
}

const DEFAULT_DRAFT: PacketDraft = {
  includeNotes: false,
  includeDescriptions: false,
  includeRentRecord: false,
  excludedIds: [],
  orderedIds: [],
};

export function getPacketDraft(db: Database): PacketDraft {
  const [row] = db.select().from(drafts).where(eq(drafts.key, DRAFT_KEY)).all();
  return row ? (row.value as PacketDraft) : DEFAULT_DRAFT;
}

export function savePacketDraft(db: Database, value: PacketDraft): void {
  db.insert(drafts)
    .values({ key: DRAFT_KEY, value })
    .onConflictDoUpdate({ target: drafts.key, set: { value } })
    .run();
}

export function listSelectableItems(
  items: EvidenceItem[],
  { includeNotes }: PacketOptions,
): EvidenceItem[] {
  return items.filter(({ kind }) => includeNotes || kind !== 'note');
}

/** Returns the exhibits in order. An item that `orderedIds` lacks follows those that it has. */
export function listSelectedItems(items: EvidenceItem[], draft: PacketDraft): EvidenceItem[] {
  const excludedIds = new Set(draft.excludedIds);
  const indexesById = new Map(draft.orderedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: EvidenceItem) => indexesById.get(id) ?? indexesById.size;
  return listSelectableItems(items, draft)
    .filter(({ id }) => !excludedIds.has(id))
    .sort((a, b) => getIndex(a) - getIndex(b));
}

/** Returns the ids of `items` with `itemId` at `targetIndex`. */
export function moveItem(items: EvidenceItem[], itemId: string, targetIndex: number): string[] {
  const ids = items.map(({ id }) => id).filter((id) => id !== itemId);
  ids.splice(targetIndex, 0, itemId);
  return ids;
}
