import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { GroupedRow } from './GroupedRow';
import { PagingFooter } from './PagingFooter';
import type { PagingState, QueryState } from './queryState';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

type PagedListProps<Item> = {
  query: QueryState<unknown> & Partial<PagingState>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Draws the rows as one card with dividers, instead of separate items. */
  isGrouped?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  skeleton?: ReactNode;
  /** Replaces `query.refetch` for pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

/** A virtualized list with paging, pull to refresh and every state of its query. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  renderItem,
  isGrouped = false,
  header,
  footer,
  empty,
  skeleton,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const row = renderItem(item, index);
    if (!isGrouped) return <View style={index > 0 && styles.separated}>{row}</View>;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {row}
      </GroupedRow>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton} isBelowContent={!!header}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <PagingFooter
            isLoading={query.isFetchingNextPage}
            hasFailed={query.isFetchNextPageError}
            onRetry={loadNextPage}
          />
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  separated: { paddingTop: spacing.md },
});
