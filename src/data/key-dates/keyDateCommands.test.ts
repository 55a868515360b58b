import { DateTime, Settings } from 'luxon';

import { getI18n } from '@/i18n/getI18n';
import { openCaseStorage } from '@/storage/openCaseStorage';

import { insertKeyDate } from '../../../dev/sample/insertKeyDate';
import { createServicesWithCase } from '../../../tests/support/renderApp';
import { deleteKeyDate, refreshReminders, saveHearing, saveKeyDate } from './keyDateCommands';
import { findHearing, listKeyDates } from './keyDatesRepository';

const HEARING = {
  id: 'hearing',
  label: 'Hearing',
  date: '2027-01-21',
  time: null,
  source: 'papers',
  confirmedWithClerk: false,
  reminderLeadDays: 1,
  isHearing: true,
  isInCalendar: false,
};

let context;
let notifications;
let calendar;

beforeEach(async () => {
  const services = await createServicesWithCase({}, undefined, { calendarPermission: 'granted' });
  ({ notifications, calendar } = services);
  context = { db: (await openCaseStorage(services)).db, services, i18n: getI18n('en') };
});

afterEach(() => {
  Settings.defaultZone = 'system';
});

function listFireTimes() {
  return notifications.scheduled.map(({ fireAtMs }) =>
    DateTime.fromMillis(fireAtMs).toFormat('yyyy-MM-dd HH:mm'),
  );
}

describe('reminders', () => {
  test('include the time when one was entered', async () => {
    await saveKeyDate(context, { ...HEARING, time: '13:30' });

    expect(notifications.scheduled[0].body).toBe(
      'Hearing on Thursday, January 21, 2027 at 1:30 PM — confirm with the court clerk.',
    );
  });

  test('keep a label that looks like a placeholder as text', async () => {
    await saveKeyDate(context, { ...HEARING, label: '$t(common.delete) <b>' });

    expect(notifications.scheduled[0].body).toMatch(/^\$t\(common\.delete\) <b> on Thursday/);
  });

  test('fire at 9:00 across a daylight saving change', async () => {
    await saveKeyDate(context, { ...HEARING, date: '2027-03-16', reminderLeadDays: 3 });

    expect(listFireTimes()).toEqual(['2027-03-13 09:00']);
  });

  test.each([
    ['08:59', ['2027-01-20 09:00']],
    ['09:00', []],
  ])('saved at %s on the day of the reminder fire at %j', async (time, expectedTimes) => {
    context.services.clock.setTimeMs(new Date(`2027-01-20T${time}`).getTime());
    notifications.permission = 'granted';

    await saveKeyDate(context, HEARING);

    expect(listFireTimes()).toEqual(expectedTimes);
  });

  test('are replaced when the date is edited', async () => {
    await saveKeyDate(context, HEARING);

    await saveKeyDate(context, { ...HEARING, date: '2027-02-02' });

    expect(listFireTimes()).toEqual(['2027-02-01 09:00']);
  });

  test('are cancelled when the date is deleted', async () => {
    await saveKeyDate(context, HEARING);

    await deleteKeyDate(context, HEARING.id);

    expect(notifications.scheduled).toEqual([]);
  });

  test('stay when the clerk confirms the date', async () => {
    await saveKeyDate(context, { ...HEARING, confirmedWithClerk: true });

    expect(listFireTimes()).toEqual(['2027-01-20 09:00']);
  });

  test('need no permission prompt for a date without one', async () => {
    await saveKeyDate(context, { ...HEARING, reminderLeadDays: 0 });

    expect(notifications.promptCount).toBe(0);
  });

  test('follow a time zone change at the next refresh', async () => {
    await saveKeyDate(context, HEARING);
    Settings.defaultZone = 'America/Los_Angeles';

    await refreshReminders(context);

    expect(notifications.scheduled[0].fireAtMs).toBe(Date.parse('2027-01-20T09:00-08:00'));
  });

  test('return at the next refresh after the system dropped them', async () => {
    await saveKeyDate(context, HEARING);
    notifications.scheduled = [];

    await refreshReminders(context);

    expect(listFireTimes()).toEqual(['2027-01-20 09:00']);
  });

  test('are limited to the soonest 60', async () => {
    notifications.permission = 'granted';
    for (let dayCount = 70; dayCount > 0; dayCount -= 1) {
      const date = DateTime.fromISO('2027-02-01').plus({ days: dayCount }).toISODate();
      insertKeyDate(context.db, { label: date, date, reminderLeadDays: 1 });
    }

    await refreshReminders(context);

    expect(listKeyDates(context.db).map(({ notificationId }) => notificationId !== null)).toEqual([
      ...Array(60).fill(true),
      ...Array(10).fill(false),
    ]);
  });

  test('leave neither the old notification nor a claim when scheduling fails', async () => {
    await saveKeyDate(context, HEARING);
    jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('schedule failed'));

    const problems = await saveKeyDate(context, { ...HEARING, date: '2027-02-02' });

    expect(problems).toEqual(['reminderFailed']);
    expect(notifications.scheduled).toEqual([]);
    expect(findHearing(context.db)).toMatchObject({ date: '2027-02-02', notificationId: null });
  });
});

