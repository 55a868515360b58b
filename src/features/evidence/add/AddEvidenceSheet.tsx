import { Redirect } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { ErrorBanner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useDiscardPrompt } from '@/ui/form/useDiscardPrompt';
import { Sheet } from '@/ui/Sheet';
import { TaskProgress } from '@/ui/TaskProgress';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useColors } from '@/ui/useColors';

import { useCategoryParam } from '../useCategoryParam';
import { getResultsTitle, ImportResults } from './ImportResults';
import { PickFailureBanner, SourceList } from './SourceList';
import { useAddEvidence } from './useAddEvidence';

/** Closing the sheet cancels the import, so it asks first. */
function ImportProgress(props: { fileCount: number; fraction: number; onCancel: () => void }) {
  const { t } = useI18n();
  const { fileCount, ...progress } = props;
  const prompt = {
    title: t('evidence.import.stopTitle'),
    message: t('evidence.import.stopMessage'),
    confirmLabel: t('common.stop'),
    cancelLabel: t('evidence.import.stopCancel'),
  };
  useDiscardPrompt(true, { prompt });
  return <TaskProgress label={t('evidence.import.progress', { count: fileCount })} {...progress} />;
}

export function AddEvidenceSheet() {
  const { t } = useI18n();
  const colors = useColors();
  const category = useCategoryParam();
  const { step, fraction, ...actions } = useAddEvidence(category);
  const title = t(`evidence.addTo.${category}`);
  useAnnouncement(step.name === 'savingCapture' ? t('evidence.capture.saving') : undefined);

  switch (step.name) {
    case 'choosing':
      return (
        <Sheet title={title}>
          {step.failure && <PickFailureBanner failure={step.failure} />}
          <SourceList category={category} onChoose={actions.addFrom} />
        </Sheet>
      );
    case 'importing':
      return (
        <Sheet title={title}>
          <ImportProgress
            fileCount={step.fileCount}
            fraction={fraction}
            onCancel={actions.cancelImport}
          />
        </Sheet>
      );
    case 'savingCapture':
      return (
        <Sheet title={t('evidence.capture.saving')}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        </Sheet>
      );
    case 'captureUnsaved':
      return (
        <Sheet title={t('evidence.capture.pendingTitle')}>
          {step.isOutOfSpace ? (
            <PickFailureBanner failure="not_enough_space" />
          ) : (
            <ErrorBanner message={t('common.saveFailed')} />
          )}
          <Text>{t('evidence.capture.pendingMessage')}</Text>
          <Button label={t('common.tryAgain')} onPress={actions.retryCapture} />
          <Button
            label={t('evidence.capture.discard')}
            variant="danger"
            onPress={actions.discardCapture}
          />
        </Sheet>
      );
    case 'finished': {
      const [firstResult] = step.results;
      if (step.results.length === 1 && firstResult?.status === 'saved') {
        return <Redirect href={`/evidence/${firstResult.item.id}/details`} />;
      }
      return (
        <Sheet title={getResultsTitle(t, step.results)}>
          <ImportResults results={step.results} onChooseAgain={actions.chooseAgain} />
        </Sheet>
      );
    }
  }
}
