import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const PAGE_ROW_COUNT = 50;

interface PacketListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'ListFooterComponent'
> {
  data: Row[];
  heading: string;
  intro: string;
  /** Shown between the introduction and the rows. */
  children?: ReactNode;
}

/** The list of one step of the packet flow. */
export function PacketList<Row>({
  data,
  heading,
  intro,
  children,
  ...listProps
}: PacketListProps<Row>) {
  const isFocused = useIsFocused();
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const hasMoreRows = rowLimit < data.length;
  return (
    <FlashList
      {...listProps}
      // A navigator may collapse a covered screen, and FlashList mounts every row of zero height.
      data={data.slice(0, rowLimit)}
      onEndReached={() => {
        if (isFocused && hasMoreRows) setRowLimit(rowLimit + PAGE_ROW_COUNT);
      }}
      onEndReachedThreshold={2}
      ListFooterComponent={hasMoreRows ? null : listProps.ListFooterComponent}
      // By default the list would scroll to follow a row that moves.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md">
          <Column gap="xs">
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
  row: { marginTop: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
