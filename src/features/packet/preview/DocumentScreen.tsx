import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { TaskProgress } from '@/ui/TaskProgress';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { type DocumentKind, DocumentPreview } from './DocumentPreview';
import { DocumentReview } from './DocumentReview';
import { type GenerateDocument, useGeneratedDocument } from './useGeneratedDocument';

function GenerationFailure({ isOutOfSpace }: { isOutOfSpace: boolean }) {
  const { t } = useI18n();
  const title = t(isOutOfSpace ? 'common.notEnoughSpace' : 'packet.failure.title');
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title={title}
      message={t(isOutOfSpace ? 'packet.failure.spaceMessage' : 'packet.failure.message')}
    />
  );
}

interface DocumentScreenProps {
  kind: DocumentKind;
  title: string;
  generate: GenerateDocument;
  /** Unmounts this screen. */
  onClose: () => void;
}

/** Generates a document, then shows its problems, if any, and then its preview. */
export function DocumentScreen({ kind, title, generate, onClose }: DocumentScreenProps) {
  const { t } = useI18n();
  const { outcome, fraction, retry } = useGeneratedDocument(generate);
  const [isReviewed, setIsReviewed] = useState(false);

  if (!outcome) {
    return (
      <Screen title={title}>
        <TaskProgress label={t(`packet.progress.${kind}`)} fraction={fraction} onCancel={onClose} />
        <Text variant="secondary" color="textSecondary" align="center">
          {t('packet.progress.note')}
        </Text>
      </Screen>
    );
  }
  if (outcome.status === 'failed') {
    return (
      <Screen title={title} footer={<Button label={t('common.tryAgain')} onPress={retry} />}>
        <GenerationFailure isOutOfSpace={outcome.isOutOfSpace} />
      </Screen>
    );
  }

  const { volumes, problems, missingCharacters } = outcome.document;
  const needsReview = !isReviewed && (problems.length > 0 || missingCharacters.length > 0);
  if (volumes.length > 0 && !needsReview)
    return <DocumentPreview kind={kind} title={title} volumes={volumes} />;

  const action =
    volumes.length > 0
      ? { label: t('packet.review.continue'), onPress: () => setIsReviewed(true) }
      : { label: t('common.back'), onPress: onClose };
  return (
    <Screen title={title} isScrollable={false} footer={<Button {...action} />}>
      <DocumentReview document={outcome.document} />
    </Screen>
  );
}
