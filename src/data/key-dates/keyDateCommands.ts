import { getCaseRow } from '../case/caseRepository';
import type { KeyDateContext } from './KeyDateContext';
import {
  deleteKeyDateRow,
  findHearing,
  findKeyDate,
  type KeyDate,
  updateKeyDate,
  upsertKeyDate,
} from './keyDatesRepository';
import { DEFAULT_REMINDER_LEAD_DAYS, isReminderUpcoming } from './reminders';
import { syncReminders } from './syncReminders';

const HEARING_LABEL_PATTERN = /^(hearing|audiencia)( \(hearing\))?$/i;

export type KeyDateInput = Omit<KeyDate, 'id' | 'caseId' | 'notificationId' | 'calendarEventId'> & {
  /** Absent for a new date. */
  id?: string;
  isInCalendar: boolean;
};

/** A device step that failed after the database write, which stands. */
export type KeyDateProblem =
  'reminderFailed' | 'calendarMissing' | 'calendarAddFailed' | 'calendarOutdated';

async function updateReminders(
  context: KeyDateContext,
  { replace, needsPermission = false }: { replace: 'all' | 'changed'; needsPermission?: boolean },
): Promise<KeyDateProblem[]> {
  try {
    if (needsPermission) {
      await context.services.notifications.requestPermission(
        context.i18n.t('dates.notification.channel'),
      );
    }
    await syncReminders(context, { replace });
    return [];
  } catch {
    return ['reminderFailed'];
  }
}

export function refreshReminders(context: KeyDateContext): Promise<KeyDateProblem[]> {
  return updateReminders(context, { replace: 'all' });
}

/** Asks for notification permission, then schedules the reminders. */
export function enableReminders(context: KeyDateContext): Promise<KeyDateProblem[]> {
  return updateReminders(context, { replace: 'all', needsPermission: true });
}

/** After a failure the row keeps `calendarEventId`, so that a later edit can delete the event. */
async function deleteCalendarEvent(
  { db, services }: KeyDateContext,
  keyDate: KeyDate,
): Promise<KeyDateProblem[]> {
  if (keyDate.calendarEventId === null) return [];
  try {
    await services.calendar.deleteEvent(keyDate.calendarEventId);
    updateKeyDate(db, keyDate.id, { calendarEventId: null });
    return [];
  } catch {
    return ['calendarOutdated'];
  }
}

async function createCalendarEvent(
  { db, services, i18n }: KeyDateContext,
  { id, label, date, time }: KeyDate,
): Promise<KeyDateProblem[]> {
  try {
    const calendarEventId = await services.calendar.createEvent({
      title: label,
      notes: i18n.t('dates.calendarNote'),
      date,
      time,
    });
    if (calendarEventId === null) return ['calendarMissing'];
    updateKeyDate(db, id, { calendarEventId });
    return [];
  } catch {
    return ['calendarAddFailed'];
  }
}

/** Stores the date, then replaces its notification and calendar event. */
export async function saveKeyDate(
  context: KeyDateContext,
  { id, isInCalendar, ...fields }: KeyDateInput,
): Promise<KeyDateProblem[]> {
  const { db, services } = context;
  const previous = id === undefined ? null : findKeyDate(db, id);
  const keyDate: KeyDate = {
    ...fields,
    id: id ?? services.cipher.createUuid(),
    // Otherwise Case details would show no hearing, and invite the tenant to enter it twice.
    isHearing: fields.isHearing || (HEARING_LABEL_PATTERN.test(fields.label) && !findHearing(db)),
    caseId: getCaseRow(db).id,
    notificationId: null,
    calendarEventId: previous?.calendarEventId ?? null,
  };
  upsertKeyDate(db, keyDate);

  const problems = await deleteCalendarEvent(context, keyDate);
  if (isInCalendar && problems.length === 0)
    problems.push(...(await createCalendarEvent(context, keyDate)));
  const needsPermission = isReminderUpcoming(
    keyDate.date,
    keyDate.reminderLeadDays,
    services.clock.getTimeMs(),
  );
  return [
    ...problems,
    ...(await updateReminders(context, { replace: 'changed', needsPermission })),
  ];
}

export async function deleteKeyDate(
  context: KeyDateContext,
  id: string,
): Promise<KeyDateProblem[]> {
  const keyDate = findKeyDate(context.db, id);
  if (!keyDate) return [];
  // The event goes first: once the row is gone, nothing holds its id.
  const problems = await deleteCalendarEvent(context, keyDate);
  deleteKeyDateRow(context.db, id);
  return [...problems, ...(await updateReminders(context, { replace: 'changed' }))];
}

/** Creates, changes or, for a null `date`, deletes the hearing that Case details shows. */
export async function saveHearing(
  context: KeyDateContext,
  { date, time }: { date: string | null; time: string | null },
): Promise<KeyDateProblem[]> {
  const hearing = findHearing(context.db);
  if (date === null) return hearing ? deleteKeyDate(context, hearing.id) : [];
  if (hearing?.date === date && hearing.time === time) return [];
  return saveKeyDate(context, {
    id: hearing?.id,
    label: hearing?.label ?? context.i18n.t('dates.hearingLabel'),
    date,
    time,
    source: hearing?.source ?? 'papers',
    confirmedWithClerk: false,
    reminderLeadDays: hearing?.reminderLeadDays ?? DEFAULT_REMINDER_LEAD_DAYS,
    isHearing: true,
    isInCalendar: hearing !== null && hearing.calendarEventId !== null,
  });
}
