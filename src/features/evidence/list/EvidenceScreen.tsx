import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCategoryItems } from '@/data/evidence/evidenceHooks';
import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import { useI18n } from '@/i18n/useI18n';
import { CardList } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, screenStyles } from '@/ui/Screen';
import { spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { usePageLimit } from '@/ui/usePageLimit';

import { useCategoryParam } from '../useCategoryParam';
import { EmptyCategory } from './EmptyCategory';
import { EvidenceHeader } from './EvidenceHeader';
import { EvidenceTile, TILE_MARGIN } from './EvidenceTile';
import { UnsavedWorkBanners } from './UnsavedWorkBanners';

const FIRST_PAGE_SIZE = 16;
/** In points. Tiles beyond it are not mounted, so their thumbnails are not decrypted. */
const DRAW_DISTANCE = 80;

function RentRecordRow() {
  const { t } = useI18n();
  const router = useRouter();
  return (
    <CardList>
      <ListRow
        title={t('evidence.rentRecord.title')}
        subtitle={t('evidence.rentRecord.subtitle')}
        icon={ListOrdered}
        tone="rent"
        onPress={() => router.navigate('/rent')}
      />
    </CardList>
  );
}

function renderTile({ item }: { item: EvidenceItem }) {
  return <EvidenceTile item={item} />;
}

export function EvidenceScreen() {
  const { t } = useI18n();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const category = useCategoryParam();
  const { limit, loadNextPage } = usePageLimit(FIRST_PAGE_SIZE);
  const items = useCategoryItems(category, limit);
  const listRef = useRef<FlashListRef<EvidenceItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [category]);

  const isEmpty = items.length === 0;
  const header = <EvidenceHeader category={category} />;
  const openAddSheet = () => router.navigate(`/evidence/add?category=${category}`);
  const addAction = { label: t('evidence.add'), icon: Plus, onPress: openAddSheet };

  return (
    <Screen
      isScrollable={false}
      // At large text sizes a fixed header would fill the screen, so it scrolls with the list.
      header={!isLargeText && <View style={styles.fixedHeader}>{header}</View>}
      floatingAction={isEmpty ? undefined : addAction}
    >
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderTile}
        keyExtractor={(item) => item.id}
        numColumns={isLargeText ? 1 : 2}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => loadNextPage(items.length)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {isLargeText && <View style={styles.listRow}>{header}</View>}
            <UnsavedWorkBanners style={styles.listRow} />
            {category === 'rent' && !isEmpty && (
              <View style={styles.listRow}>
                <RentRecordRow />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <Column gap="lg" style={styles.listRow}>
            <EmptyCategory category={category} onAdd={openAddSheet} />
            {category === 'rent' && <RentRecordRow />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedHeader: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: TILE_MARGIN,
  },
  content: {
    ...screenStyles.listContent,
    paddingTop: 0,
    paddingHorizontal: spacing.screen - TILE_MARGIN,
  },
  listRow: { margin: TILE_MARGIN },
});
