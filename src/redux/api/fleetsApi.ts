import {xor} from 'es-toolkit';
import {
  collection,
  documentId,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {
  type FleetSummary,
  fleetSummarySchema,
} from '../../../domain/schemas/fleetSummary';
import {fleetAccessSchema} from '../../../domain/schemas/user';
import {
  fleetAccessChanged,
  selectGrantedFleetIds,
} from '../features/map/mapCacheSlice';
import type {SourceKeys} from '../features/map/mapFeedSlice';
import type {AppThunk} from '../store';
import {baseApi} from './baseApi';
import {defineListener, defineQueryListener} from './listeners';
import {loadPage, type Page, type PageCursor} from './pagedLists';
import {defineRequestEndpoint} from './requests';

export const {
  useWatchFleetAccessQuery,
  useWatchIsFirestoreConnectedQuery,
  useWatchFirstPublicFleetQuery,
  useListPublicFleetsInfiniteQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchFleetAccess: build.query(
      defineQueryListener(fleetAccessSchema, getFleetAccessRef),
    ),
    watchIsFirestoreConnected: build.query(
      defineListener<boolean, string>((firestore, userId, observer) =>
        // The SDK shares this query with watchFleetAccess, so it adds no reads.
        onSnapshot(
          getFleetAccessRef(firestore, userId),
          {includeMetadataChanges: true},
          ({metadata}) => observer.onValue(!metadata.fromCache),
          observer.onError,
        ),
      ),
    ),
    watchFirstPublicFleet: build.query(
      defineQueryListener(fleetSummarySchema, (firestore, _argument: void) =>
        query(getPublicFleetsQuery(firestore, ''), limit(1)),
      ),
    ),
    listPublicFleets: build.infiniteQuery<
      Page<FleetSummary>,
      string,
      PageCursor
    >({
      ...defineRequestEndpoint(
        (
          {firebase},
          {
            queryArg: namePrefix,
            pageParam: cursor,
          }: {queryArg: string; pageParam: PageCursor},
        ) =>
          loadPage(getPublicFleetsQuery(firebase.firestore, namePrefix), {
            schema: fleetSummarySchema,
            cursorField: 'sortName',
            cursor,
          }),
      ),
      providesTags: ['PagedList'],
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
    }),
  }),
});

export function setVisibleCells(viewId: string, cells: SourceKeys): AppThunk {
  return (_dispatch, _getState, {cellListeners}) =>
    cellListeners.setVisibleCells(viewId, cells);
}

export function applyFleetAccess(grantedFleetIds: string[]): AppThunk {
  return (dispatch, getState, {cellListeners}) => {
    const changedFleetIds = xor(
      selectGrantedFleetIds(getState()),
      grantedFleetIds,
    );
    if (changedFleetIds.length > 0) {
      dispatch(fleetAccessChanged(grantedFleetIds));
      cellListeners.restartFleetListeners(changedFleetIds);
    }
  };
}

function getFleetAccessRef(firestore: Firestore, userId: string) {
  return collection(firestore, 'users', userId, 'fleetAccess');
}

function getPublicFleetsQuery(firestore: Firestore, namePrefix: string) {
  return query(
    collection(firestore, 'fleetSummaries'),
    where('private', '==', false),
    where('namePrefixes', 'array-contains', namePrefix),
    orderBy('sortName'),
    orderBy(documentId()),
  );
}
