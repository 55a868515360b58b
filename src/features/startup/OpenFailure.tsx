import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderX from 'lucide-react-native/icons/folder-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';

import { useStartup } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import type { StorageFailure } from '@/storage/StorageError';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useConfirm } from '@/ui/useConfirm';

const FAILURE_ICONS = {
  keystore_unavailable: LockKeyhole,
  database_key_missing: KeyRound,
  encryption_unavailable: ShieldAlert,
  open_failed: FolderX,
};

export function OpenFailure({ failure }: { failure: StorageFailure }) {
  const { t } = useI18n();
  const router = useRouter();
  const confirm = useConfirm();
  const showToast = useToast();
  const { restart, deleteAllData } = useStartup();
  const title = t(`startup.failures.${failure}.title`);
  useAnnouncement(title);

  const retry = useAction(async () => {
    if ((await restart()) !== 'ready') showToast(t('startup.retryFailed'), 'error');
  });

  const startOver = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('startup.startOver.confirmTitle'),
      message: t('startup.startOver.confirmMessage'),
      confirmLabel: t('startup.startOver.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAllData();
  });

  // Without SQLCipher, a restored or a new case could not be stored either.
  const canReplaceCase = failure !== 'encryption_unavailable';

  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={retry} />}>
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        tone="warning"
        title={title}
        message={t(`startup.failures.${failure}.message`)}
      >
        <Banner
          tone="primary"
          icon={Landmark}
          title={t('startup.courtDatesNotice.title')}
          message={t('startup.courtDatesNotice.message')}
        />
        {canReplaceCase && (
          <CardList>
            <ListRow
              icon={ArchiveRestore}
              title={t('startup.restore.title')}
              subtitle={t('startup.restore.subtitle')}
              onPress={() => router.navigate('/restore')}
            />
            <ListRow
              icon={Trash}
              tone="danger"
              title={t('startup.startOver.title')}
              subtitle={t('startup.startOver.subtitle')}
              onPress={startOver}
            />
          </CardList>
        )}
      </EmptyState>
    </Screen>
  );
}
