import {Filter} from 'firebase-admin/firestore';
import {bookingRiderSchema} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {
  deleteDocuments,
  loadRequiredDocument,
  writeEachDocument,
} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getBookingRef, getBookingsRef, getRidersRef} from '../data/bookings';
import {loadRoster} from './roster';

/** Keeps the user's bookings as financial records, without a name or invitees. */
export async function eraseBookings(
  dependencies: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const {firestore} = dependencies;
  await eraseInvites(dependencies, userId, email);
  await writeEachDocument(
    getBookingsRef(firestore).where('organizerId', '==', userId).select(),
    async ({id, ref}) => {
      await deleteDocuments(getRidersRef(firestore, id));
      await ref.update({
        organizerName: '',
        riderUserIds: [],
        pendingUserIds: [],
      });
    },
  );
}

async function eraseInvites(
  {firestore}: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const invites = firestore
    .collectionGroup('riders')
    .where(
      Filter.or(
        Filter.where('userId', '==', userId),
        Filter.where('email', '==', email),
      ),
    );
  await writeEachDocument(invites, async document => {
    const {id, bookingId} = bookingRiderSchema.parse(document.data());
    await runTransaction(firestore, async transaction => {
      const booking = await loadRequiredDocument(
        getBookingRef(firestore, bookingId),
        transaction,
      );
      (await loadRoster(transaction, firestore, booking)).deleteRider(id);
    });
  });
}
