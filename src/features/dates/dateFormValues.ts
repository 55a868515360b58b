import type { TFunction } from 'i18next';
import { object, string } from 'yup';

import { createTextSchema } from '@/data/fieldSchemas';
import type { KeyDateInput } from '@/data/key-dates/keyDateCommands';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';
import { DEFAULT_REMINDER_LEAD_DAYS } from '@/data/key-dates/reminders';

const MAX_LABEL_LENGTH = 80;

export type DateFormValues = Omit<KeyDateInput, 'date'> & { date: string | null };

export const NEW_DATE_VALUES: DateFormValues = {
  label: '',
  date: null,
  time: null,
  source: 'papers',
  reminderLeadDays: DEFAULT_REMINDER_LEAD_DAYS,
  confirmedWithClerk: false,
  isHearing: false,
  isInCalendar: false,
};

export function createDateSchema(t: TFunction) {
  return object({
    label: createTextSchema(t, MAX_LABEL_LENGTH, t('dates.form.labelRequired')),
    date: string().required(t('dates.form.dateRequired')),
  });
}

export function getDateFormValues(keyDate: KeyDate): DateFormValues {
  const { id, label, date, time, source, reminderLeadDays, confirmedWithClerk, isHearing } =
    keyDate;
  const isInCalendar = keyDate.calendarEventId !== null;
  return {
    id,
    label,
    date,
    time,
    source,
    reminderLeadDays,
    confirmedWithClerk,
    isHearing,
    isInCalendar,
  };
}

/** Takes values that passed `createDateSchema`. */
export function getKeyDateInput({ date, ...values }: DateFormValues): KeyDateInput {
  if (date === null) throw new Error('date is null after validation');
  return { ...values, date };
}
