import { StyleSheet, View } from 'react-native';

import { useCase } from '@/data/case/caseHooks';
import { useRentTotals } from '@/data/rent/rentHooks';
import { RENT_KINDS } from '@/data/rent/rentRepository';
import { useI18n } from '@/i18n/useI18n';
import { Card, Divider } from '@/ui/Card';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

function TotalRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text weight="bold" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function RentTotalsCard() {
  const { t, format } = useI18n();
  const { amountClaimedCents } = useCase();
  const totals = useRentTotals();
  return (
    <Card>
      <Heading>{t('rent.totals.title')}</Heading>
      {RENT_KINDS.map((kind) => (
        <TotalRow key={kind} label={t(`rent.kinds.${kind}`)} value={format.amount(totals[kind])} />
      ))}
      <Divider />
      <TotalRow
        label={t('rent.totals.claimed')}
        value={
          amountClaimedCents === null
            ? t('rent.totals.notEntered')
            : format.amount(amountClaimedCents)
        }
      />
      <Text variant="secondary" color="textSecondary">
        {t('rent.totals.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { fontVariant: ['tabular-nums'] },
});
