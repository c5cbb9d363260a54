import type {Firestore} from 'firebase-admin/firestore';
import {formatBookingWindow} from '../../../domain/booking/bookingFormat';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, type Writer} from '../core/firestore';
import {getUserRef} from '../data/users';
import {formatLinkUrl} from '../mail/renderMail';
import {
  getUnlockParagraphs,
  queueBookingNotification,
} from './bookingNotifications';

/** `user` is null while no account has the rider's address. */
export interface Invitee {
  rider: BookingRider;
  user: User | null;
}

export async function loadInvitee(
  firestore: Firestore,
  rider: BookingRider,
): Promise<Invitee> {
  const user = rider.userId
    ? (await getUserRef(firestore, rider.userId).get()).data()
    : null;
  return {rider, user: user ?? null};
}

export function loadInvitees(
  firestore: Firestore,
  riders: BookingRider[],
): Promise<Invitee[]> {
  return Promise.all(riders.map(rider => loadInvitee(firestore, rider)));
}

/** The first invite has the rider's id, and each later one needs its own `notificationId`. */
export function queueInvite(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  {rider, user}: Invitee,
  notificationId = rider.id,
): void {
  queueBookingNotification(writer, dependencies, booking, {
    id: notificationId,
    email: rider.email,
    user,
    title: 'You’re invited to a group ride',
    body: `${booking.organizerName} booked a bike for you on Anyspoke and is paying for it.`,
    extraParagraphs: [
      ...getUnlockParagraphs(booking, dependencies.getCurrentTimeMs()),
      `Sign in to the app as ${rider.email} to join.`,
    ],
    link: {
      label: 'Open the invite',
      url: formatLinkUrl(dependencies, {kind: 'invite', id: rider.id}),
    },
  });
}

export function queueInviteeCancellation(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  {rider, user}: Invitee,
): void {
  const window = formatBookingWindow(DEFAULT_LOCALE, booking);
  queueBookingNotification(writer, dependencies, booking, {
    id: deriveDocumentId('cancellation', rider.id, String(rider.invitedAt)),
    email: user?.email ?? rider.email,
    user,
    title: 'Your group ride was cancelled',
    body: booking.isNoShow
      ? `Nobody unlocked a bike in time, so the booking for ${window} was cancelled.`
      : `${booking.organizerName} cancelled the bike booked for you for ${window}.`,
  });
}
