import { type ReactNode, use, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewInstance } from 'react-native';

import { ScrollToViewContext } from './Screen';

/** Keeps the tapped control and its label in view, above the content. */
const TOP_MARGIN = 104;

/** Scrolls the enclosing `Screen` to content that a tap reveals, which may be off the screen. */
export function ScrollTarget({ children }: { children: ReactNode }) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<ViewInstance>(null);
  const hasScrolledRef = useRef(false);

  function scrollOnce({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledRef.current || nativeEvent.layout.height === 0 || !viewRef.current) return;
    hasScrolledRef.current = true;
    scrollToView?.(viewRef.current, TOP_MARGIN);
  }

  return (
    <View ref={viewRef} onLayout={scrollOnce}>
      {children}
    </View>
  );
}
