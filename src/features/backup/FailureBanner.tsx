import { BackupError } from '@/data/backup/BackupError';
import { MEGABYTE } from '@/data/evidence/inspectFile';
import { useI18n } from '@/i18n/useI18n';
import { NotEnoughSpaceError } from '@/storage/freeSpace';
import { ErrorBanner } from '@/ui/Banner';

interface FailureBannerProps {
  error: unknown;
  /** Shown for a device error, which has no more specific message. */
  defaultMessage: string;
}

export function FailureBanner({ error, defaultMessage }: FailureBannerProps) {
  const { t } = useI18n();
  if (error instanceof NotEnoughSpaceError) {
    const megabytes = Math.ceil(error.missingBytes / MEGABYTE);
    return (
      <ErrorBanner
        title={t('common.notEnoughSpace')}
        message={t('backup.freeSpace', { megabytes })}
      />
    );
  }
  if (error instanceof BackupError) {
    return <ErrorBanner message={t(`backup.restore.problems.${error.problem}`)} />;
  }
  return <ErrorBanner message={defaultMessage} />;
}
