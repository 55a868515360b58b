import { Settings } from 'luxon';

import { getLocalDate, getLocalTime } from './localDateTime';

const EVENING_MS = new Date('2027-01-11T23:30').getTime();

afterEach(() => {
  Settings.defaultLocale = null;
});

test.each(['en-US', 'ar-EG', 'bn-BD', 'fa-IR', 'th-TH'])(
  'writes ISO values on a phone set to %s',
  (locale) => {
    Settings.defaultLocale = locale;

    expect([getLocalDate(EVENING_MS), getLocalTime(EVENING_MS)]).toEqual(['2027-01-11', '23:30']);
  },
);
