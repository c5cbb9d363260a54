import type {Firestore} from 'firebase-admin/firestore';
import {
  formatBookedBikes,
  formatBookingWindow,
} from '../../../domain/booking/bookingFormat';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, type Writer} from '../core/firestore';
import {getUserRef} from '../data/users';
import {queueMail} from '../mail/outbox';
import {formatLinkUrl} from '../mail/renderMail';
import {queueNotification} from '../notifications/queueNotification';

/** `user` is null while no account has the rider's address. */
interface Invitee {
  rider: BookingRider;
  user: User | null;
}

interface BookingNotification {
  /** Unique to its cause. */
  id: string;
  email: string;
  user: User | null;
  title: string;
  body: string;
  /** Adds the invite's link. */
  inviteId?: string;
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

export function getBookingRows(booking: Booking) {
  return [
    {label: 'When', value: formatBookingWindow(booking)},
    {label: 'Fleet', value: booking.fleetName},
    {label: 'Bikes', value: formatBookedBikes(booking)},
  ];
}

export function createInviteNotification(
  id: string,
  {organizerName}: Booking,
  {rider, user}: Invitee,
): BookingNotification {
  return {
    id,
    email: rider.email,
    user,
    title: 'You’re invited to a group ride',
    body: `${organizerName} booked a bike for you on Anyspoke and is paying for it.`,
    inviteId: rider.id,
  };
}

export function createCancellationNotification(
  booking: Booking,
  {rider, user}: Invitee,
): BookingNotification {
  return {
    id: deriveDocumentId('cancellation', rider.id, String(rider.invitedAt)),
    email: user?.email ?? rider.email,
    user,
    title: 'Your group ride was cancelled',
    body: `${booking.organizerName} cancelled the bike booked for you for ${formatBookingWindow(booking)}.`,
  };
}

export function createDeclineNotification(
  id: string,
  {payMode}: Booking,
  organizer: User,
  declineReason: string,
): BookingNotification {
  const consequence =
    payMode === 'prepaid'
      ? 'The bikes were not booked and nothing was charged.'
      : 'Nobody can unlock a booked bike until you choose another card in your Wallet.';
  return {
    id,
    email: organizer.email,
    user: organizer,
    title: 'Your booking payment was declined',
    body: `${declineReason} ${consequence}`,
  };
}

/** Sends an email, and a notification too when the recipient has an account. */
export function queueBookingNotification(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  {id, email, user, title, body, inviteId}: BookingNotification,
): void {
  const target = inviteId
    ? ({kind: 'invite', id: inviteId} as const)
    : ({kind: 'booking', id: booking.id} as const);
  queueMail(writer, dependencies, {
    id,
    userId: booking.organizerId,
    message: {
      to: email,
      subject: title,
      heading: title,
      paragraphs: [body],
      rows: getBookingRows(booking),
      ...(inviteId && {
        paragraphs: [body, `Sign in to the app as ${email} to join.`],
        link: {
          label: 'Open the invite',
          url: formatLinkUrl(dependencies, target),
        },
      }),
    },
  });
  if (user) {
    queueNotification(writer, dependencies, user, {
      id,
      category: 'booking',
      title,
      body,
      target,
      mentionedUserId: booking.organizerId,
    });
  }
}

/** The invites of a booking that has just been confirmed. */
export function queueFirstInvites(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  invitees: Invitee[],
): void {
  for (const invitee of invitees) {
    const notification = createInviteNotification(
      invitee.rider.id,
      booking,
      invitee,
    );
    queueBookingNotification(writer, dependencies, booking, notification);
  }
}
