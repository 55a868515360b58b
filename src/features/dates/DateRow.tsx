import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyDate } from '@/data/key-dates/keyDatesRepository';
import { isReminderUpcoming } from '@/data/key-dates/reminders';
import type { I18n } from '@/i18n/getI18n';
import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/platform/useServices';
import { useCardStyle } from '@/ui/Card';
import { ConfirmationBadge } from '@/ui/ConfirmationBadge';
import { joinSentences } from '@/ui/joinSentences';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useColors } from '@/ui/useColors';
import { useIsLargeText } from '@/ui/useIsLargeText';

function DateTile({
  month,
  dayOfMonth,
  isPast,
}: {
  month: string;
  dayOfMonth: number;
  isPast: boolean;
}) {
  const colors = useColors();
  const color = isPast ? 'textSecondary' : 'onBrand';
  return (
    <View style={[styles.tile, { backgroundColor: isPast ? colors.surfaceMuted : colors.brand }]}>
      <Text variant="label" color={color}>
        {month}
      </Text>
      <Text variant="title" color={color}>
        {dayOfMonth}
      </Text>
    </View>
  );
}

function describeReminder(
  { notificationId, date, reminderLeadDays }: KeyDate,
  { t }: I18n,
  nowMs: number,
): string | null {
  if (!isReminderUpcoming(date, reminderLeadDays, nowMs)) return null;
  return notificationId === null
    ? t('dates.reminderNotSet')
    : t('dates.reminderSet', { count: reminderLeadDays });
}

export const DateRow = memo(function DateRow({
  keyDate,
  today,
}: {
  keyDate: KeyDate;
  today: string;
}) {
  const i18n = useI18n();
  const { t, format } = i18n;
  const router = useRouter();
  const { clock } = useServices();
  const isLargeText = useIsLargeText();
  const { id, label, date, time, confirmedWithClerk } = keyDate;

  const isPast = date < today;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const day = isThisYear && !isLargeText ? format.weekday(date) : format.weekdayDate(date);
  const source = t(`dates.sources.${keyDate.source}`);
  const details = `${time === null ? day : `${day}, ${format.time(time)}`} · ${source}`;
  const month = format.month(date);
  const dayOfMonth = Number(date.slice(-2));
  const reminder = describeReminder(keyDate, i18n, clock.getTimeMs());
  const status = t(confirmedWithClerk ? 'dates.confirmed' : 'dates.unconfirmed');

  return (
    <Touchable
      accessibilityLabel={joinSentences([
        !isLargeText && `${month} ${dayOfMonth}`,
        label,
        details,
        reminder,
        status,
        isPast && t('dates.past'),
      ])}
      onPress={() => router.navigate(`/dates/${id}`)}
      style={[useCardStyle(), styles.row]}
    >
      {!isLargeText && <DateTile month={month} dayOfMonth={dayOfMonth} isPast={isPast} />}
      <Column fill style={styles.details}>
        <Text variant="headline" color={isPast ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
        {reminder !== null && (
          <Text variant="secondary" color="textSecondary">
            {reminder}
          </Text>
        )}
        <View style={styles.badge}>
          <ConfirmationBadge label={status} isConfirmed={confirmedWithClerk} />
        </View>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 14,
    marginBottom: spacing.sm,
  },
  tile: { minWidth: 56, alignItems: 'center', padding: 6, borderRadius: radius.control },
  details: { gap: 2 },
  badge: { marginTop: spacing.xs },
});
