import {Filter, type Firestore} from 'firebase-admin/firestore';
import type {Dependencies} from '../../core/dependencies';
import {deleteDocuments} from '../../core/firestore';
import type {Transaction} from '../../core/transaction';
import {getLocationSharesRef} from '../../data/rides';

/** The update that ends a share. The last position is not kept. */
export const ENDED_SHARE_FIELDS = {active: false, lastLat: null, lastLng: null};

export function getActiveSharesQuery(firestore: Firestore, rideId: string) {
  return getLocationSharesRef(firestore)
    .where('rideId', '==', rideId)
    .where('active', '==', true);
}

export async function endLocationShares(
  transaction: Transaction,
  firestore: Firestore,
  rideId: string,
): Promise<void> {
  const {docs} = await transaction.get(getActiveSharesQuery(firestore, rideId));
  for (const {ref} of docs) {
    transaction.update(ref, ENDED_SHARE_FIELDS);
  }
}

/** Deletes the shares that name the user as the rider or as the viewer. */
export async function eraseLocationShares(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await deleteDocuments(
    getLocationSharesRef(firestore).where(
      Filter.or(
        Filter.where('userId', '==', userId),
        Filter.where('viewerUserId', '==', userId),
      ),
    ),
  );
}
