import type { I18n } from '@/i18n/getI18n';

import type { KeyDate } from './keyDatesRepository';

/** Returns the full date, with the time when one was entered. */
export function formatKeyDateTime(
  { date, time }: Pick<KeyDate, 'date' | 'time'>,
  { t, format }: I18n,
): string {
  if (time === null) return format.fullDate(date);
  return t('common.dateAtTime', { date: format.fullDate(date), time: format.time(time) });
}
