import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/platform/useServices';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Replaces the visible label. */
  children?: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, children }: CheckboxProps) {
  const colors = useColors();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const boxStyle = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={label}
      onPress={() => {
        haptics.play('selection');
        onChange(!isChecked);
      }}
      style={[styles.row, isLargeText && styles.centered]}
    >
      <View style={[styles.box, boxStyle]}>
        {isChecked && <Icon icon={Check} color="onPrimary" size={20} />}
      </View>
      <View style={styles.label}>{children ?? <Text weight="semibold">{label}</Text>}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  centered: { alignItems: 'center' },
  label: { flex: 1, justifyContent: 'center' },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
});
