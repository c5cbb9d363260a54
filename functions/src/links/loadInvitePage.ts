import type {Firestore} from 'firebase-admin/firestore';
import {getInviteBlocker} from '../../../domain/booking/booking';
import {applyFleetConditions} from '../../../domain/booking/bookingConditions';
import {formatAppUrl} from '../../../domain/links';
import type {Locale} from '../../../domain/localization/locale';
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

/** The public page of `/invite/{inviteId}`. Null for an unknown `inviteId`. */
export async function loadInvitePage(
  locale: Locale,
  {firestore, getCurrentTimeMs}: Dependencies,
  inviteId: string,
): Promise<PageContent | null> {
  const {t} = locale;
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
        heading: t('pages.invite.cancelled.heading'),
        paragraphs: [t('pages.invite.cancelled.body')],
      };
    case 'booking_ended':
      return {
        heading: t('pages.invite.ended.heading'),
        paragraphs: [t('pages.invite.ended.body')],
      };
    case null: {
      const fleet = await findValidFleet(firestore, booking.fleetId);
      return {
        heading: t('pages.invite.heading', {
          organizerName: booking.organizerName,
        }),
        paragraphs: [
          ...getUnlockParagraphs(
            locale,
            applyFleetConditions(booking, fleet),
            getCurrentTimeMs(),
          ),
          t('pages.invite.install'),
        ],
        rows: getBookingRows(locale, booking),
        link: {
          label: t('pages.openApp'),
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
