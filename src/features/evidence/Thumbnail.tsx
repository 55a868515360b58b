import Play from 'lucide-react-native/icons/play';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useThumbnailUri } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useServices } from '@/platform/useServices';
import { Icon } from '@/ui/Icon';
import { kindIcons } from '@/ui/kindIcons';
import { Text } from '@/ui/Text';
import { radius, spacing, tones } from '@/ui/tokens';
import { useColors } from '@/ui/useColors';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useIsLocked } from '@/ui/useIsLocked';

import { formatDuration, getNoteExcerpt } from './formatItem';

function Placeholder({ item }: { item: EvidenceItem }) {
  const isLargeText = useIsLargeText();
  const { foreground } = tones[item.category];
  if (item.noteText !== null && !isLargeText) {
    return (
      <Text variant="secondary" color={foreground} numberOfLines={4} style={styles.note}>
        {getNoteExcerpt(item.noteText)}
      </Text>
    );
  }
  return <Icon icon={kindIcons[item.kind]} color={foreground} size={40} />;
}

/** The decrypted preview of an item, or a placeholder in the color of its category. */
export function Thumbnail({ item, style }: { item: EvidenceItem; style: StyleProp<ViewStyle> }) {
  const { ImageView } = useServices();
  const colors = useColors();
  const uri = useThumbnailUri(useIsLocked() ? null : item);
  const overlayStyle = { backgroundColor: colors.media };
  return (
    <View
      style={[styles.frame, { backgroundColor: colors[tones[item.category].background] }, style]}
    >
      {uri === null ? (
        <Placeholder item={item} />
      ) : (
        <ImageView
          uri={uri}
          accessibilityLabel={item.title}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri !== null && item.kind === 'video' && (
        <View style={[styles.play, overlayStyle]}>
          <Icon icon={Play} color="onMedia" size={20} />
        </View>
      )}
      {item.durationSec !== null && (
        <View style={[styles.duration, overlayStyle]}>
          <Text variant="label" color="onMedia">
            {formatDuration(item.durationSec)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  note: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
  play: { padding: spacing.md, borderRadius: radius.pill, opacity: 0.8 },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
