import { getVanuatuDate, type Timestamp } from '@wantaem/domain';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQueryResult } from '../api/usePagedQuery';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useFormat } from '../i18n';
import { spacing } from '../theme';
import { Card } from './Card';
import { ErrorBanner } from './ErrorBanner';
import { Column } from './layout';
import { QueryState } from './QueryState';
import { ListSkeleton } from './Skeleton';
import { Text } from './Text';

interface PaginatedListProps<Item> {
  query: PagedQueryResult<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Adds a heading above the first item of each day. */
  getTimestamp?: (item: Item) => Timestamp;
  /** Draws the rows of one day on a shared card. */
  isGrouped?: boolean;
  columnCount?: number;
  /** Scrolls with the list and is shown in every state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
}

export function PaginatedList<Item>({
  query,
  renderItem,
  getKey,
  getTimestamp,
  isGrouped,
  columnCount = 1,
  header,
  empty,
  skeleton,
}: PaginatedListProps<Item>): ReactElement {
  const { formatDay } = useFormat();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data ?? [];
  const isGrid = columnCount > 1;

  const getDate = (item: Item) => getTimestamp && getVanuatuDate(getTimestamp(item));
  const isSameGroup = (item: Item, neighbor: Item | undefined) =>
    neighbor !== undefined && getDate(neighbor) === getDate(item);

  function renderCell({ item, index }: { item: Item; index: number }) {
    const date = getDate(item);
    const isFirst = !isSameGroup(item, items[index - 1]);
    const isLast = !isSameGroup(item, items[index + 1]);
    return (
      <View
        style={[
          (!isGrouped || isLast) && styles.spaced,
          isGrid && [styles.gridCell, { width: `${100 / columnCount}%` }],
        ]}
      >
        {date && isFirst ? (
          <Text role="heading" variant="caption" style={styles.spaced}>
            {formatDay(date)}
          </Text>
        ) : null}
        {isGrouped ? (
          <Card
            padding="rows"
            style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
          >
            {renderItem(item)}
          </Card>
        ) : (
          renderItem(item)
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      keyExtractor={getKey}
      numColumns={columnCount}
      columnWrapperStyle={isGrid ? styles.gridRow : undefined}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      windowSize={5}
      initialNumToRender={6}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
          void query.fetchNextPage();
        }
      }}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ListSkeleton rowCount={1} />
        ) : (
          <ErrorBanner
            error={query.isFetchNextPageError && query.error}
            onRetry={() => void query.fetchNextPage()}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  spaced: { marginBottom: spacing.md },
  gridRow: { marginHorizontal: -spacing.md / 2 },
  gridCell: { paddingHorizontal: spacing.md / 2 },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0, paddingTop: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, paddingBottom: 0 },
});
