import { createContext, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useSettings } from '@/data/settings/settingsHooks';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { useAction, useConcurrentAction } from '@/ui/useAction';
import { useAndroidBackButton } from '@/ui/useAndroidBackButton';
import { IsLockedContext } from '@/ui/useIsLocked';

import { type ClockReading, readClock, shouldLock } from './shouldLock';

interface Lock {
  /** True in the background, so that the first frame after a return shows no content. */
  isInBackground: boolean;
  /** False until the first unlock after launch. */
  hasUnlocked: boolean;
  unlock: () => void;
}

export const LockContext = createContext<Lock | null>(null);

export function LockProvider({ children }: { children: ReactNode }) {
  const { t } = useI18n();
  const { appState, authenticator, clock, screenCapture } = useServices();
  const { appLock } = useSettings();
  const [isLocked, setIsLocked] = useState(appLock);
  const [hasUnlocked, setHasUnlocked] = useState(!appLock);
  const [isInBackground, setIsInBackground] = useState(false);

  const unlock = useAction(async () => {
    // With the passcode removed, nothing can authenticate the tenant, who must not lose access.
    if ((await authenticator.authenticate(t('lock.prompt'))) === 'failure') return;
    setIsLocked(false);
    setHasUnlocked(true);
  }, t('lock.unlockFailed'));

  const promptForUnlock = useEffectEvent(unlock);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    promptForUnlock();
  }, [isLocked]);

  // Otherwise the button closes the screens beneath the cover.
  useAndroidBackButton(isLocked, () => BackHandler.exitApp());

  const setProtected = useEffectEvent(
    useConcurrentAction(
      (isProtected: boolean) => screenCapture.setProtected(isProtected),
      t('lock.protectionFailed'),
    ),
  );
  useEffect(() => setProtected(appLock), [appLock]);

  useEffect(() => {
    if (!appLock) return;
    let backgroundStart: ClockReading | null = null;
    // `inactive` is ignored: iOS reports it for its own authentication prompt.
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'background') {
        backgroundStart ??= readClock(clock);
        setIsInBackground(true);
      } else if (status === 'active' && backgroundStart) {
        if (shouldLock(backgroundStart, readClock(clock))) setIsLocked(true);
        backgroundStart = null;
        setIsInBackground(false);
      }
    });
    return () => {
      unsubscribe();
      setIsInBackground(false);
    };
  }, [appLock, appState, clock]);

  return (
    <IsLockedContext value={isLocked}>
      <LockContext value={{ isInBackground, hasUnlocked, unlock }}>{children}</LockContext>
    </IsLockedContext>
  );
}
