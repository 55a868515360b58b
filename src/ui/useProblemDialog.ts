import { useI18n } from '@/i18n/useI18n';

import { useConfirm } from './useConfirm';
import { useOpenSettingsAction } from './useOpenSettingsAction';

/** Returns a function that reports device steps that failed after a successful save, if any. */
export function useProblemDialog() {
  const { t } = useI18n();
  const confirm = useConfirm();
  const openSettingsAction = useOpenSettingsAction();
  return async (messages: string[]) => {
    if (messages.length === 0) return;
    const shouldOpenSettings = await confirm({
      title: t('common.partialSave'),
      message: messages.join('\n\n'),
      confirmLabel: openSettingsAction.label,
      cancelLabel: t('common.close'),
    });
    if (shouldOpenSettings) openSettingsAction.onPress();
  };
}
