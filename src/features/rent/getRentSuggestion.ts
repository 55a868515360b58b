import { DateTime } from 'luxon';

import type { RentEntry } from '@/data/rent/rentRepository';
import { formatIsoDate } from '@/i18n/localDateTime';

/** A suggestion depends on this many of the latest entries due, and as many of the others. */
export const HISTORY_ENTRY_COUNT = 2;

type RepeatingKind = 'due' | 'paid';

export interface RentSuggestion {
  kind: RepeatingKind;
  date: string;
  /** The entry whose amount and method repeat. */
  source: RentEntry;
}

/** The last suggested date that the tenant declined, for each kind. */
export type SkippedDates = Partial<Record<RepeatingKind, string>>;

const parseDate = (date: string) => DateTime.fromISO(date, { zone: 'utc' });

/** A short month cuts the 31st to its last day, so the entry before it gives the usual day. */
function getUsualDay(source: RentEntry, previous: RentEntry | undefined): number {
  const { day, daysInMonth } = parseDate(source.date);
  return previous && day === daysInMonth ? Math.max(day, parseDate(previous.date).day) : day;
}

function suggestRepeat(
  kind: RepeatingKind,
  entries: RentEntry[],
  skippedDate = '',
): RentSuggestion | null {
  // A refused offer ends a run of payments.
  const series = entries.filter((entry) => (entry.kind === 'due') === (kind === 'due'));
  const source = series.at(-1);
  if (source?.kind !== kind) return null;

  const lastDate = skippedDate > source.date ? skippedDate : source.date;
  const monthEnd = parseDate(lastDate).plus({ months: 1 }).endOf('month');
  const day = Math.min(getUsualDay(source, series.at(-2)), monthEnd.day);
  return { kind, date: formatIsoDate(monthEnd.set({ day })), source };
}

/** Returns the earliest monthly repeat up to `today`. Each series in `entries` is oldest first. */
export function getRentSuggestion(
  entries: RentEntry[],
  today: string,
  skippedDates: SkippedDates,
): RentSuggestion | null {
  const due = suggestRepeat('due', entries, skippedDates.due);
  const paid = suggestRepeat('paid', entries, skippedDates.paid);
  const earliest = due && (!paid || due.date <= paid.date) ? due : paid;
  return earliest && earliest.date <= today ? earliest : null;
}
