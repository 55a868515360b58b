import { useIsFocused, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDeleteDraft, useDraft } from '@/data/evidence/draftHooks';
import { type CaptureNotice, getFormDraftKey } from '@/data/evidence/draftsRepository';
import { useI18n } from '@/i18n/useI18n';
import { Banner, ErrorBanner } from '@/ui/Banner';
import { kindIcons } from '@/ui/kindIcons';
import { Column } from '@/ui/layout';
import { useAction } from '@/ui/useAction';

import { useAddStep } from '../add/useAddStep';
import { ImportBanner } from './ImportBanner';

function CaptureNoticeBanner({ itemId }: Pick<CaptureNotice, 'itemId'>) {
  const { t } = useI18n();
  const router = useRouter();
  const deleteDraft = useDeleteDraft();
  const dismissNotice = useAction(async () => {
    await deleteDraft('captureNotice');
    if (itemId !== null) router.navigate(`/evidence/${itemId}/details`);
  });

  if (itemId === null) {
    return (
      <ErrorBanner
        title={t('evidence.capture.lostTitle')}
        message={t('evidence.capture.lostMessage')}
        action={{ label: t('evidence.capture.lostAction'), onPress: dismissNotice }}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      isAnnounced
      title={t('evidence.capture.recoveredTitle')}
      message={t('evidence.capture.recoveredMessage')}
      action={{ label: t('evidence.addTitle'), onPress: dismissNotice }}
    />
  );
}

/** Reports the import, photo or note that an interruption left unfinished. */
export function UnsavedWorkBanners({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useI18n();
  const router = useRouter();
  const captureNotice = useDraft('captureNotice');
  const pendingCapture = useDraft('pendingCapture');
  const noteDraft = useDraft(getFormDraftKey(null));
  const { step } = useAddStep();
  // An open sheet shows the import itself.
  const hasImport = useIsFocused() && step.name !== 'idle';
  if (!hasImport && !captureNotice && !pendingCapture && !noteDraft) return null;
  return (
    <Column gap="md" style={style}>
      {hasImport && <ImportBanner step={step} />}
      {captureNotice && <CaptureNoticeBanner itemId={captureNotice.itemId} />}
      {pendingCapture && !hasImport && (
        <Banner
          title={t('evidence.capture.pendingTitle')}
          message={t('evidence.capture.pendingMessage')}
          action={{
            label: t('evidence.capture.pendingAction'),
            onPress: () => router.navigate(`/evidence/add?category=${pendingCapture.category}`),
          }}
        />
      )}
      {noteDraft && (
        <Banner
          icon={kindIcons.note}
          message={t('evidence.unfinishedNote.message')}
          action={{
            label: t('evidence.unfinishedNote.action'),
            onPress: () => router.navigate('/evidence/note'),
          }}
        />
      )}
    </Column>
  );
}
