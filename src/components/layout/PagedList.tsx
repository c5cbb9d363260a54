import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {Button} from '../controls/Button';
import {AsyncContent} from '../feedback/AsyncContent';
import type {LoadStatus} from '../types';
import {useLocale} from '../useLocale';

interface PagedListProps<Item> {
  list: {
    items: readonly Item[];
    status: LoadStatus;
    hasMore: boolean;
    isLoadingMore: boolean;
    loadMore(): unknown;
    retry(): unknown;
  };
  /** Scrolls with the items and stays mounted in every status. */
  header?: ReactNode;
  /** Shown when the list is ready and has no items. */
  empty: ReactNode;
  renderItem(item: Item, index: number): ReactElement | null;
}

export function PagedList<Item extends {id: string}>({
  list,
  header,
  empty,
  renderItem,
}: PagedListProps<Item>) {
  const {t} = useLocale();
  const {items, status, hasMore, isLoadingMore, loadMore, retry} = list;
  const hasItems = items.length > 0;
  const hasHeaderContent =
    Boolean(header) || status === 'offline' || status === 'error';
  const canLoadMore = hasMore && !isLoadingMore && status === 'ready';

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View style={styles.item}>{renderItem(item, index)}</View>
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={canLoadMore ? () => loadMore() : undefined}
      onEndReachedThreshold={0.5}
      ListHeaderComponentStyle={!hasItems && styles.fill}
      ListHeaderComponent={
        <View style={[styles.header, hasHeaderContent && styles.item]}>
          {header}
          <AsyncContent status={status} hasContent={hasItems} onRetry={retry}>
            {!hasItems && empty}
          </AsyncContent>
        </View>
      }
      ListFooterComponent={
        hasItems && hasMore ? (
          <View style={styles.item}>
            <Button
              variant="link"
              label={t('common.action.showMore')}
              isLoading={isLoadingMore}
              onPress={loadMore}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  fill: {flexGrow: 1},
  header: {flexGrow: 1, gap: spacing.md},
  item: {paddingTop: spacing.sm},
});
