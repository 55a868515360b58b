import { Fragment } from 'react';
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
        <Fragment key={index}>
          {/* The dash makes the grid read by row. A number could be copied as part of the code. */}
          {index % 2 === 1 && !isLargeText && (
            <View aria-hidden style={[styles.dash, { backgroundColor: colors.accent }]} />
          )}
          <View
            accessible
            role="group"
            // The spaces make a screen reader spell the group.
            aria-label={t('backup.code.group', {
              number: index + 1,
              total: groups.length,
              symbols: Array.from(group).join(' '),
            })}
            style={[styles.cell, { width: isLargeText ? '100%' : '47%' }]}
          >
            <Text variant="title" color="onBrand" style={styles.symbols}>
              {group}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  cell: { alignItems: 'center', paddingVertical: spacing.md },
  dash: { width: '4%', height: 2 },
  symbols: { letterSpacing: 3 },
});
