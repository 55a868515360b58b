import { getCaseRow } from '@/data/case/caseRepository';
import { type KeyDate, upsertKeyDate } from '@/data/key-dates/keyDatesRepository';
import type { Database } from '@/platform/storageServices';

/** Stores a date without scheduling anything. Its id defaults to its label. */
export function insertKeyDate(
  db: Database,
  fields: Pick<KeyDate, 'label' | 'date'> & Partial<KeyDate>,
): void {
  upsertKeyDate(db, {
    id: fields.label,
    caseId: getCaseRow(db).id,
    time: null,
    source: 'papers',
    confirmedWithClerk: false,
    reminderLeadDays: 0,
    isHearing: false,
    notificationId: null,
    calendarEventId: null,
    ...fields,
  });
}
