// The current API creates an event under one iOS identifier and looks it up under another.
import * as ExpoCalendar from 'expo-calendar/legacy';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import type { Calendar, CalendarEvent } from '../reminderServices';
import { hasErrorCode } from './hasErrorCode';

const EVENT_DURATION = { hours: 1 };

async function findWritableCalendar(): Promise<ExpoCalendar.Calendar | undefined> {
  // Without the entity type, iOS also demands access to Reminders.
  const calendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  if (writableCalendars.length === 0) return undefined;
  if (Platform.OS === 'ios') return ExpoCalendar.getDefaultCalendarAsync();
  const visibleCalendars = writableCalendars.filter((calendar) => calendar.isVisible);
  return (
    visibleCalendars.find((calendar) => calendar.isPrimary) ??
    visibleCalendars[0] ??
    writableCalendars[0]
  );
}

function getEventTimes({ date, time }: CalendarEvent) {
  if (time !== null) {
    const start = DateTime.fromISO(`${date}T${time}`);
    return { startDate: start.toJSDate(), endDate: start.plus(EVENT_DURATION).toJSDate() };
  }
  if (Platform.OS === 'android') {
    // Android requires an all-day event to run between UTC midnights.
    const start = DateTime.fromISO(date, { zone: 'utc' });
    const endDate = start.plus({ days: 1 }).toJSDate();
    return {
      allDay: true,
      startDate: start.toJSDate(),
      endDate,
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  // iOS covers each local day that the range touches.
  const start = DateTime.fromISO(date);
  return { allDay: true, startDate: start.toJSDate(), endDate: start.endOf('day').toJSDate() };
}

async function isEventMissing(eventId: string): Promise<boolean> {
  try {
    await ExpoCalendar.getEventAsync(eventId);
    return false;
  } catch (error) {
    return hasErrorCode(error, 'E_EVENT_NOT_FOUND');
  }
}

export const nativeCalendar: Calendar = {
  async requestPermission() {
    const { granted } = await ExpoCalendar.requestCalendarPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async createEvent(event) {
    const calendar = await findWritableCalendar();
    if (!calendar) return null;
    const { title, notes } = event;
    return ExpoCalendar.createEventAsync(calendar.id, { title, notes, ...getEventTimes(event) });
  },

  async deleteEvent(eventId) {
    try {
      await ExpoCalendar.deleteEventAsync(eventId);
    } catch (error) {
      // Android gives a missing event and a failed deletion the same error.
      if (!(await isEventMissing(eventId))) throw error;
    }
  },
};
