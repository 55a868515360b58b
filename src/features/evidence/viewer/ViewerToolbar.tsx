import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { createDecryptedCopy } from '@/data/evidence/decryptedCopy';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useStorage } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { CancelledError } from '@/storage/cancellation';
import { NotEnoughSpaceError } from '@/storage/freeSpace';
import { shareTemporaryFile } from '@/storage/temporaryFiles';
import type { ButtonProps } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { TaskProgress } from '@/ui/TaskProgress';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { Touchable } from '@/ui/Touchable';
import { useAction } from '@/ui/useAction';
import { useCancellableTask } from '@/ui/useCancellableTask';
import { useConfirmShare } from '@/ui/useConfirm';

import { isLargeFile } from './isLargeFile';

type ToolbarButtonProps = Required<Omit<ButtonProps, 'accessibilityLabel'>> & {
  color?: 'primary' | 'danger';
};

function ToolbarButton({ label, icon, onPress, color = 'primary' }: ToolbarButtonProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} size={24} />
      <Text variant="tabLabel" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

function useShareItem(item: EvidenceItem) {
  const { t } = useI18n();
  const services = useServices();
  const { files } = useStorage();
  const confirmShare = useConfirmShare();
  const showToast = useToast();
  const { fraction, runTask, cancelTask } = useCancellableTask();

  const shareItem = useAction(async () => {
    if (!(await confirmShare())) return;
    try {
      // The shared copy outlives the viewer's copy on Android, so it is a file of its own.
      const copy = await runTask((options) => createDecryptedCopy(services, files, item, options));
      await shareTemporaryFile(services, copy.uri, copy.mimeType);
    } catch (error) {
      if (error instanceof NotEnoughSpaceError) showToast(t('common.notEnoughSpace'), 'error');
      else if (!(error instanceof CancelledError)) throw error;
    }
  }, t('evidence.viewer.shareFailed'));

  return { shareItem, fraction, cancelTask };
}

export function ViewerToolbar({ item, onDelete }: { item: EvidenceItem; onDelete: () => void }) {
  const { t } = useI18n();
  const router = useRouter();
  const { shareItem, fraction, cancelTask } = useShareItem(item);

  if (fraction !== null && isLargeFile(item)) {
    return (
      <TaskProgress
        label={t('evidence.viewer.preparingShare')}
        fraction={fraction}
        onCancel={cancelTask}
      />
    );
  }
  return (
    <Row>
      <ToolbarButton label={t('evidence.viewer.share')} icon={Share} onPress={shareItem} />
      <ToolbarButton
        label={t('evidence.viewer.edit')}
        icon={Pencil}
        onPress={() => router.navigate(`/evidence/${item.id}/edit`)}
      />
      <ToolbarButton label={t('common.delete')} icon={Trash} color="danger" onPress={onDelete} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
