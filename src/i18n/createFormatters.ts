import { DateTime } from 'luxon';

import { getLocalDate, getLocalTime } from './localDateTime';

/** Returns formatters for `YYYY-MM-DD` dates, `HH:mm` times and integer cents. */
export function createFormatters(locale: string) {
  function createDateTimeFormatter(options: Intl.DateTimeFormatOptions) {
    // UTC has no gaps or offsets, so a value reads the same in every time zone.
    return (isoValue: string) =>
      DateTime.fromISO(isoValue, { zone: 'utc', locale })
        .toLocaleString(options)
        .replace(/[\u00a0\u202f]/g, ' ');
  }

  /** For a value that stands alone. Spanish has lowercase weekdays and months. */
  function createCapitalizedFormatter(options: Intl.DateTimeFormatOptions) {
    const formatValue = createDateTimeFormatter(options);
    return (isoValue: string) =>
      formatValue(isoValue).replace(/^./, (letter) => letter.toUpperCase());
  }

  const formatDate = createDateTimeFormatter(DateTime.DATE_MED);
  const formatTime = createDateTimeFormatter(DateTime.TIME_SIMPLE);
  let currencyFormat: Intl.NumberFormat | undefined;

  return {
    /** Jan 21, 2027 */
    date: formatDate,
    /** Thu, Jan 21, 2027. Spanish spells out the weekday, since "Mar" for Tuesday reads as March. */
    weekdayDate: createCapitalizedFormatter({
      ...DateTime.DATE_MED,
      weekday: locale.startsWith('es') ? 'long' : 'short',
    }),
    /** Thursday, January 21, 2027 */
    fullDate: createDateTimeFormatter(DateTime.DATE_HUGE),
    /** Thursday, Jan 21 */
    weekdayMonthDay: createCapitalizedFormatter({
      weekday: 'long',
      month: 'short',
      day: 'numeric',
    }),
    /** Thursday */
    weekday: createCapitalizedFormatter({ weekday: 'long' }),
    /** Jan */
    month: createCapitalizedFormatter({ month: 'short' }),
    /** January 2027 */
    monthYear: createCapitalizedFormatter({ month: 'long', year: 'numeric' }),
    /** 9:00 AM */
    time: formatTime,
    /** The parts of an instant, in the phone's time zone. */
    timestamp: (timeMs: number) => ({
      date: formatDate(getLocalDate(timeMs)),
      time: formatTime(getLocalTime(timeMs)),
    }),
    /** $1,250.00 */
    amount: (cents: number) => {
      currencyFormat ??= new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' });
      return currencyFormat.format(cents / 100);
    },
  };
}
