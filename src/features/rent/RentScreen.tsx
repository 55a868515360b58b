import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useLatestRentEntries } from '@/data/rent/rentHooks';
import { RENT_KINDS, type RentEntry } from '@/data/rent/rentRepository';
import { useI18n } from '@/i18n/useI18n';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { categoryIcons } from '@/ui/categoryIcons';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { InfoRow } from '@/ui/ListRow';
import { Screen, screenStyles } from '@/ui/Screen';
import { usePageLimit } from '@/ui/usePageLimit';

import { rentIcons } from './rentIcons';
import { RentRow, type RentRowProps } from './RentRow';
import { RentSuggestionCard } from './RentSuggestionCard';
import { RentTotalsCard } from './RentTotalsCard';

const FIRST_PAGE_SIZE = 20;

const getMonth = (entry: RentEntry | undefined) => entry?.date.slice(0, 'YYYY-MM'.length);

function createRows(entries: RentEntry[]): RentRowProps[] {
  return entries.map((entry, index) => ({
    entry,
    isFirstOfMonth: getMonth(entries[index - 1]) !== getMonth(entry),
    isLastOfMonth: getMonth(entries[index + 1]) !== getMonth(entry),
  }));
}

export function RentScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const { limit, loadNextPage } = usePageLimit(FIRST_PAGE_SIZE);
  // Newest first, so that a confirmed suggestion appears right below the totals.
  const entries = useLatestRentEntries(limit);
  const openForm = () => router.navigate('/rent/entry');

  if (entries.length === 0) {
    return (
      <Screen
        title={t('rent.title')}
        footer={<Button label={t('rent.empty.action')} icon={Plus} onPress={openForm} />}
      >
        <EmptyState
          icon={categoryIcons.rent}
          tone="rent"
          title={t('rent.empty.title')}
          message={t('rent.empty.message')}
        >
          <CardList>
            {RENT_KINDS.map((kind) => (
              <InfoRow
                key={kind}
                text={t(`rent.empty.${kind}`)}
                icon={rentIcons[kind].icon}
                iconColor="rent"
              />
            ))}
          </CardList>
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('rent.title')}
      isScrollable={false}
      floatingAction={{ label: t('rent.add'), icon: Plus, onPress: openForm }}
    >
      <FlashList
        data={createRows(entries)}
        onEndReached={() => loadNextPage(entries.length)}
        onEndReachedThreshold={1}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <RentRow {...item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <Column gap="md">
            <RentSuggestionCard />
            <RentTotalsCard />
          </Column>
        }
      />
    </Screen>
  );
}
