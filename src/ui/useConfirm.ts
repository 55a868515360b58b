import { useEffect, useRef } from 'react';

import { useI18n } from '@/i18n/useI18n';
import type { ConfirmOptions } from '@/platform/systemServices';
import { useServices } from '@/platform/useServices';

import { useIsLocked } from './useIsLocked';

/**
 * Returns a function that asks through the system dialog. That dialog stays open above the app
 * lock, so its text holds no case content and an answer given while locked counts as a refusal.
 */
export function useConfirm() {
  const { t } = useI18n();
  const { dialogs } = useServices();
  const isLocked = useIsLocked();
  const isLockedRef = useRef(isLocked);
  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  return async (options: Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string }) => {
    const isConfirmed = await dialogs.confirm({ cancelLabel: t('common.cancel'), ...options });
    return isConfirmed && !isLockedRef.current;
  };
}

/** Returns a function that shows the plaintext warning that precedes every share. */
export function useConfirmShare() {
  const { t } = useI18n();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.shareWarning.title'),
      message: t('common.shareWarning.message'),
      confirmLabel: t('common.shareWarning.confirm'),
    });
}
