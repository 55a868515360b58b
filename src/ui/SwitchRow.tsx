import { Pressable, Switch } from 'react-native';

import { joinSentences } from './joinSentences';
import { Column } from './layout';
import { rowStyles, RowTitle } from './ListRow';
import { PRESSED_OPACITY } from './tokens';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `CardList`. The whole row takes taps; screen readers reach only the switch. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Column style={[rowStyles.row, isLargeText && { flexWrap: 'wrap' }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={({ pressed }) => ({
          flexDirection: 'row',
          flexGrow: 1,
          flexBasis: isLargeText ? '100%' : 0,
          opacity: pressed ? PRESSED_OPACITY : 1,
        })}
      >
        <RowTitle title={title} subtitle={subtitle} />
      </Pressable>
      <Switch
        accessibilityLabel={joinSentences([title, subtitle])}
        value={isOn}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        ios_backgroundColor={colors.controlBorder}
        thumbColor={colors.onBrand}
      />
    </Column>
  );
}
