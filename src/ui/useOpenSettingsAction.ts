import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import type { ButtonProps } from './Button';
import { useAction } from './useAction';

/** Returns the button that follows the message about a refused permission. */
export function useOpenSettingsAction(): ButtonProps {
  const { t } = useI18n();
  const { linking } = useServices();
  const onPress = useAction(() => linking.openAppSettings(), t('common.openSettingsFailed'));
  return { label: t('common.openSettings'), onPress };
}
