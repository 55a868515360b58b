import { Redirect } from 'expo-router';

import { useCaseRow } from '@/data/case/caseHooks';
import { useUpdateSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { SaveButton } from '@/ui/form/SaveButton';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';

import { DetailFields } from './DetailFields';
import { PaperFields } from './PaperFields';
import { StartStepHeader } from './StartStepHeader';
import { useCaseForm } from './useCaseForm';

function StartDetailsForm() {
  const { t } = useI18n();
  const updateSettings = useUpdateSettings();
  // The root layout replaces the start flow with Home once `onboardingDone` is set.
  const { form, saveState } = useCaseForm(() => updateSettings({ onboardingDone: true }));
  return (
    <Screen
      header={<StartStepHeader step={3} previousHref="/start/state" />}
      footer={<SaveButton label={t('caseDetails.saveCase')} saveState={saveState} />}
    >
      <Column gap="xs">
        <Heading variant="largeTitle">{t('caseDetails.paperTitle')}</Heading>
        <Text color="textSecondary">{t('caseDetails.paperSubtitle')}</Text>
      </Column>
      <PaperFields control={form.control} />
      <DetailFields control={form.control} />
    </Screen>
  );
}

export function StartDetailsScreen() {
  return useCaseRow()?.state ? <StartDetailsForm /> : <Redirect href="/start/state" />;
}
