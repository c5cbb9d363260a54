import type {Firestore} from 'firebase-admin/firestore';
import {
  getInviteBlocker,
  getMaxInviteCount,
} from '../../../domain/booking/booking';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getBookingRef, getRiderRef, getRidersRef} from '../data/bookings';

export function assertAcceptsRiders(booking: Booking, nowMs: number): void {
  const blocker = getInviteBlocker(booking, nowMs);
  if (blocker) {
    throw createRequestError(blocker, `Booking ${booking.id} takes no riders`);
  }
}

/** The fields of the booking that derive from its rider documents. */
export function getRiderIdFields(
  organizerId: string,
  riders: BookingRider[],
): Pick<Booking, 'riderUserIds' | 'pendingUserIds'> {
  const memberIds = [organizerId, ...getUserIds(riders, 'accepted')];
  const pendingUserIds = getUserIds(riders, 'sent').filter(
    userId => !memberIds.includes(userId),
  );
  return {riderUserIds: [...memberIds, ...pendingUserIds], pendingUserIds};
}

/**
 * Reads the riders who hold one of the booking's bikes. After the last read, one
 * call of `saveRider` or `deleteRider` changes a rider and the booking together.
 */
export async function loadRoster(
  transaction: Transaction,
  firestore: Firestore,
  booking: Booking,
) {
  const {docs} = await transaction.get(
    getRidersRef(firestore, booking.id).where('inviteState', '!=', 'declined'),
  );
  const riders = docs.map(document => document.data());

  function updateBooking(inviteId: string, replacements: BookingRider[]) {
    const newRiders = [
      ...riders.filter(({id}) => id !== inviteId),
      ...replacements,
    ];
    if (newRiders.length > getMaxInviteCount(booking)) {
      throw createRequestError(
        'invite_limit_reached',
        `Booking ${booking.id} has quantity ${booking.quantity}`,
      );
    }
    transaction.update(
      getBookingRef(firestore, booking.id),
      getRiderIdFields(booking.organizerId, newRiders),
    );
  }

  return {
    riders,
    saveRider(rider: BookingRider): void {
      updateBooking(rider.id, rider.inviteState === 'declined' ? [] : [rider]);
      transaction.set(getRiderRef(firestore, rider.id), rider);
    },
    deleteRider(inviteId: string): void {
      updateBooking(inviteId, []);
      transaction.delete(getRiderRef(firestore, inviteId));
    },
  };
}

function getUserIds(
  riders: BookingRider[],
  inviteState: BookingRider['inviteState'],
): string[] {
  return riders
    .filter(rider => rider.inviteState === inviteState)
    .flatMap(rider => rider.userId ?? []);
}
