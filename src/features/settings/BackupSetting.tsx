import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';

import { useBackupStatus } from '@/data/backup/useBackupStatus';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { joinSentences } from '@/ui/joinSentences';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function BackupSetting() {
  const { t, format } = useI18n();
  const router = useRouter();
  const { lastSavedAtMs, hasChangedSinceBackup } = useBackupStatus();
  const status =
    lastSavedAtMs === null
      ? t('backup.overview.neverSaved')
      : joinSentences([
          t('backup.overview.lastSaved', format.timestamp(lastSavedAtMs)),
          t(hasChangedSinceBackup ? 'backup.overview.changed' : 'backup.overview.upToDate'),
        ]);
  return (
    <Section title={t('backup.title')}>
      <CardList>
        <ListRow
          icon={HardDriveDownload}
          title={t('settings.saveBackup')}
          subtitle={status}
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('settings.restore')}
          onPress={() => router.navigate('/restore')}
        />
      </CardList>
      <Text variant="secondary" color="textSecondary">
        {t('settings.uninstallWarning')}
      </Text>
    </Section>
  );
}
