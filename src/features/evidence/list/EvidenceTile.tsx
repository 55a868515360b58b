import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { useCardStyle } from '@/ui/Card';
import { joinSentences } from '@/ui/joinSentences';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { formatItemDate } from '../formatItem';
import { Thumbnail } from '../Thumbnail';

export const TILE_MARGIN = 6;

export function EvidenceTile({ item }: { item: EvidenceItem }) {
  const i18n = useI18n();
  const router = useRouter();
  const dateText = formatItemDate(i18n, item);
  return (
    <Touchable
      accessibilityLabel={joinSentences([
        item.title,
        i18n.t(`evidence.kinds.${item.kind}`),
        dateText,
      ])}
      onPress={() => router.navigate(`/evidence/${item.id}`)}
      style={[useCardStyle(), styles.tile]}
    >
      {/* TalkBack would stop on the image and repeat the tile's title. */}
      <View aria-hidden>
        <Thumbnail item={item} style={styles.thumbnail} />
      </View>
      <Column style={styles.caption}>
        <Text variant="secondary" weight="semibold" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {dateText}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN, overflow: 'hidden' },
  thumbnail: { height: 122 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
