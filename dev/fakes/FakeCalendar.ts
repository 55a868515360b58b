import type { Calendar, CalendarEvent } from '@/platform/reminderServices';

import { FakePermission } from './FakePermission';

const MISSING_PERMISSION_MESSAGE = 'Calendar permission is required';

export class FakeCalendar extends FakePermission implements Calendar {
  events: (CalendarEvent & { id: string })[] = [];
  hasWritableCalendar = true;

  private createdEventCount = 0;

  createEvent(event: CalendarEvent): Promise<string | null> {
    if (this.permission !== 'granted') return Promise.reject(new Error(MISSING_PERMISSION_MESSAGE));
    if (!this.hasWritableCalendar) return Promise.resolve(null);
    this.createdEventCount += 1;
    const id = `event-${this.createdEventCount}`;
    this.events.push({ ...event, id });
    return Promise.resolve(id);
  }

  deleteEvent(eventId: string): Promise<void> {
    if (this.permission !== 'granted') return Promise.reject(new Error(MISSING_PERMISSION_MESSAGE));
    this.events = this.events.filter(({ id }) => id !== eventId);
    return Promise.resolve();
  }
}
