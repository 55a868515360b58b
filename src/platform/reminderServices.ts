/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  fireAtMs: number;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  /** Resolves to `granted` or `denied`. `channelName` labels the Android channel. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: ScheduledNotification, channelName: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  deleteAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm` in the phone's time zone, or null for an all-day event. */
  time: string | null;
}

export interface Calendar {
  /** Resolves to `granted` or `denied`. */
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the event id, or to null when the phone has no writable calendar. */
  createEvent(event: CalendarEvent): Promise<string | null>;
  /** Succeeds when the event is already missing. Rejects without permission. */
  deleteEvent(eventId: string): Promise<void>;
}
