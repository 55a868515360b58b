import { DateTime } from 'luxon';

/** By default luxon writes the digits of the phone's locale, which may not be 0 to 9. */
const LATIN_DIGITS = { locale: 'en-US' };

export function formatIsoDate(dateTime: DateTime): string {
  return dateTime.toFormat('yyyy-MM-dd', LATIN_DIGITS);
}

/** Returns the `YYYY-MM-DD` date of `timeMs` in the phone's time zone. */
export function getLocalDate(timeMs: number): string {
  return formatIsoDate(DateTime.fromMillis(timeMs));
}

/** Returns the `HH:mm` time of `timeMs` in the phone's time zone. */
export function getLocalTime(timeMs: number): string {
  return DateTime.fromMillis(timeMs).toFormat('HH:mm', LATIN_DIGITS);
}
