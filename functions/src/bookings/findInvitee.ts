import type {Firestore} from 'firebase-admin/firestore';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import type {Fleet} from '../../../domain/schemas/fleet';
import {createRequestError} from '../core/requestError';
import {deriveInviteId} from '../data/bookings';
import {canAccessFleet} from '../data/fleets';
import {findUserIdByEmail} from '../data/users';

type InviteeAddress = Pick<BookingRider, 'email' | 'userId'>;

export async function findInvitee(
  firestore: Firestore,
  email: string,
): Promise<InviteeAddress> {
  return {email, userId: await findUserIdByEmail(firestore, email)};
}

export async function assertCanBeInvited(
  firestore: Firestore,
  organizerId: string,
  fleet: Fleet,
  {email, userId}: InviteeAddress,
): Promise<void> {
  if (userId === organizerId) {
    throw createRequestError(
      'invitee_is_organizer',
      `Email ${email} is the organizer's`,
      {email},
    );
  }
  const hasAccess = userId
    ? await canAccessFleet(firestore, userId, fleet)
    : !fleet.private;
  if (!hasAccess) {
    throw createRequestError(
      'invitee_without_access',
      `Email ${email} has no FleetAccess to fleet ${fleet.id}`,
      {email},
    );
  }
}

export function createRiderDocument(
  booking: Pick<Booking, 'id' | 'windowEnd'>,
  {email, userId}: InviteeAddress,
  nowMs: number,
): BookingRider {
  return {
    id: deriveInviteId(booking.id, email),
    bookingId: booking.id,
    email,
    userId,
    inviteState: 'sent',
    invitedAt: nowMs,
    windowEnd: booking.windowEnd,
  };
}
