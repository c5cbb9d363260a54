import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  documentId,
} from 'firebase/firestore';
import type {z} from 'zod';
import {baseApi, getThunkExtra} from './baseApi';
import {defineRequestEndpoint} from './requests';
import {parseDocuments, watchQuery} from './snapshots';

const PAGE_SIZE = 20;

/** The order value and the id of the last document of the previous page. */
export type PageCursor =
  [orderValue: number | string, documentId: string] | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor;
}

interface PagedListOptions<Item> {
  /** Invalidating `{type: 'PagedList', id: name}` reloads the list. */
  name: string;
  schema: z.ZodType<Item>;
  /** An instant; the list is ordered newest first. */
  orderField: keyof Item & string;
  getQuery(firestore: Firestore, ownerId: string): Query;
}

interface PageRequest<Item> {
  schema: z.ZodType<Item>;
  cursorField: keyof Item & string;
  cursor: PageCursor;
}

interface CacheLifecycle<Item> {
  extra: unknown;
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  cacheEntryRemoved: Promise<void>;
  getCacheEntry(): {data?: {pages: Page<Item>[]}};
}

/** `orderedQuery` is ordered by `cursorField` and then by document id. */
export async function loadPage<Item>(
  orderedQuery: Query,
  {schema, cursorField, cursor}: PageRequest<Item>,
): Promise<Page<Item>> {
  const {docs} = await getDocsFromServer(
    query(
      orderedQuery,
      ...(cursor ? [startAfter(...cursor)] : []),
      limit(PAGE_SIZE),
    ),
  );
  const lastDocument = docs[PAGE_SIZE - 1];
  return {
    items: parseDocuments(docs, schema),
    nextCursor: lastDocument
      ? [lastDocument.get(cursorField), lastDocument.id]
      : null,
  };
}

/**
 * An infinite query that reads one page at a time, and reloads when a listener
 * on its newest document reports a change. Read it with `usePagedList`.
 */
export function definePagedListEndpoint<Item>({
  name,
  schema,
  orderField,
  getQuery,
}: PagedListOptions<Item>) {
  const tags = [{type: 'PagedList' as const, id: name}];

  function getOrderedQuery(firestore: Firestore, ownerId: string) {
    return query(
      getQuery(firestore, ownerId),
      orderBy(orderField, 'desc'),
      orderBy(documentId(), 'desc'),
    );
  }

  const pageRequest = defineRequestEndpoint<
    Page<Item>,
    {queryArg: string; pageParam: PageCursor}
  >(({firebase}, {queryArg: ownerId, pageParam: cursor}) =>
    loadPage(getOrderedQuery(firebase.firestore, ownerId), {
      schema,
      cursorField: orderField,
      cursor,
    }),
  );

  return {
    ...pageRequest,
    providesTags: tags,
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page: Page<Item>) => page.nextCursor,
    },

    async onCacheEntryAdded(ownerId: string, lifecycle: CacheLifecycle<Item>) {
      const {dispatch, getCacheEntry} = lifecycle;
      const {firestore} = getThunkExtra(lifecycle).firebase;

      async function reloadIfOutdated([newestItem]: Item[]) {
        await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
        const cachedItem = getCacheEntry().data?.pages[0]?.items[0];
        if (JSON.stringify(cachedItem) !== JSON.stringify(newestItem)) {
          reloadList();
        }
      }

      function reloadList() {
        dispatch(baseApi.util.invalidateTags(tags));
      }

      const unsubscribe = watchQuery(
        query(getOrderedQuery(firestore, ownerId), limit(1)),
        schema,
        {onValue: reloadIfOutdated, onError: reloadList},
      );
      await lifecycle.cacheEntryRemoved;
      unsubscribe();
    },
  };
}
