import { asc, count, eq, gte, lt } from 'drizzle-orm';

import type { Database } from '@/platform/storageServices';
import { keyDates } from '@/storage/schema';

export type KeyDate = typeof keyDates.$inferSelect;
export type ReminderLeadDays = KeyDate['reminderLeadDays'];

const ASCENDING_ORDER = [asc(keyDates.date), asc(keyDates.time), asc(keyDates.label)];

export function listKeyDates(db: Database): KeyDate[] {
  return db
    .select()
    .from(keyDates)
    .orderBy(...ASCENDING_ORDER)
    .all();
}

export function findKeyDate(db: Database, id: string): KeyDate | null {
  return db.select().from(keyDates).where(eq(keyDates.id, id)).all()[0] ?? null;
}

export function findHearing(db: Database): KeyDate | null {
  return db.select().from(keyDates).where(eq(keyDates.isHearing, true)).all()[0] ?? null;
}

/** A date stays upcoming until its day has ended. */
export function listUpcomingKeyDates(db: Database, today: string, limit: number): KeyDate[] {
  return db
    .select()
    .from(keyDates)
    .where(gte(keyDates.date, today))
    .orderBy(...ASCENDING_ORDER)
    .limit(limit)
    .all();
}

/** Returns the latest `limit` past dates in ascending order, and the number of earlier ones. */
export function listPastKeyDates(db: Database, today: string, limit: number) {
  const isPast = lt(keyDates.date, today);
  const pastCount =
    db.select({ rowCount: count() }).from(keyDates).where(isPast).all()[0]?.rowCount ?? 0;
  const earlierCount = Math.max(0, pastCount - limit);
  const pastDates = db
    .select()
    .from(keyDates)
    .where(isPast)
    .orderBy(...ASCENDING_ORDER)
    .limit(limit)
    .offset(earlierCount)
    .all();
  return { pastDates, earlierCount };
}

export function upsertKeyDate(db: Database, keyDate: KeyDate): void {
  db.insert(keyDates)
    .values(keyDate)
    .onConflictDoUpdate({ target: keyDates.id, set: keyDate })
    .run();
}

export function updateKeyDate(db: Database, id: string, changes: Partial<KeyDate>): void {
  db.update(keyDates).set(changes).where(eq(keyDates.id, id)).run();
}

export function deleteKeyDateRow(db: Database, id: string): void {
  db.delete(keyDates).where(eq(keyDates.id, id)).run();
}
