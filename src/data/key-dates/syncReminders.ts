import { and, gt, isNotNull, notInArray, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';

import { getLocalDate } from '@/i18n/localDateTime';
import type { Database } from '@/platform/storageServices';
import { keyDates } from '@/storage/schema';

import { formatKeyDateTime } from './formatKeyDateTime';
import type { KeyDateContext } from './KeyDateContext';
import { findKeyDate, updateKeyDate } from './keyDatesRepository';
import { getReminderTimeMs, REMINDER_HOUR } from './reminders';

// A notification has the id of its date.

/** iOS keeps 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAX_SCHEDULED_COUNT = 60;

/** Returns the dates whose reminders are still to come, soonest reminder first. */
export function listUpcomingReminders(db: Database, nowMs: number, limit: number) {
  const reminderDate = sql`date(${keyDates.date}, -${keyDates.reminderLeadDays} || ' days')`;
  const today = getLocalDate(nowMs);
  const isUpcoming =
    DateTime.fromMillis(nowMs).hour < REMINDER_HOUR
      ? sql`${reminderDate} >= ${today}`
      : sql`${reminderDate} > ${today}`;
  return db
    .select({ id: keyDates.id, notificationId: keyDates.notificationId })
    .from(keyDates)
    .where(and(gt(keyDates.reminderLeadDays, 0), isUpcoming))
    .orderBy(reminderDate, keyDates.id)
    .limit(limit)
    .all();
}

/** The row claims the notification only after the system has accepted it. */
async function scheduleReminder({ db, services, i18n }: KeyDateContext, id: string): Promise<void> {
  const { t } = i18n;
  const keyDate = findKeyDate(db, id);
  if (!keyDate) return;
  const notification = {
    id,
    title: t('dates.notification.title'),
    body: t('dates.notification.body', {
      label: keyDate.label,
      date: formatKeyDateTime(keyDate, i18n),
    }),
    fireAtMs: getReminderTimeMs(keyDate.date, keyDate.reminderLeadDays),
  };
  try {
    await services.notifications.schedule(notification, t('dates.notification.channel'));
  } catch (error) {
    updateKeyDate(db, id, { notificationId: null });
    throw error;
  }
  if (keyDate.notificationId === null) updateKeyDate(db, id, { notificationId: id });
}

/**
 * Makes the scheduled notifications match the database. `replace: 'all'` also schedules those
 * that the system lists, because a fire time does not follow a time zone change and the text does
 * not follow the language. One failed request does not stop the others.
 */
export async function syncReminders(
  context: KeyDateContext,
  { replace }: { replace: 'all' | 'changed' },
): Promise<void> {
  const { db } = context;
  const { notifications, clock } = context.services;
  const isGranted = (await notifications.getPermission()) === 'granted';
  const listedIds = (await notifications.listScheduled()).map(({ id }) => id);
  const reminders = isGranted
    ? listUpcomingReminders(db, clock.getTimeMs(), MAX_SCHEDULED_COUNT)
    : [];

  // An edited date has no `notificationId`, so its old notification counts as outdated.
  const currentIds = new Set(
    reminders
      .flatMap(({ notificationId }) => notificationId ?? [])
      .filter((id) => listedIds.includes(id)),
  );
  db.update(keyDates)
    .set({ notificationId: null })
    .where(and(isNotNull(keyDates.notificationId), notInArray(keyDates.id, [...currentIds])))
    .run();

  const errors: unknown[] = [];
  const recordError = (error: unknown) => errors.push(error);
  for (const id of listedIds) {
    if (!currentIds.has(id)) await notifications.cancel(id).catch(recordError);
  }
  for (const { id } of reminders) {
    if (replace === 'all' || !currentIds.has(id))
      await scheduleReminder(context, id).catch(recordError);
  }
  if (errors.length > 0)
    throw new Error(`${errors.length} notification requests failed`, { cause: errors[0] });
}
