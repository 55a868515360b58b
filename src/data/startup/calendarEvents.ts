import type { Calendar } from '@/platform/reminderServices';
import type { Database } from '@/platform/storageServices';
import { runCleanups } from '@/storage/runCleanup';
import { keyDates } from '@/storage/schema';

export function listCalendarEventIds(db: Database): string[] {
  const rows = db.select({ eventId: keyDates.calendarEventId }).from(keyDates).all();
  return rows.flatMap(({ eventId }) => eventId ?? []);
}

/** Resolves to false if any event is left, as when calendar access was revoked. */
export function deleteCalendarEvents(calendar: Calendar, eventIds: string[]): Promise<boolean> {
  return runCleanups(eventIds.map((eventId) => () => calendar.deleteEvent(eventId)));
}
