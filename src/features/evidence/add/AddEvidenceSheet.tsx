import { Redirect } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDraft } from '@/data/evidence/draftHooks';
import { useI18n } from '@/i18n/useI18n';
import { Card } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { TaskProgress } from '@/ui/TaskProgress';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useColors } from '@/ui/useColors';

import { useCategoryParam } from '../useCategoryParam';
import { AddFailureBanner } from './AddFailureBanner';
import { ImportResults } from './ImportResults';
import { PendingCaptureActions } from './PendingCaptureActions';
import { getResultsTitle } from './resultMessages';
import { SourceList } from './SourceList';
import { useAddEvidence } from './useAddEvidence';

function WaitingCard({ label }: { label: string }) {
  useAnnouncement(label);
  return (
    <Card style={styles.waitingCard}>
      <ActivityIndicator aria-hidden size="large" color={useColors().primary} />
      <Text weight="semibold" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function AddEvidenceSheet() {
  const { t } = useI18n();
  const category = useCategoryParam();
  const { step, ...actions } = useAddEvidence(category);
  const hasPendingCapture = useDraft('pendingCapture') !== null;
  const title = t(`evidence.addTo.${category}`);

  switch (step.name) {
    case 'idle':
      return (
        <Sheet title={hasPendingCapture ? t('evidence.capture.pendingTitle') : title}>
          {step.failure && <AddFailureBanner failure={step.failure} />}
          {hasPendingCapture ? (
            <PendingCaptureActions
              onRetry={actions.retryCapture}
              onDiscard={actions.discardCapture}
            />
          ) : (
            <SourceList category={category} onChoose={actions.addFromSource} />
          )}
        </Sheet>
      );
    case 'waiting':
      return (
        <Sheet title={title}>
          <WaitingCard label={t(`evidence.import.waiting.${step.operation}`)} />
        </Sheet>
      );
    case 'importing':
      return (
        <Sheet title={title}>
          <TaskProgress
            label={t('evidence.import.progress', { count: step.fileCount })}
            fraction={step.fraction}
            onCancel={step.cancel}
          />
          <Text variant="secondary" color="textSecondary" align="center">
            {t('evidence.import.keepOpenHint')}
          </Text>
        </Sheet>
      );
    case 'finished': {
      const [firstResult] = step.results;
      if (step.results.length === 1 && firstResult?.status === 'saved') {
        return <Redirect href={`/evidence/${firstResult.item.id}/details`} />;
      }
      return (
        <Sheet title={getResultsTitle(t, step.results)}>
          <ImportResults results={step.results} onChooseAgain={actions.clearResults} />
        </Sheet>
      );
    }
  }
}

const styles = StyleSheet.create({
  waitingCard: { gap: spacing.lg, paddingVertical: spacing.xxl },
});
