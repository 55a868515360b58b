import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { joinSentences } from './joinSentences';
import { Column } from './layout';
import { Text } from './Text';
import { radius, spacing, type Tone, tones } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
  /** Set for a banner that appears in response to an action. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = Info,
  action,
  isAnnounced,
}: BannerProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAnnounced ? joinSentences([title, message]) : undefined);
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={21} />
      <Column gap="xs" fill={!isLargeText}>
        {title !== undefined && (
          <Text variant="secondary" weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant="secondary"
            isCompact
            style={[styles.action, { backgroundColor: colors.surface }]}
          />
        )}
      </Column>
    </View>
  );
}

export function ErrorBanner(props: Pick<BannerProps, 'message' | 'title' | 'action'>) {
  return <Banner {...props} tone="danger" icon={CircleAlert} isAnnounced />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  stacked: { flexDirection: 'column', gap: spacing.xs },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
