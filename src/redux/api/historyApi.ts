import {
  collection,
  doc,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {ledgerEntrySchema} from '../../../domain/schemas/payment';
import {receiptSchema} from '../../../domain/schemas/receipt';
import {rideSchema} from '../../../domain/schemas/ride';
import {baseApi, getThunkExtra} from './baseApi';
import {defineDocumentListener, defineQueryListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';
import {getReceiptsQuery} from './receiptsApi';
import {watchQuery} from './snapshots';

const MAX_UNSETTLED_RIDE_COUNT = 10;

const receiptList = definePagedListEndpoint({
  name: 'receipts',
  schema: receiptSchema,
  orderField: 'createdAt',
  getQuery: (firestore, userId) =>
    query(
      getReceiptsQuery(firestore, userId),
      where('isInHistory', '==', true),
    ),
});

function watchNewLedgerEntries(
  firestore: Firestore,
  userId: string,
  onNewEntry: () => void,
) {
  let newestEntryId: string | null | undefined;
  return watchQuery(
    query(
      collection(firestore, 'users', userId, 'ledger'),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
    ledgerEntrySchema,
    {
      onValue([entry]) {
        const previousEntryId = newestEntryId;
        newestEntryId = entry?.id ?? null;
        if (
          previousEntryId !== undefined &&
          previousEntryId !== newestEntryId
        ) {
          onNewEntry();
        }
      },
      onError: onNewEntry,
    },
  );
}

export const {
  useListReceiptsInfiniteQuery,
  useWatchUnsettledRidesQuery,
  useWatchRideQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listReceipts: build.infiniteQuery({
      ...receiptList,
      // The list follows only its newest receipt. A ledger entry reveals that an older one was paid or refunded.
      async onCacheEntryAdded(
        ...[userId, lifecycle]: Parameters<typeof receiptList.onCacheEntryAdded>
      ) {
        const {firestore} = getThunkExtra(lifecycle).firebase;
        const unsubscribe = watchNewLedgerEntries(firestore, userId, () =>
          lifecycle.dispatch(
            baseApi.util.invalidateTags(receiptList.providesTags),
          ),
        );
        await receiptList.onCacheEntryAdded(userId, lifecycle);
        unsubscribe();
      },
    }),
    watchUnsettledRides: build.query(
      defineQueryListener(rideSchema, (firestore, userId: string) =>
        query(
          collection(firestore, 'rides'),
          where('userId', '==', userId),
          where('state', '==', 'ending'),
          limit(MAX_UNSETTLED_RIDE_COUNT),
        ),
      ),
    ),
    watchRide: build.query(
      defineDocumentListener(rideSchema, (firestore, rideId: string) =>
        doc(firestore, 'rides', rideId),
      ),
    ),
  }),
});
