import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { CONTROL_MIN_HEIGHT, radius, spacing, tones } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: tones.primary,
  danger: tones.danger,
} as const;

export interface ButtonProps {
  label: string;
  /** Distinguishes buttons that share a `label`. It must contain the `label`. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface FilledButtonProps extends ButtonProps {
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: FilledButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = isDisabled ? tones.neutral : VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function LinkButton({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  color = 'primary',
}: ButtonProps & { color?: 'primary' | 'danger' | 'warning' }) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.link}>
      {icon && <Icon icon={icon} color={color} size={19} />}
      <Text variant="secondary" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  accessibilityLabel: string;
  icon: LucideIcon;
  onPress: () => void;
  hasBackground?: boolean;
}

export function IconButton({ icon, hasBackground = false, ...props }: IconButtonProps) {
  const colors = useColors();
  const backgroundStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
  };
  return (
    <Touchable {...props} style={[styles.icon, hasBackground && backgroundStyle]}>
      <Icon icon={icon} color={hasBackground ? 'textSecondary' : 'primary'} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  regular: { minHeight: CONTROL_MIN_HEIGHT },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
  },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
