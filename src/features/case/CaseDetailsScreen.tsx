import { useRouter } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';
import { SaveButton } from '@/ui/form/SaveButton';
import { Screen } from '@/ui/Screen';
import { Heading } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

import { DetailFields } from './DetailFields';
import { PaperFields } from './PaperFields';
import { useCaseForm } from './useCaseForm';

export function CaseDetailsScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const showToast = useToast();
  const { form, saveState } = useCaseForm(() => {
    showToast(t('caseDetails.saved'));
    router.back();
  });
  return (
    <Screen
      title={t('caseDetails.title')}
      footer={<SaveButton label={t('caseDetails.saveChanges')} saveState={saveState} />}
    >
      <Heading variant="title">{t('caseDetails.latestPaperTitle')}</Heading>
      <PaperFields control={form.control} />
      <DetailFields control={form.control} />
    </Screen>
  );
}
