import {useMemo} from 'react';
import type {Page} from '../redux/api/pagedLists';
import {useLoadStatus} from './useLoadStatus';

interface InfiniteQueryResult {
  currentData?: {pages: Page<unknown>[]};
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

/** Converts the result of a paged list endpoint's hook to the `list` prop of <PagedList>. */
export function usePagedList<Result extends InfiniteQueryResult>(
  result: Result,
) {
  type Items = NonNullable<Result['currentData']>['pages'][number]['items'];
  const {currentData} = result;
  const items = useMemo<Items>(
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
