import { useEffect, useRef } from 'react';
import type { ViewInstance } from 'react-native';

import { useServices } from '@/platform/useServices';

/** Returns a ref whose view takes screen reader focus on mount and when `contentKey` changes. */
export function useAccessibilityFocus(contentKey?: string) {
  const { accessibility } = useServices();
  const viewRef = useRef<ViewInstance>(null);
  useEffect(() => {
    if (viewRef.current) accessibility.setFocus(viewRef.current);
  }, [accessibility, contentKey]);
  return viewRef;
}
