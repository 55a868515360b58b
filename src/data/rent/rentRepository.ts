import { eq } from 'drizzle-orm';

import type { Database } from '@/platform/storageServices';
import { rentEntries } from '@/storage/schema';

import { getCaseRow } from '../case/caseRepository';

export type RentEntry = typeof rentEntries.$inferSelect;
export type RentKind = RentEntry['kind'];
export type PaymentMethod = NonNullable<RentEntry['method']>;

/** The fields that the tenant can edit. */
export type RentDetails = Omit<RentEntry, 'id' | 'caseId' | 'addedAt'>;

export const RENT_KINDS = rentEntries.kind.enumValues;
export const PAYMENT_METHODS = rentEntries.method.enumValues;

/** Returns every entry, oldest first. Rent due precedes a payment of the same day. */
export function listRentEntries(db: Database): RentEntry[] {
  return db
    .select()
    .from(rentEntries)
    .orderBy(rentEntries.date, rentEntries.kind, rentEntries.addedAt)
    .all();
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
