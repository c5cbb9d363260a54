import * as logger from 'firebase-functions/logger';
import {getInviteBlocker} from '../../../domain/booking/booking';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import {getInviteBookingId} from '../../../domain/schemas/booking';
import {verifySignInCode} from '../auth/signIn';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {getBookingRef, getRiderRef} from '../data/bookings';
import {loadUser} from '../data/users';
import {saveRider} from './roster';

const CLAIM_BATCH_SIZE = 20;

/** A failed claim does not fail the sign-in: the app calls `claimInvites` at each launch. */
export async function signInAndClaimInvites(
  dependencies: Dependencies,
  _ipAddress: string,
  submission: CallableInput<'verifySignInCode'>,
): Promise<CallableOutput<'verifySignInCode'>> {
  const {userId, customToken} = await verifySignInCode(
    dependencies,
    submission,
  );
  await claimInvites(dependencies, userId).catch(error =>
    logger.warn(`claimInvites failed for userId ${userId}`, error),
  );
  return {customToken};
}

/** Adds to the user's bookings the invites that were sent before their address had an account. */
export async function claimInvites(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {email} = await loadUser(firestore, userId);
  const {docs} = await firestore
    .collectionGroup('riders')
    .where('email', '==', email)
    .where('userId', '==', null)
    .where('windowEnd', '>', getCurrentTimeMs())
    .limit(CLAIM_BATCH_SIZE)
    .get();
  await Promise.all(docs.map(({id}) => claimInvite(dependencies, userId, id)));
}

function claimInvite(
  dependencies: Dependencies,
  userId: string,
  inviteId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const riderRef = getRiderRef(firestore, inviteId);
  const bookingId = getInviteBookingId(inviteId);
  return runContendedTransaction(dependencies, bookingId, async transaction => {
    const rider = (await transaction.get(riderRef)).data();
    if (!rider) {
      return;
    }
    const booking = await loadRequiredDocument(
      getBookingRef(firestore, bookingId),
      transaction,
    );
    if (getInviteBlocker(booking, getCurrentTimeMs())) {
      // The booking stays hidden from the invitee unless its payment confirms it.
      transaction.update(riderRef, {userId});
      return;
    }
    await saveRider(transaction, dependencies, booking, {...rider, userId});
  });
}
