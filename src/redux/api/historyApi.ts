import {isEqual} from 'es-toolkit';
import {
  Bytes,
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  limit,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';
import {z} from 'zod';
import {receiptSchema} from '../../../domain/schemas/receipt';
import {rideSchema} from '../../../domain/schemas/ride';
import {baseApi, getThunkExtra} from './baseApi';
import {defineDocumentListener, defineQueryListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';
import {getOpenReceiptsQuery, getReceiptsQuery} from './receiptsApi';
import {defineRequestEndpoint} from './requests';
import {watchQuery} from './snapshots';

const MAX_UNSETTLED_RIDE_COUNT = 10;

const photoContentSchema = z.object({
  jpeg: z.custom<Bytes>(jpeg => jpeg instanceof Bytes),
});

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

/** Calls `onChange` whenever the results differ from the previous snapshot's. */
function watchResultChanges(firestoreQuery: Query, onChange: () => void) {
  let previousResults: unknown[] | undefined;
  return watchQuery(firestoreQuery, z.unknown(), {
    onValue(results) {
      if (previousResults && !isEqual(previousResults, results)) {
        onChange();
      }
      previousResults = results;
    },
    onError: onChange,
  });
}

function getNewestLedgerEntryQuery(firestore: Firestore, userId: string) {
  return query(
    collection(firestore, 'users', userId, 'ledger'),
    orderBy('createdAt', 'desc'),
    limit(1),
  );
}

export const {
  useLazyGetPhotoBase64Query,
  useListReceiptsInfiniteQuery,
  useWatchUnsettledRidesQuery,
  useWatchRideQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listReceipts: build.infiniteQuery({
      ...receiptList,
      // The list follows only its newest receipt. An older one changes only while it is open, or with a ledger entry.
      async onCacheEntryAdded(
        ...[userId, lifecycle]: Parameters<typeof receiptList.onCacheEntryAdded>
      ) {
        const {firestore} = getThunkExtra(lifecycle).firebase;
        const subscriptions = [
          getOpenReceiptsQuery(firestore, userId),
          getNewestLedgerEntryQuery(firestore, userId),
        ].map(watchedQuery =>
          watchResultChanges(watchedQuery, () =>
            lifecycle.dispatch(
              baseApi.util.invalidateTags(receiptList.providesTags),
            ),
          ),
        );
        await receiptList.onCacheEntryAdded(userId, lifecycle);
        subscriptions.forEach(unsubscribe => unsubscribe());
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
    // Rejects until the photo has been uploaded, because the rules deny a missing document.
    getPhotoBase64: build.query(
      defineRequestEndpoint(async ({firebase}, photoUrl: string) => {
        const photo = await getDocFromServer(doc(firebase.firestore, photoUrl));
        return photoContentSchema.parse(photo.data()).jpeg.toBase64();
      }),
    ),
    watchRide: build.query(
      defineDocumentListener(rideSchema, (firestore, rideId: string) =>
        doc(firestore, 'rides', rideId),
      ),
    ),
  }),
});
