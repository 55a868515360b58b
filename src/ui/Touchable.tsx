import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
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
  const { locale } = useI18n();
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      accessibilityLanguage={locale}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
