import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, useToday } from '@/data/calendarDate';
import { useCase } from '@/data/case/caseHooks';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { ConfirmationBadge } from '@/ui/ConfirmationBadge';
import { joinSentences } from '@/ui/joinSentences';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';

function describeCountdown(dayCount: number, t: TFunction): string {
  if (dayCount === 0) return t('home.today');
  return dayCount === 1 ? t('home.tomorrow') : t('home.inDays', { dayCount });
}

export function NoDateCard() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <CardList>
      <ListRow
        icon={CalendarPlus}
        tone="warning"
        title={t('dates.noUpcoming')}
        subtitle={t('home.noDateWarning')}
        onPress={() => router.navigate('/dates')}
      />
    </CardList>
  );
}

export function NextDateCard({ keyDate }: { keyDate: KeyDate }) {
  const { t, format } = useI18n();
  const router = useRouter();
  const colors = useColors();
  const today = useToday();
  const { courtName } = useCase();
  const { label, date, time, confirmedWithClerk, isHearing } = keyDate;

  const title = t('home.nextDate', { label });
  const countdown = describeCountdown(countDaysBetween(today, date), t);
  const status = t(confirmedWithClerk ? 'dates.confirmed' : 'dates.unconfirmed');
  const location = isHearing ? courtName : null;
  const details = [time && format.time(time), location].filter(Boolean).join(' · ');
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const day = isThisYear ? format.weekdayMonthDay(date) : format.weekdayDate(date);

  return (
    <Touchable
      accessibilityLabel={joinSentences([title, countdown, day, details, status])}
      onPress={() => router.navigate('/dates')}
      style={[styles.card, { backgroundColor: colors.brand }]}
    >
      <Row wrap justify="space-between" style={styles.header}>
        <Text variant="secondary" weight="semibold" color="onBrandSecondary">
          {title}
        </Text>
        <Text variant="secondary" weight="semibold" color="onBrandSecondary">
          {countdown}
        </Text>
      </Row>
      <Text variant="largeTitle" color="onBrand">
        {day}
      </Text>
      {details !== '' && <Text color="onBrandSecondary">{details}</Text>}
      <View style={styles.badge}>
        <ConfirmationBadge
          label={status}
          isConfirmed={confirmedWithClerk}
          unconfirmedTone="accent"
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, gap: spacing.xs, borderRadius: radius.card },
  header: { columnGap: spacing.md },
  badge: { marginTop: spacing.sm },
});
