import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Calendar from 'lucide-react-native/icons/calendar';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Receipt from 'lucide-react-native/icons/receipt';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { restoreBackup } from '@/data/backup/restoreBackup';
import { findCase } from '@/data/case/caseRepository';
import { useStartup } from '@/data/startup/storageContext';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { Banner } from '@/ui/Banner';
import { Button, LinkButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { InfoRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useCancellableTask } from '@/ui/useCancellableTask';
import { useConfirm } from '@/ui/useConfirm';

import type { UnlockedBackup } from './EnterCodeStep';
import { FailureBanner } from './FailureBanner';
import { ProgressStep } from './ProgressStep';
import { useFallibleAction } from './useFallibleAction';

interface ReviewStepProps {
  backup: UnlockedBackup;
  onChooseFile: () => void;
}

export function ReviewStep({ backup: { source, manifest }, onChooseFile }: ReviewStepProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const services = useServices();
  const router = useRouter();
  const confirm = useConfirm();
  const { storage, restart } = useStartup();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  // A storage that did not open may hold a case.
  const [replacesCase] = useState(() => storage === null || findCase(storage.db) !== null);
  useAnnouncement(t('backup.restore.reviewHeading'));

  function confirmReplacement() {
    return confirm({
      title: t('backup.restore.replaceTitle'),
      message: t('backup.restore.replaceMessage'),
      confirmLabel: t('backup.restore.replace'),
      isDestructive: true,
    });
  }

  const { run: restore, failure } = useFallibleAction(async () => {
    if (replacesCase && !(await confirmReplacement())) return;
    await runTask(async (options) => {
      const result = await restoreBackup(services, storage, source, options);
      if ((await restart()) !== 'ready') return;
      const params = {
        unreadableCount: String(result.unreadableItemCount),
        hasRemainingEvents: String(result.hasRemainingCalendarEvents),
      };
      router.dismissTo({ pathname: '/backup/restored', params }, { withAnchor: true });
    });
  });

  if (fraction !== null) {
    return (
      <ProgressStep
        title={t('backup.restore.title')}
        icon={ArchiveRestore}
        label={t('backup.restore.progress')}
        fraction={fraction}
        onCancel={cancelTask}
      />
    );
  }

  const { evidenceItems, keyDates, rentEntries } = manifest.tables;
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={<Button label={t('backup.restore.start')} onPress={restore} />}
    >
      {failure && <FailureBanner {...failure} defaultMessage={t('backup.restore.failed')} />}
      <EmptyState
        icon={LockKeyholeOpen}
        title={t('backup.restore.reviewHeading')}
        message={t('backup.restore.reviewMessage', i18n.format.timestamp(manifest.createdAt))}
      >
        <CardList>
          <InfoRow
            icon={FolderLock}
            text={t('backup.restore.evidenceCount', { count: evidenceItems.length })}
          />
          <InfoRow
            icon={Calendar}
            text={t('backup.restore.dateCount', { count: keyDates.length })}
          />
          <InfoRow
            icon={Receipt}
            text={t('backup.restore.rentCount', { count: rentEntries.length })}
          />
        </CardList>
        {replacesCase && (
          <Banner icon={TriangleAlert} message={t('backup.restore.replaceWarning')} />
        )}
        <LinkButton label={t('backup.restore.chooseAnotherFile')} onPress={onChooseFile} />
      </EmptyState>
    </Screen>
  );
}
