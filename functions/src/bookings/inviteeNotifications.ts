import type {Firestore} from 'firebase-admin/firestore';
import {formatBookingWindow} from '../../../domain/booking/bookingFormat';
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, type Writer} from '../core/firestore';
import {getUserRef, loadUserLocale} from '../data/users';
import {formatLinkUrl} from '../mail/renderMail';
import {
  getUnlockParagraphs,
  queueBookingNotification,
} from './bookingNotifications';

/** `user` is null while no account has the rider's address. */
interface Invitee {
  rider: BookingRider;
  user: User | null;
  /** The organizer's when `user` is null. */
  locale: Locale;
}

export async function loadInvitee(
  firestore: Firestore,
  booking: Booking,
  rider: BookingRider,
): Promise<Invitee> {
  const user = rider.userId
    ? (await getUserRef(firestore, rider.userId).get()).data()
    : null;
  const locale = user
    ? getUserLocale(user)
    : await loadUserLocale(firestore, booking.organizerId);
  return {rider, user: user ?? null, locale};
}

export function loadInvitees(
  firestore: Firestore,
  booking: Booking,
  riders: BookingRider[],
): Promise<Invitee[]> {
  return Promise.all(
    riders.map(rider => loadInvitee(firestore, booking, rider)),
  );
}

/** The first invite has the rider's id, and each later one needs its own `notificationId`. */
export function queueInvite(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  {rider, user, locale}: Invitee,
  notificationId = rider.id,
): void {
  const {t} = locale;
  queueBookingNotification(locale, writer, dependencies, booking, {
    id: notificationId,
    email: rider.email,
    user,
    title: t('messages.invite.title'),
    body: t('messages.invite.body', {organizerName: booking.organizerName}),
    extraParagraphs: [
      ...getUnlockParagraphs(locale, booking, dependencies.getCurrentTimeMs()),
      t('messages.invite.signIn', {email: rider.email}),
    ],
    link: {
      label: t('messages.invite.link'),
      url: formatLinkUrl(dependencies, {kind: 'invite', id: rider.id}),
    },
  });
}

export function queueInviteeCancellation(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  {rider, user, locale}: Invitee,
): void {
  const {t} = locale;
  const window = formatBookingWindow(locale, booking);
  queueBookingNotification(locale, writer, dependencies, booking, {
    id: deriveDocumentId('cancellation', rider.id, String(rider.invitedAt)),
    email: user?.email ?? rider.email,
    user,
    title: t('messages.invite.cancelled.title'),
    body: booking.isNoShow
      ? t('messages.invite.cancelled.noShow', {window})
      : t('messages.invite.cancelled.byOrganizer', {
          organizerName: booking.organizerName,
          window,
        }),
  });
}
