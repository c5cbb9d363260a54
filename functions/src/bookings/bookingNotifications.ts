import {compact} from 'es-toolkit';
import {
  getRefundDeadline,
  getUnlockDeadline,
} from '../../../domain/booking/booking';
import {
  formatPickupInstruction,
  formatUnlockHours,
} from '../../../domain/booking/bookingConditions';
import {
  formatBookedBikes,
  formatBookingWindow,
  formatDeadlineDate,
} from '../../../domain/booking/bookingFormat';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {Booking} from '../../../domain/schemas/booking';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, type Writer} from '../core/firestore';
import {queueMail} from '../mail/outbox';
import {formatLinkUrl} from '../mail/renderMail';
import {queueNotification} from '../notifications/queueNotification';

interface BookingNotification {
  /** Unique to its cause. */
  id: string;
  email: string;
  /** Null sends only the mail. */
  user: User | null;
  title: string;
  body: string;
  /** These two appear only in the mail. */
  extraParagraphs?: string[];
  link?: MailMessage['link'];
}

export function getBookingRows(booking: Booking) {
  return [
    {label: 'When', value: formatBookingWindow(DEFAULT_LOCALE, booking)},
    {label: 'Fleet', value: booking.fleetName},
    {label: 'Bikes', value: formatBookedBikes(DEFAULT_LOCALE, booking)},
  ];
}

/** The location, hours and requirements of an unlock. */
export function getUnlockParagraphs(booking: Booking, nowMs: number): string[] {
  return compact([
    `${formatPickupInstruction(DEFAULT_LOCALE, booking)}. The app’s map shows where they are.`,
    formatUnlockHours(DEFAULT_LOCALE, booking, nowMs),
    booking.requiresId && DEFAULT_LOCALE.t('booking.conditions.idRequired'),
  ]);
}

export function queueBookingNotification(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  {
    id,
    email,
    user,
    title,
    body,
    extraParagraphs = [],
    link,
  }: BookingNotification,
): void {
  queueMail(writer, dependencies, {
    id,
    userId: booking.organizerId,
    message: {
      to: email,
      subject: title,
      heading: title,
      paragraphs: [body, ...extraParagraphs],
      rows: getBookingRows(booking),
      ...(link && {link}),
    },
  });
  if (user) {
    queueNotification(writer, dependencies, user, {
      id,
      category: 'booking',
      title,
      body,
      // Never the invite's link, which accepts by being opened.
      target: {kind: 'booking', id: booking.id},
      mentionedUserId: booking.organizerId,
    });
  }
}

export function queueConfirmationMail(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  organizer: User,
): void {
  const {id, payMode, timezone, createdAt} = booking;
  queueBookingNotification(writer, dependencies, booking, {
    id: deriveDocumentId('confirmation', id),
    email: organizer.email,
    user: null,
    title: 'Your booking is confirmed',
    body:
      payMode === 'prepaid'
        ? `It’s paid for. You can cancel for a full refund until ${formatDeadlineDate(DEFAULT_LOCALE, getRefundDeadline(booking, createdAt), timezone)}.`
        : `You pay at the first unlock. If nobody unlocks by ${formatDeadlineDate(DEFAULT_LOCALE, getUnlockDeadline(booking), timezone)}, it’s cancelled at no cost.`,
    extraParagraphs: getUnlockParagraphs(booking, createdAt),
    link: getBookingLink(dependencies, booking),
  });
}

export function queueOrganizerCancellation(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  organizer: User,
): void {
  queueBookingNotification(writer, dependencies, booking, {
    id: deriveDocumentId('cancellation', booking.id),
    email: organizer.email,
    user: booking.isNoShow ? organizer : null,
    title: 'Your booking was cancelled',
    body: getCancellationBody(booking),
    link: getBookingLink(dependencies, booking),
  });
}

export function queueDeclineNotification(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  decline: {id: string; organizer: User; declineReason: string},
): void {
  const {id, organizer, declineReason} = decline;
  queueBookingNotification(writer, dependencies, booking, {
    id,
    email: organizer.email,
    user: organizer,
    title: 'Your booking payment was declined',
    body:
      booking.payMode === 'prepaid'
        ? `${declineReason} The bikes were not booked and nothing was charged.`
        : `${declineReason} Your riders can’t unlock until it’s paid. Choose another card in your Wallet, or unlock the first bike yourself.`,
  });
}

function getCancellationBody({isNoShow, isPaid, payMode}: Booking): string {
  if (isNoShow) {
    return 'Nobody unlocked a bike in time, so the bikes were released. You pay nothing.';
  }
  return isPaid || payMode === 'prepaid'
    ? 'Everything you paid goes back to where it came from. A card refund can take a few days to appear.'
    : 'You pay nothing.';
}

function getBookingLink(dependencies: Dependencies, {id}: Booking) {
  return {
    label: 'Open the booking',
    url: formatLinkUrl(dependencies, {kind: 'booking', id}),
  };
}
