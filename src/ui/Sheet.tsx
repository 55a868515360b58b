import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseButton } from './CloseButton';
import { Row } from './layout';
import { Heading } from './Text';
import { ToastOutlet } from './Toast';
import { spacing } from './tokens';
import { useColors } from './useColors';

/** The content of a route that is presented as a sheet. */
export function Sheet({ title, children }: { title: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView
        nestedScrollEnabled
        style={{ backgroundColor: useColors().surface }}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
      >
        <Row justify="space-between" gap="sm" style={styles.header}>
          <Heading variant="title">{title}</Heading>
          <CloseButton />
        </Row>
        {children}
      </ScrollView>
      <ToastOutlet bottom={spacing.lg + insets.bottom} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, gap: spacing.md },
  header: { marginRight: -spacing.md },
});
