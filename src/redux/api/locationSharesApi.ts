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
import type {FirebaseClient} from '../../config/firebase';
import {baseApi} from './baseApi';
import {defineDocumentListener, defineQueryListener} from './listeners';

type RideKey = Pick<LocationShare, 'userId' | 'rideId'>;
type SharedPosition = Pick<LocationShare, 'lastLat' | 'lastLng' | 'updatedAt'>;

export const {useWatchActiveSharesQuery, useWatchLocationShareQuery} =
  baseApi.injectEndpoints({
    endpoints: build => ({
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

export function updateSharePosition(
  {firestore}: FirebaseClient,
  shareId: string,
  position: SharedPosition,
): Promise<void> {
  return updateDoc(doc(firestore, 'locationShares', shareId), position);
}
