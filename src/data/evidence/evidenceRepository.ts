import { count, desc, eq, sql } from 'drizzle-orm';

import type { EvidenceCategory } from '@/content/types';
import type { Database } from '@/platform/storageServices';
import { evidenceItems } from '@/storage/schema';

import { getCaseRow } from '../case/caseRepository';

export type EvidenceItem = typeof evidenceItems.$inferSelect;
export type EvidenceKind = EvidenceItem['kind'];
export type NewEvidenceItem = Omit<typeof evidenceItems.$inferInsert, 'caseId'>;

/** The fields that the tenant can edit. */
export type EvidenceDetails = Pick<
  EvidenceItem,
  'category' | 'title' | 'eventDate' | 'description' | 'noteText'
>;

/** Returns every item, oldest event first and undated items last. */
export function listEvidenceItems(db: Database): EvidenceItem[] {
  return db
    .select()
    .from(evidenceItems)
    .orderBy(sql`${evidenceItems.eventDate} NULLS LAST`, evidenceItems.addedAt)
    .all();
}

/** Returns up to `limit` items in index order: undated items, then the newest event first. */
export function listCategoryItems(
  db: Database,
  category: EvidenceCategory,
  limit: number,
): EvidenceItem[] {
  return db
    .select()
    .from(evidenceItems)
    .where(eq(evidenceItems.category, category))
    .orderBy(sql`${evidenceItems.eventDate} DESC NULLS FIRST`, desc(evidenceItems.addedAt))
    .limit(limit)
    .all();
}

export function findEvidenceItem(db: Database, id: string): EvidenceItem | null {
  return db.select().from(evidenceItems).where(eq(evidenceItems.id, id)).all()[0] ?? null;
}

export function listItemsBySha256(db: Database, sha256: string): EvidenceItem[] {
  return db.select().from(evidenceItems).where(eq(evidenceItems.sha256, sha256)).all();
}

export function countItemsByCategory(db: Database): Record<EvidenceCategory, number> {
  const rows = db
    .select({ category: evidenceItems.category, itemCount: count() })
    .from(evidenceItems)
    .groupBy(evidenceItems.category)
    .all();
  const counts = { rent: 0, repairs: 0, notices: 0 };
  for (const { category, itemCount } of rows) counts[category] = itemCount;
  return counts;
}

export function countItemsOfKind(db: Database, kind: EvidenceKind): number {
  const [row] = db
    .select({ itemCount: count() })
    .from(evidenceItems)
    .where(eq(evidenceItems.kind, kind))
    .all();
  return row?.itemCount ?? 0;
}

export function insertEvidenceItem(db: Database, item: NewEvidenceItem): EvidenceItem {
  const [row] = db
    .insert(evidenceItems)
    .values({ ...item, caseId: getCaseRow(db).id })
    .returning()
    .all();
  if (!row) throw new Error(`Inserting evidence item ${item.id} returned no row`);
  return row;
}

export function updateEvidenceItem(
  db: Database,
  id: string,
  changes: Partial<EvidenceDetails & Pick<EvidenceItem, 'thumbnailPath'>>,
): void {
  db.update(evidenceItems).set(changes).where(eq(evidenceItems.id, id)).run();
}

export function deleteEvidenceRow(db: Database, id: string): void {
  db.delete(evidenceItems).where(eq(evidenceItems.id, id)).run();
}