describe('calendar events', () => {
  const CALENDAR_HEARING = { ...HEARING, isInCalendar: true };

  test('are replaced when the date is edited', async () => {
    await saveKeyDate(context, CALENDAR_HEARING);

    await saveKeyDate(context, { ...CALENDAR_HEARING, date: '2027-02-02' });

    expect(calendar.events).toEqual([
      expect.objectContaining({ title: 'Hearing', date: '2027-02-02' }),
    ]);
  });

  test('are deleted with the date', async () => {
    await saveKeyDate(context, CALENDAR_HEARING);

    await deleteKeyDate(context, HEARING.id);

    expect(calendar.events).toEqual([]);
  });

  test('are reported as outdated when access was revoked', async () => {
    await saveKeyDate(context, CALENDAR_HEARING);
    calendar.permission = 'denied';

    const problems = await saveKeyDate(context, { ...CALENDAR_HEARING, date: '2027-02-02' });

    expect(problems).toEqual(['calendarOutdated']);
    expect(findHearing(context.db).date).toBe('2027-02-02');
  });

  test('are reported as impossible without a writable calendar', async () => {
    calendar.hasWritableCalendar = false;

    expect(await saveKeyDate(context, CALENDAR_HEARING)).toEqual(['calendarMissing']);
  });
});

describe('a date added on Dates', () => {
  const ADDED_DATE = { ...HEARING, id: 'added', isHearing: false };

  test.each([
    ['hearing', 'added'],
    ['Audiencia', 'added'],
    ['Hearing test at the clinic', undefined],
  ])('with the label %j makes the hearing id %j', async (label, expectedId) => {
    await saveKeyDate(context, { ...ADDED_DATE, label });

    expect(findHearing(context.db)?.id).toBe(expectedId);
  });

  test('does not become a second hearing', async () => {
    await saveKeyDate(context, HEARING);

    await saveKeyDate(context, ADDED_DATE);

    expect(listKeyDates(context.db).filter(({ isHearing }) => isHearing)).toHaveLength(1);
  });
});

describe('saveHearing', () => {
  test('creates an unconfirmed date from the papers with a 1-day reminder', async () => {
    await saveHearing(context, { date: '2027-01-21', time: '09:00' });

    expect(listKeyDates(context.db)).toEqual([
      expect.objectContaining({
        label: 'Hearing',
        source: 'papers',
        confirmedWithClerk: false,
        reminderLeadDays: 1,
      }),
    ]);
  });

  test('keeps the confirmation of an unchanged hearing', async () => {
    await saveKeyDate(context, { ...HEARING, confirmedWithClerk: true });

    await saveHearing(context, { date: HEARING.date, time: null });

    expect(findHearing(context.db).confirmedWithClerk).toBe(true);
  });

  test('clears the confirmation when the time changes', async () => {
    await saveKeyDate(context, { ...HEARING, confirmedWithClerk: true });

    await saveHearing(context, { date: HEARING.date, time: '10:00' });

    expect(findHearing(context.db).confirmedWithClerk).toBe(false);
  });

  test('deletes the hearing when its date is cleared', async () => {
    await saveKeyDate(context, HEARING);

    await saveHearing(context, { date: null, time: null });

    expect(listKeyDates(context.db)).toEqual([]);
  });
});
