import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/platform/useServices';
import { useIsLocked } from '@/ui/useIsLocked';

/** A tap that arrives while the app is locked takes effect after the unlock. */
export function useOpenDatesOnReminderTap(): void {
  const router = useRouter();
  const { notifications } = useServices();
  const isLocked = useIsLocked();
  const [tapCount, setTapCount] = useState(0);
  const handledTapCountRef = useRef(0);

  useEffect(
    () => notifications.subscribeToTaps(() => setTapCount((count) => count + 1)),
    [notifications],
  );

  useEffect(() => {
    if (isLocked || handledTapCountRef.current === tapCount) return;
    handledTapCountRef.current = tapCount;
    if (router.canDismiss()) router.dismissTo('/dates');
    else router.navigate('/dates');
  }, [isLocked, router, tapCount]);
}
