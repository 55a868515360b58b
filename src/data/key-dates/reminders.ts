import { DateTime } from 'luxon';

import type { ReminderLeadDays } from './keyDatesRepository';

export const REMINDER_LEAD_DAYS = [0, 1, 3, 7] as const;
export const DEFAULT_REMINDER_LEAD_DAYS = 1;

export const REMINDER_HOUR = 9;

/** Returns 09:00 local time, `leadDays` before `date`. */
export function getReminderTimeMs(date: string, leadDays: ReminderLeadDays): number {
  return DateTime.fromISO(date).minus({ days: leadDays }).set({ hour: REMINDER_HOUR }).toMillis();
}

/** A `leadDays` of 0 means no reminder. */
export function isReminderUpcoming(
  date: string,
  leadDays: ReminderLeadDays,
  nowMs: number,
): boolean {
  return leadDays > 0 && getReminderTimeMs(date, leadDays) > nowMs;
}
