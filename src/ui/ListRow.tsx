import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './Icon';
import { joinSentences } from './joinSentences';
import { Column } from './layout';
import { Text } from './Text';
import { type ColorName, spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export function RowTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column fill>
      <Text weight="semibold">{title}</Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

/** A row of a `CardList` that leads somewhere. */
export function ListRow({ title, subtitle, icon, tone, onPress }: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={joinSentences([title, subtitle])}
      onPress={onPress}
      style={rowStyles.row}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <RowTitle title={title} subtitle={subtitle} />
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}

interface InfoRowProps {
  text: string;
  icon: LucideIcon;
  iconColor?: ColorName;
}

/** A row of a `CardList` that states one fact. */
export function InfoRow({ text, icon, iconColor = 'primary' }: InfoRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[rowStyles.row, rowStyles.compact]}>
      {!isLargeText && <Icon icon={icon} color={iconColor} />}
      <Text>{text}</Text>
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  compact: { paddingVertical: 11 },
});
