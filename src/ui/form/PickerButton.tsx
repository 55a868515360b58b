import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsLargeText } from '../useIsLargeText';
import { useInputStyle } from './Field';

interface PickerButtonProps {
  label: string;
  /** The formatted value, or null while nothing is chosen. */
  text: string | null;
  placeholder: string;
  icon: LucideIcon;
  hasError?: boolean;
  isActive?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  hasError,
  isActive,
  onPress,
}: PickerButtonProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[useInputStyle({ hasError, isActive }), styles.button]}
    >
      {!isLargeText && <Icon icon={icon} size={20} />}
      <Text color={text === null ? 'textSecondary' : 'text'}>{text ?? placeholder}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 10 },
});
