import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { PagedQuery } from '../../api/pagedQuery';
import { AppText } from '../AppText';
import { CORNER_RADIUS, spacing, useAppTheme } from '../theme';
import { NextPageStatus } from './NextPageStatus';
import { getVisibleData, QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  /** Or a query whose one response has every item. */
  query: PagedQuery<Item> | UseQueryResult<Item[]>;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Follows the rows that are loaded. */
  footer?: ReactNode;
  /** Consecutive items with the same key share an inset group. By default all share one. */
  getGroup?: (item: Item) => { key: string; title?: string };
}

/** A virtualized list with paging, pull to refresh, and loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
  footer,
  getGroup = () => ({ key: '' }),
}: PagedListProps<Item>): ReactNode {
  const { colors } = useAppTheme();
  const items = getVisibleData(query) ?? [];
  const pagedQuery = 'hasNextPage' in query ? query : undefined;

  function renderGroupedRow(item: Item, index: number): ReactNode {
    const group = getGroup(item);
    const [isFirst, isLast] = [items[index - 1], items[index + 1]].map(
      (neighbor) => !neighbor || getGroup(neighbor).key !== group.key,
    );
    return (
      <>
        {isFirst && group.title && (
          <AppText role="heading" variant="label" style={styles.groupTitle}>
            {group.title}
          </AppText>
        )}
        <View
          style={[
            { backgroundColor: colors.surface },
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider leftInset />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View>{renderGroupedRow(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <QueryView query={query}>{() => emptyState}</QueryView>
        </View>
      }
      ListFooterComponent={
        <>
          {pagedQuery && <NextPageStatus query={pagedQuery} />}
          {footer}
        </>
      }
      onEndReached={() =>
        pagedQuery?.hasNextPage && pagedQuery.fetchNextPage({ cancelRefetch: false })
      }
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(query.refetch)}
      // The default would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { gap: spacing.lg, marginBottom: spacing.lg },
  emptyState: { minHeight: 320 },
  groupTitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  firstRow: {
    overflow: 'hidden',
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  lastRow: {
    overflow: 'hidden',
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
    marginBottom: spacing.lg,
  },
});
