import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useDeleteEvidenceItem } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { Card } from '@/ui/Card';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { spacing } from '@/ui/tokens';
import { useAction } from '@/ui/useAction';
import { useConfirm } from '@/ui/useConfirm';
import { useIsLocked } from '@/ui/useIsLocked';

import { useItemParam } from '../useItemParam';
import { FileViewer } from './FileViewer';
import { ItemDetails } from './ItemDetails';
import { ViewerToolbar } from './ViewerToolbar';

function NoteViewer({ item, onDelete }: { item: EvidenceItem; onDelete: () => void }) {
  const { t } = useI18n();
  return (
    <Screen
      title={t('evidence.kinds.note')}
      footer={<ViewerToolbar item={item} onDelete={onDelete} />}
    >
      <ItemDetails item={item}>
        <Card style={{ marginVertical: spacing.sm }}>
          <Text>{item.noteText}</Text>
        </Card>
      </ItemDetails>
    </Screen>
  );
}

export function ViewerScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const item = useItemParam();
  const isLocked = useIsLocked();
  const confirm = useConfirm();
  const showToast = useToast();
  const deleteItem = useDeleteEvidenceItem();
  const [hasItemExisted] = useState(item !== null);

  const confirmDeletion = useAction(async (deletedItem: EvidenceItem) => {
    const isConfirmed = await confirm({
      title: t('evidence.deletion.title'),
      message: t(`evidence.deletion.${deletedItem.kind === 'photo' ? 'photoMessage' : 'message'}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteItem(deletedItem);
    showToast(t('evidence.deletion.done'));
    router.back();
  }, t('common.deleteFailed'));

  if (!hasItemExisted) return <NotFoundScreen />;
  // Unmounting a viewer stops playback, cancels decryption and deletes the plaintext.
  if (!item || isLocked) return <Screen title={t('common.tabs.evidence')}>{null}</Screen>;

  const Viewer = item.kind === 'note' ? NoteViewer : FileViewer;
  return <Viewer key={item.id} item={item} onDelete={() => confirmDeletion(item)} />;
}
