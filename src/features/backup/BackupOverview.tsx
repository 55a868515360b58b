import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderDown from 'lucide-react-native/icons/folder-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';

import { type BackupDestination, useBackupState } from '@/data/backup/backupHooks';
import { useBackupStatus } from '@/data/backup/useBackupStatus';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { NumberedList } from '@/ui/NumberedList';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { FailureBanner } from './FailureBanner';

const STEP_NAMES = ['code', 'save', 'copy'] as const;

function StatusCard() {
  const i18n = useI18n();
  const { t } = i18n;
  const { lastSavedAtMs, hasChangedSinceBackup } = useBackupStatus();
  const isUpToDate = lastSavedAtMs !== null && !hasChangedSinceBackup;
  const warningLabel = t(
    lastSavedAtMs === null ? 'backup.overview.neverSaved' : 'backup.overview.changed',
  );
  return (
    <Card accessible>
      {isUpToDate ? (
        <Badge tone="success" icon={CircleCheck} label={t('backup.overview.upToDate')} />
      ) : (
        <Badge tone="warning" icon={CircleAlert} label={warningLabel} />
      )}
      {lastSavedAtMs !== null && (
        <Text weight="semibold">
          {t('backup.overview.lastSaved', i18n.format.timestamp(lastSavedAtMs))}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('backup.overview.steps.copy')}
      </Text>
    </Card>
  );
}

interface BackupOverviewProps {
  failure: { error: unknown } | null;
  onStart: (destination: BackupDestination) => void;
}

export function BackupOverview({ failure, onStart }: BackupOverviewProps) {
  const { t } = useI18n();
  const router = useRouter();
  const isCodeConfirmed = useBackupState()?.isCodeConfirmed === true;
  const showCode = () => router.navigate('/backup/code');

  const footer = isCodeConfirmed ? (
    <Button
      label={t('backup.overview.save')}
      icon={FolderDown}
      onPress={() => onStart('directory')}
    />
  ) : (
    <Button label={t('backup.overview.getCode')} icon={KeyRound} onPress={showCode} />
  );

  return (
    <Screen title={t('backup.title')} footer={footer}>
      {failure && <FailureBanner {...failure} defaultMessage={t('backup.overview.failed')} />}
      <EmptyState
        icon={FileLock}
        title={t('backup.overview.title')}
        message={t('backup.overview.message')}
      >
        {isCodeConfirmed ? (
          <>
            <StatusCard />
            <CardList>
              <ListRow
                icon={Share}
                title={t('backup.overview.share')}
                subtitle={t('backup.overview.shareHint')}
                onPress={() => onStart('share_sheet')}
              />
              <ListRow
                icon={KeyRound}
                title={t('backup.overview.showCode')}
                subtitle={t('backup.overview.showCodeHint')}
                onPress={showCode}
              />
            </CardList>
          </>
        ) : (
          <Card>
            <NumberedList items={STEP_NAMES.map((name) => t(`backup.overview.steps.${name}`))} />
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}
