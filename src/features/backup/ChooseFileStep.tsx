import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

import { FailureBanner } from './FailureBanner';

interface ChooseFileStepProps {
  failure: { error: unknown } | null;
  onChooseFile: () => void;
}

export function ChooseFileStep({ failure, onChooseFile }: ChooseFileStepProps) {
  const { t } = useI18n();
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={<Button label={t('backup.restore.chooseFile')} onPress={onChooseFile} />}
    >
      {failure && <FailureBanner {...failure} defaultMessage={t('backup.restore.failed')} />}
      <EmptyState
        icon={ArchiveRestore}
        title={t('backup.restore.heading')}
        message={t('backup.restore.message')}
      >
        <CardList>
          <InfoRow icon={FileLock} text={t('backup.restore.needFile')} />
          <InfoRow icon={KeyRound} text={t('backup.restore.needCode')} />
        </CardList>
      </EmptyState>
    </Screen>
  );
}
