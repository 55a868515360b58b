import { StyleSheet, View } from 'react-native';

import { splitIntoGroups } from '@/data/backup/recoveryCode';
import { useI18n } from '@/i18n/useI18n';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';
import { useColors } from '@/ui/useColors';
import { useIsLargeText } from '@/ui/useIsLargeText';

export function RecoveryCodeGrid({ code }: { code: string }) {
  const { t } = useI18n();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const groups = splitIntoGroups(code);
  return (
    <View style={[styles.grid, { backgroundColor: colors.brand }]}>
      {groups.map((group, index) => (
        <View
          key={index}
          accessible
          role="group"
          // The spaces make a screen reader spell the group.
          aria-label={t('backup.code.group', {
            number: index + 1,
            total: groups.length,
            symbols: Array.from(group).join(' '),
          })}
          style={[styles.cell, { width: isLargeText ? '100%' : '50%' }]}
        >
          <Text variant="label" color="accent">
            {index + 1}
          </Text>
          <Text variant="title" color="onBrand" style={styles.symbols}>
            {group}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.lg, borderRadius: radius.card },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
  },
  symbols: { letterSpacing: 3 },
});
