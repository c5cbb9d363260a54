import {FieldValue, Filter} from 'firebase-admin/firestore';
import {bookingRiderSchema} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {
  deleteDocuments,
  loadRequiredDocument,
  writeEachDocument,
} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {
  getBookingRef,
  getBookingsRef,
  getLeftBookingsQuery,
  getRidersRef,
} from '../data/bookings';
import {deleteRider} from './roster';

/** Keeps the user's bookings as financial records, without a name or invitees. */
export async function eraseBookings(
  dependencies: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const {firestore} = dependencies;
  await eraseInvites(dependencies, userId, email);
  await writeEachDocument(getLeftBookingsQuery(firestore, userId, 0), ({ref}) =>
    ref.update({
      [`acceptedAtByUserId.${userId}`]: FieldValue.delete(),
      [`leftAtByUserId.${userId}`]: FieldValue.delete(),
    }),
  );
  await writeEachDocument(
    getBookingsRef(firestore).where('organizerId', '==', userId).select(),
    async ({id, ref}) => {
      await deleteDocuments(getRidersRef(firestore, id));
      await ref.update({
        organizerName: '',
        riderUserIds: [],
        pendingUserIds: [],
        declinedUserIds: [],
        acceptedAtByUserId: {},
        leftAtByUserId: {},
      });
    },
  );
}

async function eraseInvites(
  dependencies: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const {firestore} = dependencies;
  const invites = firestore
    .collectionGroup('riders')
    .where(
      Filter.or(
        Filter.where('userId', '==', userId),
        Filter.where('email', '==', email),
      ),
    );
  await writeEachDocument(invites, async document => {
    const rider = bookingRiderSchema.parse(document.data());
    await runTransaction(firestore, async transaction => {
      const booking = await loadRequiredDocument(
        getBookingRef(firestore, rider.bookingId),
        transaction,
      );
      await deleteRider(transaction, dependencies, booking, rider);
    });
  });
}
