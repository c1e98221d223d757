import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PullToRefresh } from './PullToRefresh';
import { QueryState, StaleNotice, type QueryLike } from './QueryState';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { space } from './theme';

export interface PagedQuery<Item> extends QueryLike<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

type ItemOf<Query extends PagedQuery<unknown>> = NonNullable<
  Query['data']
>['pages'][number]['items'][number];

interface Props<Query extends PagedQuery<unknown>> {
  query: Query;
  renderItem: (item: ItemOf<Query>) => ReactElement;
  keyOf: (item: ItemOf<Query>) => string;
  empty: ReactNode;
  header?: ReactNode;
}

export const itemsOf = <Query extends PagedQuery<unknown>>(query: Query): ItemOf<Query>[] =>
  query.data?.pages.flatMap((page) => page.items) ?? [];

export function loadMore(query: PagedQuery<unknown>) {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

export function PagingFooter({ query }: { query: PagedQuery<unknown> }) {
  return <View style={styles.footer}>{query.isFetchingNextPage && <Spinner />}</View>;
}

/** An infinite query as a list, with every state. Its screen needs `scroll={false}`. */
export function PagedList<Query extends PagedQuery<unknown>>({
  query,
  renderItem,
  keyOf,
  empty,
  header,
}: Props<Query>) {
  return (
    <FlashList
      data={itemsOf(query)}
      keyExtractor={keyOf}
      // The key keeps one row's state from being recycled into another's.
      renderItem={({ item }) => (
        <View key={keyOf(item)} style={styles.item}>
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <Stack style={styles.item}>
          <StaleNotice query={query} />
          {header}
        </Stack>
      }
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={() => loadMore(query)}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.sm },
  item: { paddingBottom: space.sm },
  footer: { height: 56, justifyContent: 'center' },
});
