import { useI18n } from '@/i18n/useI18n';
import { ErrorBanner } from '@/ui/Banner';
import { useOpenSettingsAction } from '@/ui/useOpenSettingsAction';

import type { AddFailure } from './useAddStep';

export function AddFailureBanner({ failure }: { failure: AddFailure }) {
  const { t } = useI18n();
  const openSettingsAction = useOpenSettingsAction();
  if (failure === 'not_enough_space') {
    return <ErrorBanner title={t('common.notEnoughSpace')} message={t('evidence.freeSpaceHint')} />;
  }
  if (failure === 'save_failed') return <ErrorBanner message={t('common.saveFailed')} />;
  const isDenied = failure === 'camera_denied' || failure === 'library_denied';
  return (
    <ErrorBanner
      message={t(`evidence.pickFailures.${failure}`)}
      action={isDenied ? openSettingsAction : undefined}
    />
  );
}
