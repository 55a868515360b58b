import { StyleSheet, View } from 'react-native';

import { useServices } from '@/platform/useServices';

import { joinSentences } from './joinSentences';
import { Column } from './layout';
import { RowTitle } from './ListRow';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. It must contain the `label`. */
  accessibilityLabel?: string;
  description?: string;
}

export interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({
  accessibilityLabel,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const colors = useColors();
  const { haptics } = useServices();
  return (
    <Column gap="sm" role="radiogroup" aria-label={accessibilityLabel}>
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        const borderColor = isChecked ? colors.primary : colors.controlBorder;
        const backgroundColor = isChecked ? colors.primaryTint : colors.surface;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChecked}
            accessibilityLabel={
              choice.accessibilityLabel ?? joinSentences([choice.label, choice.description])
            }
            onPress={() => {
              haptics.play('selection');
              onChange(choice.value);
            }}
            style={[
              styles.choice,
              isChecked && styles.checkedChoice,
              { borderColor, backgroundColor },
            ]}
          >
            <RowTitle title={choice.label} subtitle={choice.description} />
            <View
              style={[
                styles.indicator,
                { borderColor, borderWidth: isChecked ? 7 : 2, backgroundColor: colors.surface },
              ]}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // The padding offsets the wider border, so that selecting moves nothing.
  checkedChoice: { borderWidth: 2, paddingHorizontal: spacing.lg - 1, paddingVertical: 14 },
  indicator: { width: 24, height: 24, borderRadius: radius.pill },
});
