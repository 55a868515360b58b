import { useEffect } from 'react';

import { useServices } from '@/platform/useServices';

import { useIsLocked } from './useIsLocked';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { accessibility } = useServices();
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message !== undefined && !isLocked) accessibility.announce(message);
  }, [accessibility, message, isLocked]);
}
