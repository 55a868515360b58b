import { useLocalSearchParams } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';

import { DateForm } from './DateForm';
import { NEW_DATE_VALUES } from './dateFormValues';

export function NewDateScreen() {
  const { t } = useI18n();
  const source = useLocalSearchParams().source === 'clerk' ? 'clerk' : NEW_DATE_VALUES.source;
  return (
    <DateForm title={t('dates.form.addTitle')} defaultValues={{ ...NEW_DATE_VALUES, source }} />
  );
}
