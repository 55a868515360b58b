import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';

import { type BackupDestination, useExportBackup } from '@/data/backup/backupHooks';
import type { ExportedBackup } from '@/data/backup/saveBackup';
import { useI18n } from '@/i18n/useI18n';
import { useCancellableTask } from '@/ui/useCancellableTask';

import { BackupOverview } from './BackupOverview';
import { BackupResult } from './BackupResult';
import { ProgressStep } from './ProgressStep';
import { useFallibleAction } from './useFallibleAction';

export function BackupScreen() {
  const { t } = useI18n();
  const exportBackup = useExportBackup();
  const { fraction, runTask, cancelTask } = useCancellableTask();
  const [result, setResult] = useState<{ backup: ExportedBackup; isSaved: boolean } | null>(null);

  const { run: startBackup, failure } = useFallibleAction(
    async (destination: BackupDestination) => {
      const backup = await runTask((options) => exportBackup({ destination, ...options }));
      if (backup) setResult({ backup, isSaved: destination === 'directory' });
    },
  );

  if (result) {
    return (
      <BackupResult
        {...result}
        onSaved={() => setResult({ ...result, isSaved: true })}
        onNotSaved={() => setResult(null)}
      />
    );
  }
  if (fraction === null) return <BackupOverview failure={failure} onStart={startBackup} />;
  return (
    <ProgressStep
      title={t('backup.title')}
      icon={FileLock}
      label={t('backup.overview.progress')}
      fraction={fraction}
      onCancel={cancelTask}
    />
  );
}
