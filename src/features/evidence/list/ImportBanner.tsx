import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';

import { getResultsTitle } from '../add/resultMessages';
import type { AddStep } from '../add/useAddStep';
import { useCategoryParam } from '../useCategoryParam';

/** Reports an import whose sheet was closed, and reopens the sheet. */
export function ImportBanner({ step }: { step: Exclude<AddStep, { name: 'idle' }> }) {
  const { t } = useI18n();
  const router = useRouter();
  const category = useCategoryParam();
  const onPress = () => router.navigate(`/evidence/add?category=${category}`);

  if (step.name !== 'finished') {
    const title =
      step.name === 'waiting'
        ? t(`evidence.import.waiting.${step.operation}`)
        : t('evidence.import.progress', { count: step.fileCount });
    return (
      <Banner
        tone="primary"
        title={title}
        message={t('evidence.import.keepOpenHint')}
        action={{ label: t('evidence.import.showProgress'), onPress }}
      />
    );
  }
  const title = getResultsTitle(t, step.results);
  if (step.results.every(({ status }) => status === 'saved')) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        isAnnounced
        title={title}
        message={t('evidence.form.alreadySavedHint')}
        action={{ label: t('evidence.addTitle'), onPress }}
      />
    );
  }
  return (
    <Banner
      isAnnounced
      title={title}
      message={t('evidence.import.problemHint')}
      action={{ label: t('evidence.import.showResults'), onPress }}
    />
  );
}
