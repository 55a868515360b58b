import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './nativeCalendar';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  createEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = { title: 'Hearing', notes: 'Room 4', date: '2027-01-21', time: null };
const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false, isVisible: true };

beforeEach(() => {
  jest.resetAllMocks();
  ExpoCalendar.getDefaultCalendarAsync.mockResolvedValue({ id: 'default' });
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([
    READ_ONLY_CALENDAR,
    { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: true },
    { id: 'shared', allowsModifications: true, isVisible: true },
    { id: 'primary', allowsModifications: true, isVisible: true, isPrimary: true },
  ]);
});

test('reports a refused permission as denied', async () => {
  ExpoCalendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeCalendar.requestPermission()).toBe('denied');
});

test('writes to the default calendar on iOS and the visible primary one on Android', async () => {
  await nativeCalendar.createEvent(EVENT);

  const [calendarId] = ExpoCalendar.createEventAsync.mock.lastCall;
  expect(calendarId).toBe(Platform.select({ ios: 'default', android: 'primary' }));
});

test('resolves to null without a writable calendar', async () => {
  ExpoCalendar.getCalendarsAsync.mockResolvedValue([READ_ONLY_CALENDAR]);

  expect(await nativeCalendar.createEvent(EVENT)).toBeNull();
});

test('creates a one-hour event at the local time', async () => {
  await nativeCalendar.createEvent({ ...EVENT, time: '09:30' });

  expect(ExpoCalendar.createEventAsync.mock.lastCall[1]).toEqual({
    title: 'Hearing',
    notes: 'Room 4',
    startDate: new Date(2027, 0, 21, 9, 30),
    endDate: new Date(2027, 0, 21, 10, 30),
  });
});

test('spans the local day on iOS and the UTC day on Android for an all-day event', async () => {
  await nativeCalendar.createEvent(EVENT);

  expect(ExpoCalendar.createEventAsync.mock.lastCall[1]).toMatchObject(
    Platform.select({
      ios: {
        allDay: true,
        startDate: new Date(2027, 0, 21),
        endDate: new Date(2027, 0, 21, 23, 59, 59, 999),
      },
      android: {
        allDay: true,
        timeZone: 'UTC',
        startDate: new Date('2027-01-21T00:00Z'),
        endDate: new Date('2027-01-22T00:00Z'),
      },
    }),
  );
});

test('deleting a missing event succeeds', async () => {
  ExpoCalendar.deleteEventAsync.mockRejectedValue(new Error('Event could not be deleted'));
  ExpoCalendar.getEventAsync.mockRejectedValue(
    Object.assign(new Error('Not found'), { code: 'E_EVENT_NOT_FOUND' }),
  );

  await expect(nativeCalendar.deleteEvent('1')).resolves.toBeUndefined();
});

test('deleting rejects when the event remains', async () => {
  ExpoCalendar.deleteEventAsync.mockRejectedValue(new Error('Event could not be deleted'));
  ExpoCalendar.getEventAsync.mockResolvedValue({ id: '1' });

  await expect(nativeCalendar.deleteEvent('1')).rejects.toThrow('could not be deleted');
});

test('deleting rejects without permission', async () => {
  ExpoCalendar.deleteEventAsync.mockRejectedValue(new Error('Missing permission'));
  ExpoCalendar.getEventAsync.mockRejectedValue(new Error('Missing permission'));

  await expect(nativeCalendar.deleteEvent('1')).rejects.toThrow('Missing permission');
});
