import { DateTime } from 'luxon';

/** Returns formatters for `YYYY-MM-DD` dates, `HH:mm` times and integer cents. */
export function createFormatters(locale: string) {
  function createDateTimeFormatter(options: Intl.DateTimeFormatOptions) {
    // UTC has no gaps or offsets, so a value reads the same in every time zone.
    return (isoValue: string) =>
      DateTime.fromISO(isoValue, { zone: 'utc', locale })
        .toLocaleString(options)
        .replace(/[\u00a0\u202f]/g, ' ');
  }

  let currencyFormat: Intl.NumberFormat | undefined;

  return {
    /** Jan 21, 2027 */
    date: createDateTimeFormatter(DateTime.DATE_MED),
    /** Thu, Jan 21, 2027 */
    weekdayDate: createDateTimeFormatter(DateTime.DATE_MED_WITH_WEEKDAY),
    /** Thursday, January 21, 2027 */
    fullDate: createDateTimeFormatter(DateTime.DATE_HUGE),
    /** Thursday, Jan 21 */
    weekdayMonthDay: createDateTimeFormatter({ weekday: 'long', month: 'short', day: 'numeric' }),
    /** Thursday */
    weekday: createDateTimeFormatter({ weekday: 'long' }),
    /** Jan */
    month: createDateTimeFormatter({ month: 'short' }),
    /** January 2027 */
    monthYear: createDateTimeFormatter({ month: 'long', year: 'numeric' }),
    /** 9:00 AM */
    time: createDateTimeFormatter(DateTime.TIME_SIMPLE),
    /** $1,250.00 */
    amount: (cents: number) => {
      currencyFormat ??= new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' });
      return currencyFormat.format(cents / 100);
    },
  };
}
