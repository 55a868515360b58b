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

import { formatDuration, formatItemDate, getNoteExcerpt } from '../formatItem';
import { Thumbnail } from '../Thumbnail';

export const TILE_MARGIN = 6;

export function EvidenceTile({ item }: { item: EvidenceItem }) {
  const i18n = useI18n();
  const router = useRouter();
  const { title, durationSec, noteText } = item;
  const kind = i18n.t(`evidence.kinds.${item.kind}`);
  const date = formatItemDate(i18n, item);
  return (
    <Touchable
      accessibilityLabel={joinSentences([
        title,
        kind,
        date,
        durationSec === null ? undefined : formatDuration(durationSec),
        noteText === null ? undefined : getNoteExcerpt(noteText),
      ])}
      onPress={() => router.navigate(`/evidence/${item.id}`)}
      style={[useCardStyle(), styles.tile]}
    >
      <Column style={styles.caption}>
        <Text variant="secondary" weight="semibold" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {i18n.t('evidence.tileDetails', { kind, date })}
        </Text>
      </Column>
      {/* TalkBack would stop on the image and repeat the tile's title. */}
      <View aria-hidden>
        <Thumbnail item={item} style={styles.thumbnail} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the title comes first in reading order, as it does in the label.
  tile: { flexDirection: 'column-reverse', flexGrow: 1, margin: TILE_MARGIN, overflow: 'hidden' },
  thumbnail: { height: 122 },
  caption: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
