import { StyleSheet, View } from 'react-native';

import { useServices } from '@/platform/useServices';

import type { ChoiceGroupProps } from './RadioGroup';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

export function SegmentedControl<Value>({
  accessibilityLabel,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const colors = useColors();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.control, !isLargeText && styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChecked}
            accessibilityLabel={choice.accessibilityLabel ?? choice.label}
            onPress={() => {
              haptics.play('selection');
              onChange(choice.value);
            }}
            style={[styles.segment, isChecked && selectedStyle]}
          >
            <Text
              variant="secondary"
              weight="semibold"
              align="center"
              color={isChecked ? 'text' : 'textSecondary'}
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { padding: 2, borderRadius: radius.control },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control - 2,
  },
});
