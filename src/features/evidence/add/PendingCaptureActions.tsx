import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';
import { useConfirm } from '@/ui/useConfirm';

interface PendingCaptureActionsProps {
  onRetry: () => void;
  onDiscard: () => Promise<void>;
}

export function PendingCaptureActions({ onRetry, onDiscard }: PendingCaptureActionsProps) {
  const { t } = useI18n();
  const confirm = useConfirm();
  const confirmDiscard = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('evidence.capture.discardTitle'),
      message: t('evidence.capture.discardMessage'),
      confirmLabel: t('evidence.capture.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }, t('common.deleteFailed'));

  return (
    <>
      <Text>{t('evidence.capture.pendingMessage')}</Text>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      <Button label={t('evidence.capture.discard')} variant="danger" onPress={confirmDiscard} />
    </>
  );
}
