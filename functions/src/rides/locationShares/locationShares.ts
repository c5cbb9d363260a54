import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {locationShareSchema} from '../../../../domain/schemas/locationShare';
import {getTypedCollection} from '../../core/firestore';

/** The update that ends a share. The last position is not kept. */
export const ENDED_SHARE_FIELDS = {active: false, lastLat: null, lastLng: null};

export function getLocationSharesRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'locationShares', locationShareSchema);
}

export function getActiveSharesQuery(firestore: Firestore, rideId: string) {
  return getLocationSharesRef(firestore)
    .where('rideId', '==', rideId)
    .where('active', '==', true);
}

/**
 * Reads the ride's active shares in the transaction that closes it. Returns the
 * function that ends them, to be called after the transaction's last read.
 */
export async function prepareLocationShareEnd(
  transaction: Transaction,
  firestore: Firestore,
  rideId: string,
): Promise<() => void> {
  const {docs} = await transaction.get(getActiveSharesQuery(firestore, rideId));
  return function endLocationShares() {
    for (const {ref} of docs) {
      transaction.update(ref, ENDED_SHARE_FIELDS);
    }
  };
}
