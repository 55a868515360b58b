import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { EVIDENCE_CATEGORIES } from '@/content/types';
import { useEvidenceCounts } from '@/data/evidence/evidenceHooks';
import { useI18n } from '@/i18n/useI18n';
import { useCardStyle } from '@/ui/Card';
import { categoryIcons } from '@/ui/categoryIcons';
import { IconTile } from '@/ui/Icon';
import { AdaptiveRow, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';

export function EvidenceCounts() {
  const { t } = useI18n();
  const router = useRouter();
  const counts = useEvidenceCounts();
  const cardStyle = useCardStyle();
  const isLargeText = useIsLargeText();
  return (
    <AdaptiveRow gap="sm">
      {EVIDENCE_CATEGORIES.map((category) => (
        <Touchable
          key={category}
          accessibilityLabel={t('home.evidenceCount', {
            category: t(`common.categories.${category}`),
            count: counts[category],
          })}
          onPress={() => router.navigate({ pathname: '/evidence', params: { category } })}
          style={[cardStyle, styles.card, !isLargeText && styles.column]}
        >
          <Row wrap justify="space-between">
            <IconTile icon={categoryIcons[category]} tone={category} size={36} />
            <Text variant="title">{counts[category]}</Text>
          </Row>
          <Text variant="secondary" weight="semibold">
            {t(`common.categories.${category}`)}
          </Text>
        </Touchable>
      ))}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  column: { flex: 1 },
});
