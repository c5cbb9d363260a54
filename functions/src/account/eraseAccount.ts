import {FirebaseAuthError} from 'firebase-admin/auth';
import {eraseBookings} from '../bookings/eraseBookings';
import type {Dependencies} from '../core/dependencies';
import {deleteDocuments} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {erasePhotos} from '../data/photos';
import {
  getAccountDeletionsRef,
  getIdChecksRef,
  getSignaturesRef,
} from '../data/users';
import {erasePayments} from '../payments/erasePayments';
import {eraseRides} from '../rides/eraseRides';
import {eraseLocationShares} from '../rides/locationShares/locationShares';
import {eraseReservation} from '../rides/reservations/reservations';
import {eraseSupportData} from '../support/eraseSupportData';

/** Idempotent, and runs after the user document has been deleted. */
type EraseStep = (
  dependencies: Dependencies,
  userId: string,
  email: string,
) => Promise<void>;

// eraseSupportData is last because it also deletes the mail and notifications that other steps queue.
const ERASE_STEPS: EraseStep[] = [
  deleteAuthUser,
  eraseReservation,
  eraseProfileRecords,
  erasePhotos,
  eraseLocationShares,
  eraseRides,
  eraseBookings,
  erasePayments,
  eraseSupportData,
];

export async function eraseAccount(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const deletionRef = getAccountDeletionsRef(dependencies.firestore).doc(
    userId,
  );
  const deletion = (await deletionRef.get()).data();
  if (!deletion) {
    return;
  }
  for (const runStep of ERASE_STEPS) {
    await runStep(dependencies, userId, deletion.email);
  }
  await deletionRef.delete();
}

export function retryAccountDeletions(
  dependencies: Dependencies,
): Promise<void> {
  return processEachDocument(
    dependencies,
    getAccountDeletionsRef(dependencies.firestore),
    eraseAccount,
  );
}

async function deleteAuthUser(
  {auth}: Dependencies,
  userId: string,
): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError &&
      error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}

async function eraseProfileRecords(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await getIdChecksRef(firestore).doc(userId).delete();
  await deleteDocuments(getSignaturesRef(firestore, userId));
  await deleteDocuments(firestore.collection(`users/${userId}/fleetAccess`));
}
