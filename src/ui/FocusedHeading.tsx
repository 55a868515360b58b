import { useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';

import { Text } from './Text';
import type { TextVariant } from './tokens';

/**
 * Takes screen reader focus on mount, for content that replaces the control that had it. It must
 * not fade in, because a transparent view cannot take that focus.
 */
export function FocusedHeading({ text, variant }: { text: string; variant: TextVariant }) {
  const { locale } = useI18n();
  const { accessibility } = useServices();
  const viewRef = useRef<ViewInstance>(null);
  useEffect(() => {
    if (viewRef.current) accessibility.setFocus(viewRef.current);
  }, [accessibility]);
  return (
    <View ref={viewRef} accessible role="heading" accessibilityLanguage={locale}>
      <Text variant={variant}>{text}</Text>
    </View>
  );
}
