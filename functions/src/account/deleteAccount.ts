import type {Firestore} from 'firebase-admin/firestore';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {runTransaction, type Transaction} from '../core/transaction';
import {hasOpenBooking} from '../data/bookings';
import {hasOpenPayment} from '../data/payments';
import {assertNoUnsettledRide} from '../data/rides';
import {
  getAccountDeletionsRef,
  getCodeRecordRef,
  getUserEmailRef,
  getUserRef,
} from '../data/users';

/** Closes the account atomically. `eraseAccount` then removes its other data. */
export async function deleteAccount(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  const userRef = getUserRef(firestore, userId);

  await runTransaction(firestore, async transaction => {
    const user = (await transaction.get(userRef)).data();
    if (!user) {
      return;
    }
    await assertAccountIsSettled(transaction, firestore, user);

    const {email} = user;
    transaction.delete(userRef);
    transaction.delete(getUserEmailRef(firestore, email));
    transaction.delete(getCodeRecordRef(firestore, {email, userId: null}));
    transaction.set(getAccountDeletionsRef(firestore).doc(userId), {email});
  });
}

async function assertAccountIsSettled(
  transaction: Transaction,
  firestore: Firestore,
  {id: userId, outstandingBalanceCents}: User,
): Promise<void> {
  await assertNoUnsettledRide(transaction, firestore, userId);
  if (await hasOpenBooking(transaction, firestore, userId)) {
    throw createRequestError(
      'deletion_booking_open',
      `userId ${userId} organizes an open booking`,
    );
  }
  if (outstandingBalanceCents > 0) {
    throw createRequestError(
      'deletion_balance_unpaid',
      `userId ${userId} has outstandingBalanceCents ${outstandingBalanceCents}`,
    );
  }
  if (await hasOpenPayment(transaction, firestore, userId)) {
    throw createRequestError(
      'deletion_payment_pending',
      `userId ${userId} has a pending charge or refund`,
    );
  }
}
