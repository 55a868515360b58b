import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';

import { useMarkBackupSaved } from '@/data/backup/backupHooks';
import type { ExportedBackup } from '@/data/backup/saveBackup';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { FileNameCard } from './FileNameCard';
import { UnreadableItems } from './UnreadableItems';

interface BackupResultProps {
  backup: ExportedBackup;
  /** False after the share sheet, until the tenant confirms that the file arrived. */
  isSaved: boolean;
  onSaved: () => void;
  onNotSaved: () => void;
}

export function BackupResult({ backup, isSaved, onSaved, onNotSaved }: BackupResultProps) {
  const { t } = useI18n();
  const router = useRouter();
  const markBackupSaved = useMarkBackupSaved();
  const outcome = isSaved ? 'saved' : 'shared';
  const title = t(`backup.result.${outcome}Title`);
  useAnnouncement(title);

  const confirmSaved = useAction(async () => {
    await markBackupSaved(backup);
    onSaved();
  });

  const footer = isSaved ? (
    <Button label={t('common.done')} onPress={() => router.back()} />
  ) : (
    <>
      <Button label={t('backup.result.confirmShared')} onPress={confirmSaved} />
      <Button label={t('backup.result.denyShared')} variant="secondary" onPress={onNotSaved} />
    </>
  );

  return (
    <Screen title={t('backup.title')} footer={footer}>
      <EmptyState
        icon={isSaved ? CircleCheck : Share}
        tone={isSaved ? 'success' : 'primary'}
        title={title}
        message={t(`backup.result.${outcome}Message`)}
      >
        <FileNameCard fileName={backup.fileName} />
        {backup.unreadableItems.length > 0 && <UnreadableItems items={backup.unreadableItems} />}
      </EmptyState>
    </Screen>
  );
}
