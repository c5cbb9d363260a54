import type {Firestore} from 'firebase-admin/firestore';
import {getInviteBlocker} from '../../../domain/booking/booking';
import {applyFleetConditions} from '../../../domain/booking/bookingConditions';
import {formatAppUrl} from '../../../domain/links';
import {fleetSchema} from '../../../domain/schemas/fleet';
import {
  getBookingRows,
  getUnlockParagraphs,
} from '../bookings/bookingNotifications';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {getBookingRef, getRiderRef} from '../data/bookings';
import {getFleetsRef} from '../data/fleets';
import type {PageContent} from '../mail/renderMail';

/** What a browser shows when the app did not take the link. Null for an unknown invite. */
export async function loadInvitePage(
  {firestore, getCurrentTimeMs}: Dependencies,
  inviteId: string,
): Promise<PageContent | null> {
  const rider = (await getRiderRef(firestore, inviteId).get()).data();
  if (!rider) {
    return null;
  }
  const booking = await loadRequiredDocument(
    getBookingRef(firestore, rider.bookingId),
  );
  switch (getInviteBlocker(booking, getCurrentTimeMs())) {
    case 'booking_payment_pending':
      return null;
    case 'booking_cancelled':
      return {
        heading: 'This ride was cancelled',
        paragraphs: ['The booking was cancelled.'],
      };
    case 'booking_ended':
      return {
        heading: 'This ride has ended',
        paragraphs: ['The time of the booking has passed.'],
      };
    case null: {
      const fleet = await findValidFleet(firestore, booking.fleetId);
      return {
        heading: `${booking.organizerName} invited you to ride`,
        paragraphs: [
          ...getUnlockParagraphs(
            applyFleetConditions(booking, fleet),
            getCurrentTimeMs(),
          ),
          'No app yet? Install Anyspoke on your phone and sign in with the address that got the invite. It will be waiting under Trips.',
        ],
        rows: getBookingRows(booking),
        link: {
          label: 'Open in Anyspoke',
          url: formatAppUrl({kind: 'invite', id: inviteId}),
        },
      };
    }
  }
}

/** Unlike `validateDocument`, writes nothing for an invalid fleet. */
async function findValidFleet(firestore: Firestore, fleetId: string) {
  const snapshot = await getFleetsRef(firestore)
    .withConverter(null)
    .doc(fleetId)
    .get();
  return fleetSchema.safeParse({...snapshot.data(), id: fleetId}).data;
}
