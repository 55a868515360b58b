import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/data/calendarDate';
import { useLatestRentEntries, useSaveRentEntry } from '@/data/rent/rentHooks';
import { useI18n } from '@/i18n/useI18n';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { AdaptiveRow } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { spacing } from '@/ui/tokens';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';

import {
  getRentSuggestion,
  HISTORY_ENTRY_COUNT,
  type RentSuggestion,
  type SkippedDates,
} from './getRentSuggestion';

/** The next suggestion appears under the same button, where a double tap would confirm it unread. */
const DOUBLE_TAP_INTERVAL_MS = 500;

function SuggestionQuestion({
  suggestion,
  onSkip,
}: {
  suggestion: RentSuggestion;
  onSkip: () => void;
}) {
  const { t, format } = useI18n();
  const router = useRouter();
  const showToast = useToast();
  const saveEntry = useSaveRentEntry(null);
  const { kind, date, source } = suggestion;
  const { amountCents, method } = source;
  const question = t(`rent.suggestion.${kind}`, {
    amount: format.amount(amountCents),
    date: format.date(date),
  });
  useAnnouncement(question);

  const confirmSuggestion = useAction(async () => {
    await saveEntry({ kind, date, amountCents, method, receiptItemId: null });
    showToast(t('rent.form.saved'));
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  return (
    <Card>
      <Badge label={t('rent.suggestion.label')} icon={Repeat} tone="rent" />
      <Text variant="headline">{question}</Text>
      {method !== null && (
        <Text variant="secondary" color="textSecondary">
          {t(`rent.methods.${method}`)}
        </Text>
      )}
      <AdaptiveRow gap="sm" style={styles.actions}>
        <Button
          label={t('rent.suggestion.confirm')}
          variant="secondary"
          isCompact
          onPress={confirmSuggestion}
          style={styles.action}
        />
        <Button
          label={t('rent.suggestion.change')}
          variant="secondary"
          isCompact
          onPress={() =>
            router.navigate({ pathname: '/rent/entry', params: { repeatId: source.id, date } })
          }
          style={styles.action}
        />
        <Button
          label={t('rent.suggestion.skip')}
          variant="secondary"
          isCompact
          onPress={onSkip}
          style={styles.action}
        />
      </AdaptiveRow>
    </Card>
  );
}

/** Asks about one repeating row at a time. Nothing is stored until the tenant confirms it. */
export function RentSuggestionCard() {
  const entries = [
    ...useLatestRentEntries(HISTORY_ENTRY_COUNT, ['due']),
    ...useLatestRentEntries(HISTORY_ENTRY_COUNT, ['paid', 'refused']),
  ].reverse();
  const [skippedDates, setSkippedDates] = useState<SkippedDates>({});
  const suggestion = getRentSuggestion(entries, useToday(), skippedDates);
  if (!suggestion) return null;
  const skipSuggestion = () =>
    setSkippedDates({ ...skippedDates, [suggestion.kind]: suggestion.date });
  return <SuggestionQuestion suggestion={suggestion} onSkip={skipSuggestion} />;
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
