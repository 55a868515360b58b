import { useRef } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { useToast } from './Toast';

type Action<Arguments extends unknown[]> = (...parameters: Arguments) => Promise<unknown>;

/**
 * Adapts an asynchronous `action` to an event handler that runs it on every call, as a choice or a
 * tick needs. It shows `failureMessage` (by default, the save failure) when the action rejects.
 */
export function useConcurrentAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
  failureMessage?: string,
): (...parameters: Arguments) => void {
  const { t } = useI18n();
  const showToast = useToast();
  return (...parameters) => {
    action(...parameters).catch(() => showToast(failureMessage ?? t('common.saveFailed'), 'error'));
  };
}

/** Like `useConcurrentAction`, but ignores calls while one is pending, so a double tap acts once. */
export function useAction<Arguments extends unknown[]>(
  action: Action<Arguments>,
  failureMessage?: string,
): (...parameters: Arguments) => void {
  const isPendingRef = useRef(false);
  return useConcurrentAction(async (...parameters: Arguments) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action(...parameters);
    } finally {
      isPendingRef.current = false;
    }
  }, failureMessage);
}
