import {useMemo} from 'react';
import type {Page} from '../redux/api/pagedLists';
import {useLoadStatus} from './useLoadStatus';

interface InfiniteQueryResult<Item> {
  currentData?: {pages: Page<Item>[]};
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

/** Converts the result of a paged list endpoint's hook to the `list` prop of <PagedList>. */
export function usePagedList<Item>(result: InfiniteQueryResult<Item>) {
  const {currentData} = result;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );
  const status = useLoadStatus({
    hasLoaded: currentData !== undefined,
    hasFailed: result.isError,
  });
  return {
    items,
    status,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore() {
      result.fetchNextPage();
    },
    retry() {
      result.refetch();
    },
  };
}
