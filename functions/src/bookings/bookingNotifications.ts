import {compact} from 'es-toolkit';
import {formatDeclineReason} from '../../../domain/billing/declineReason';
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
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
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
  /** `extraParagraphs` and `link` appear only in the mail. */
  extraParagraphs?: string[];
  link?: MailMessage['link'];
}

export function getBookingRows(locale: Locale, booking: Booking) {
  const {t} = locale;
  return [
    {
      label: t('messages.booking.window'),
      value: formatBookingWindow(locale, booking),
    },
    {label: t('messages.booking.fleet'), value: booking.fleetName},
    {
      label: t('messages.booking.bikes'),
      value: formatBookedBikes(locale, booking),
    },
  ];
}

/** The location, hours and requirements of an unlock. */
export function getUnlockParagraphs(
  locale: Locale,
  booking: Booking,
  nowMs: number,
): string[] {
  const {t} = locale;
  return compact([
    t('messages.booking.pickup', {
      instruction: formatPickupInstruction(locale, booking),
    }),
    formatUnlockHours(locale, booking, nowMs),
    booking.requiresId && t('booking.conditions.idRequired'),
  ]);
}

export function queueBookingNotification(
  locale: Locale,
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
      language: locale.language,
      subject: title,
      heading: title,
      paragraphs: [body, ...extraParagraphs],
      rows: getBookingRows(locale, booking),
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
  const locale = getUserLocale(organizer);
  const {t} = locale;
  const {id, payMode, timezone, createdAt} = booking;
  queueBookingNotification(locale, writer, dependencies, booking, {
    id: deriveDocumentId('confirmation', id),
    email: organizer.email,
    user: null,
    title: t('messages.booking.confirmed.title'),
    body:
      payMode === 'prepaid'
        ? t('messages.booking.confirmed.prepaid', {
            deadline: formatDeadlineDate(
              locale,
              getRefundDeadline(booking, createdAt),
              timezone,
            ),
          })
        : t('messages.booking.confirmed.payAtUnlock', {
            deadline: formatDeadlineDate(
              locale,
              getUnlockDeadline(booking),
              timezone,
            ),
          }),
    extraParagraphs: getUnlockParagraphs(locale, booking, createdAt),
    link: getBookingLink(locale, dependencies, booking),
  });
}

export function queueOrganizerCancellation(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  organizer: User,
): void {
  const locale = getUserLocale(organizer);
  const {t} = locale;
  queueBookingNotification(locale, writer, dependencies, booking, {
    id: deriveDocumentId('cancellation', booking.id),
    email: organizer.email,
    user: booking.isNoShow ? organizer : null,
    title: t('messages.booking.cancelled.title'),
    body: getCancellationBody(locale, booking),
    link: getBookingLink(locale, dependencies, booking),
  });
}

export function queueDeclineNotification(
  writer: Writer,
  dependencies: Dependencies,
  booking: Booking,
  decline: {id: string; organizer: User; declineReason: string},
): void {
  const {id, organizer} = decline;
  const locale = getUserLocale(organizer);
  const {t} = locale;
  const declineReason = formatDeclineReason(locale, decline.declineReason);
  queueBookingNotification(locale, writer, dependencies, booking, {
    id,
    email: organizer.email,
    user: organizer,
    title: t('messages.booking.declined.title'),
    body:
      booking.payMode === 'prepaid'
        ? t('messages.booking.declined.prepaid', {declineReason})
        : t('messages.booking.declined.payAtUnlock', {declineReason}),
  });
}

function getCancellationBody(
  {t}: Locale,
  {isNoShow, isPaid, payMode}: Booking,
): string {
  if (isNoShow) {
    return t('messages.booking.cancelled.noShow');
  }
  return isPaid || payMode === 'prepaid'
    ? t('messages.booking.cancelled.refunded')
    : t('messages.booking.cancelled.unpaid');
}

function getBookingLink(
  {t}: Locale,
  dependencies: Dependencies,
  {id}: Booking,
) {
  return {
    label: t('messages.booking.link'),
    url: formatLinkUrl(dependencies, {kind: 'booking', id}),
  };
}
