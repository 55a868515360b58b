import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** For `usePageLimit`. */
export const FIRST_PAGE_SIZE = 20;

interface PacketListProps<Row> extends Pick<
  FlashListProps<Row>,
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached' | 'ListFooterComponent'
> {
  heading: string;
  intro: string;
  /** Shown between the introduction and the rows. */
  children?: ReactNode;
}

/** The list of one step of the packet flow. */
export function PacketList<Row>({ heading, intro, children, ...listProps }: PacketListProps<Row>) {
  return (
    <FlashList
      {...listProps}
      onEndReachedThreshold={1}
      // By default the list would scroll to follow a row that moves.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md">
          <Column gap="xs" style={styles.introduction}>
            <Heading variant="title">{heading}</Heading>
            <Text color="textSecondary">{intro}</Text>
          </Column>
          {children}
        </Column>
      }
    />
  );
}

export function PacketListRow({ children }: { children: ReactNode }) {
  return <View style={[useCardStyle(), styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xl },
  introduction: { marginBottom: spacing.xs },
  row: { marginTop: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
