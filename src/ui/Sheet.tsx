import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/useI18n';

import { IconButton } from './Button';
import { Row } from './layout';
import { Heading } from './Text';
import { spacing } from './tokens';
import { useColors } from './useColors';

/** The content of a route that is presented as a sheet. */
export function Sheet({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useI18n();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      nestedScrollEnabled
      style={{ backgroundColor: useColors().surface }}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
    >
      <Row justify="space-between" gap="sm" style={styles.header}>
        <Heading variant="title">{title}</Heading>
        <IconButton accessibilityLabel={t('common.close')} icon={X} onPress={() => router.back()} />
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, gap: spacing.md },
  header: { marginRight: -spacing.md },
});
