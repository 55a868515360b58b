import { desc, eq, inArray, sum } from 'drizzle-orm';

import type { Database } from '@/platform/storageServices';
import { rentEntries } from '@/storage/schema';

import { getCaseRow } from '../case/caseRepository';

export type RentEntry = typeof rentEntries.$inferSelect;
export type RentKind = RentEntry['kind'];
export type PaymentMethod = NonNullable<RentEntry['method']>;
/** Integer cents. */
export type RentTotals = Record<RentKind, number>;

/** The fields that the tenant can edit. */
export type RentDetails = Omit<RentEntry, 'id' | 'caseId' | 'addedAt'>;

export const RENT_KINDS = rentEntries.kind.enumValues;
export const PAYMENT_METHODS = rentEntries.method.enumValues;

/** Rent due precedes a payment of the same day. */
const ORDER_COLUMNS = [rentEntries.date, rentEntries.kind, rentEntries.addedAt];

/** Returns every entry, oldest first. */
export function listRentEntries(db: Database): RentEntry[] {
  return db
    .select()
    .from(rentEntries)
    .orderBy(...ORDER_COLUMNS)
    .all();
}

/** Returns up to `limit` entries of `kinds`, newest first. */
export function listLatestRentEntries(
  db: Database,
  limit: number,
  kinds: RentKind[] = RENT_KINDS,
): RentEntry[] {
  return db
    .select()
    .from(rentEntries)
    .where(inArray(rentEntries.kind, kinds))
    .orderBy(...ORDER_COLUMNS.map(desc))
    .limit(limit)
    .all();
}

/** There is no balance, because what is owed is a legal conclusion. */
export function getRentTotals(db: Database): RentTotals {
  const rows = db
    .select({ kind: rentEntries.kind, totalCents: sum(rentEntries.amountCents).mapWith(Number) })
    .from(rentEntries)
    .groupBy(rentEntries.kind)
    .all();
  const totals = { due: 0, paid: 0, refused: 0 };
  for (const { kind, totalCents } of rows) totals[kind] = totalCents;
  return totals;
}

export function findRentEntry(db: Database, id: string): RentEntry | null {
  return db.select().from(rentEntries).where(eq(rentEntries.id, id)).all()[0] ?? null;
}

export function insertRentEntry(db: Database, entry: Omit<RentEntry, 'caseId'>): void {
  db.insert(rentEntries)
    .values({ ...entry, caseId: getCaseRow(db).id })
    .run();
}

export function updateRentEntry(db: Database, id: string, details: RentDetails): void {
  db.update(rentEntries).set(details).where(eq(rentEntries.id, id)).run();
}

export function deleteRentEntry(db: Database, id: string): void {
  db.delete(rentEntries).where(eq(rentEntries.id, id)).run();
}
