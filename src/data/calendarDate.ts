import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';

import { getLocalDate } from '@/i18n/localDateTime';
import { useServices } from '@/platform/useServices';

const TODAY_REFRESH_INTERVAL_MS = 60_000;

/** For display text such as "In 10 days". No date is derived from it. */
export function countDaysBetween(startDate: string, endDate: string): number {
  const options = { zone: 'utc' };
  return DateTime.fromISO(endDate, options).diff(DateTime.fromISO(startDate, options), 'days').days;
}

/** Returns today's local date, and renders again when it changes. */
export function useToday(): string {
  const { clock, appState } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getTimeMs()));
  useEffect(() => {
    const refreshToday = () => setToday(getLocalDate(clock.getTimeMs()));
    const unsubscribe = appState.subscribe(refreshToday);
    const interval = setInterval(refreshToday, TODAY_REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, appState]);
  return today;
}
