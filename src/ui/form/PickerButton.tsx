import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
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
  placeholder?: string;
  icon: LucideIcon;
  hasError?: boolean;
  isActive?: boolean;
  /** Set for a choice from a list. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder = '',
  icon,
  hasError,
  isActive,
  hasChevron,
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
      <Text color={text === null ? 'textSecondary' : 'text'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      {hasChevron && <Icon icon={ChevronDown} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 10 },
  text: { flexGrow: 1 },
});
