import { useRef } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { useToast } from './Toast';

/**
 * Adapts an asynchronous `action` to an event handler. It ignores calls while one is pending and
 * shows `failureMessage` (by default, the save failure) when the action rejects.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
  failureMessage?: string,
): (...parameters: Arguments) => void {
  const { t } = useI18n();
  const showToast = useToast();
  const isPendingRef = useRef(false);

  return (...parameters) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    action(...parameters)
      .catch(() => showToast(failureMessage ?? t('common.saveFailed'), 'error'))
      .finally(() => {
        isPendingRef.current = false;
      });
  };
}
