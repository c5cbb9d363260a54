import {
  collection,
  doc,
  limit,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  type LocationShare,
  locationShareSchema,
  MAX_SHARE_VIEWER_COUNT,
} from '../../../domain/schemas/locationShare';
import {baseApi} from './baseApi';
import {defineDocumentListener, defineQueryListener} from './listeners';
import {defineRequestEndpoint} from './requests';

type RideKey = Pick<LocationShare, 'userId' | 'rideId'>;
type PositionUpdate = Pick<
  LocationShare,
  'id' | 'lastLat' | 'lastLng' | 'updatedAt'
>;

export const {
  useUpdateSharePositionMutation,
  useWatchActiveSharesQuery,
  useWatchLocationShareQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    updateSharePosition: build.mutation(
      defineRequestEndpoint(
        async ({firebase}, {id, ...fields}: PositionUpdate) => {
          await updateDoc(
            doc(firebase.firestore, 'locationShares', id),
            fields,
          );
          return null;
        },
      ),
    ),
    watchActiveShares: build.query(
      defineQueryListener(
        locationShareSchema,
        (firestore, {userId, rideId}: RideKey) =>
          query(
            collection(firestore, 'locationShares'),
            where('userId', '==', userId),
            where('rideId', '==', rideId),
            where('active', '==', true),
            limit(MAX_SHARE_VIEWER_COUNT),
          ),
      ),
    ),
    watchLocationShare: build.query(
      defineDocumentListener(
        locationShareSchema,
        (firestore, shareId: string) =>
          doc(firestore, 'locationShares', shareId),
      ),
    ),
  }),
});
