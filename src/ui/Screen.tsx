import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, type ReactNode, use, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { NativeHeader } from './NativeHeader';
import { ToastOutlet } from './Toast';
import { CONTROL_MIN_HEIGHT, radius, spacing } from './tokens';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

type ScrollToView = (view: ViewInstance, topMargin: number) => void;

/** Scrolls the enclosing `Screen` to one of its descendants. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

interface ScreenProps {
  /** The title of the native header. It stays visible while locked, so it holds no case content. */
  title?: string;
  /** A fixed header, on a screen without the native one. */
  header?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ButtonProps;
  /** False when a child scrolls. A list then takes `screenStyles.listContent`. */
  isScrollable?: boolean;
  /** A new value mounts `children` again and shows them from the top. */
  contentKey?: string;
  children: ReactNode;
}

export function Screen({
  title,
  header,
  footer,
  floatingAction,
  isScrollable = true,
  contentKey,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToView(view: ViewInstance, topMargin: number) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - topMargin) }),
    );
  }

  // At large text sizes a floating button would cover most of a row.
  const footerContent = floatingAction && isLargeText ? <Button {...floatingAction} /> : footer;
  const contentInset = footerContent ? 0 : bottomInset;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: title === undefined ? insets.top : 0 },
      ]}
    >
      {title !== undefined && <NativeHeader title={title} />}
      {header}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            key={contentKey}
            ref={scrollViewRef}
            bottomOffset={footerHeight + spacing.xl}
            keyboardShouldPersistTaps="handled"
          >
            <View
              ref={contentRef}
              style={[
                styles.content,
                floatingAction
                  ? screenStyles.listContent
                  : { paddingBottom: spacing.xl + contentInset },
              ]}
            >
              <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {floatingAction && !isLargeText && (
          <Button
            {...floatingAction}
            style={[styles.floatingAction, { bottom: spacing.lg + contentInset }]}
          />
        )}
        <ToastOutlet
          bottom={
            spacing.lg + contentInset + (floatingAction ? CONTROL_MIN_HEIGHT + spacing.md : 0)
          }
        />
      </View>
      {footerContent ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.divider,
                paddingBottom: spacing.md + bottomInset,
              },
            ]}
          >
            {footerContent}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  /** Leaves room for a floating action below the last row. */
  listContent: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: CONTROL_MIN_HEIGHT + 2 * spacing.xxl,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
  },
  floatingAction: {
    position: 'absolute',
    right: spacing.screen,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: '0 6px 16px rgba(13, 20, 29, 0.28)',
  },
});
