import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/data/calendarDate';
import { usePastKeyDates, useUpcomingKeyDates } from '@/data/key-dates/keyDatesHooks';
import type { KeyDate } from '@/data/key-dates/keyDatesRepository';
import { useI18n } from '@/i18n/useI18n';
import { Banner } from '@/ui/Banner';
import { Button, LinkButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { PageTitle } from '@/ui/PageTitle';
import { Screen, screenStyles } from '@/ui/Screen';
import { Heading } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { usePageLimit } from '@/ui/usePageLimit';

import { DateRow } from './DateRow';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

/** More past dates would push the upcoming ones off the screen. */
const RECENT_PAST_DATE_COUNT = 2;
const FIRST_PAGE_SIZE = 12;
/** In points. Rows beyond it are not mounted. */
const DRAW_DISTANCE = 80;

/** A string is a section title. */
type ListItem = KeyDate | string;

export function DatesScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const today = useToday();
  const [pastLimit, setPastLimit] = useState(RECENT_PAST_DATE_COUNT);
  const { limit: upcomingLimit, loadNextPage } = usePageLimit(FIRST_PAGE_SIZE);
  const { pastDates, earlierCount } = usePastKeyDates(today, pastLimit);
  const upcomingDates = useUpcomingKeyDates(today, upcomingLimit);

  const items: ListItem[] = [
    ...(pastDates.length > 0 ? [t('dates.past'), ...pastDates] : []),
    ...(upcomingDates.length > 0 ? [t('dates.upcoming'), ...upcomingDates] : []),
  ];
  const addAction = {
    label: t('dates.add'),
    icon: Plus,
    onPress: () => router.navigate('/dates/new'),
  };
  const clerkAction = {
    label: t('guidance.clerk.title'),
    icon: MessageCircleQuestionMark,
    onPress: () => router.navigate('/guidance/clerk'),
  };

  const header = (
    <Column gap="md">
      <PageTitle title={t('common.tabs.dates')} />
      <Banner message={t('dates.banner')} />
      <ReminderPermissionNotice />
    </Column>
  );

  if (items.length === 0) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={CalendarPlus}
          title={t('dates.empty.title')}
          message={t('dates.empty.message')}
        >
          <Column gap="sm">
            <Button {...addAction} />
            <Button {...clerkAction} variant="secondary" />
          </Column>
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} floatingAction={addAction}>
      <FlashList
        data={items}
        extraData={today}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => loadNextPage(upcomingDates.length)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <>
            {header}
            <LinkButton {...clerkAction} />
            {earlierCount > 0 && (
              <LinkButton
                label={t('dates.showEarlier', { count: earlierCount })}
                icon={ChevronUp}
                onPress={() => setPastLimit(pastLimit + earlierCount)}
              />
            )}
          </>
        }
        ListFooterComponent={
          upcomingDates.length === 0 ? (
            <Banner
              tone="primary"
              title={t('dates.noUpcoming')}
              message={t('dates.empty.message')}
            />
          ) : null
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Heading variant="label" color="textSecondary" style={styles.sectionTitle}>
              {item}
            </Heading>
          ) : (
            <DateRow keyDate={item} today={today} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingVertical: spacing.sm } });
