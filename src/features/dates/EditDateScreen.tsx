import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useKeyDate } from '@/data/key-dates/keyDatesHooks';
import { useI18n } from '@/i18n/useI18n';
import { NotFoundScreen } from '@/ui/NotFoundScreen';

import { DateForm } from './DateForm';
import { getDateFormValues } from './dateFormValues';

export function EditDateScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const keyDate = useKeyDate(id);
  // Read once, so that the form stays in place while it closes after a deletion.
  const [defaultValues] = useState(keyDate && getDateFormValues(keyDate));
  if (!defaultValues) return <NotFoundScreen />;
  return <DateForm title={t('dates.form.editTitle')} defaultValues={defaultValues} />;
}
