import { DateTime } from 'luxon';

import { getLocalDate } from '@/data/calendarDate';
import type { I18n } from '@/i18n/getI18n';

/** Returns the local date and time of `timeMs`, as the values of a message. */
export function formatTimestamp({ format }: I18n, timeMs: number): { date: string; time: string } {
  return {
    date: format.date(getLocalDate(timeMs)),
    time: format.time(DateTime.fromMillis(timeMs).toFormat('HH:mm')),
  };
}
