import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
  accessibilityLabel: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a name, a role, a minimum size and a pressed state. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
