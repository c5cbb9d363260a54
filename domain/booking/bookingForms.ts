import {difference} from 'es-toolkit';
import {z} from 'zod';
import {bookingDraftSchema} from '../callables/bookings';
import {encodeValidationMessage} from '../localization/validationMessage';
import type {BookingKind, BookingPeriod} from '../schemas/booking';
import {getMaxInviteCount} from './booking';
import {emailListSchema} from './emailList';

/** A pasted list often includes the organizer, who already counts towards `quantity`. */
function createInviteeListSchema(organizerEmail: string) {
  return emailListSchema.transform(emails =>
    emails.filter(email => email !== organizerEmail),
  );
}

export function createBookingFormSchema(organizerEmail: string) {
  return bookingDraftSchema
    .extend({riderEmails: createInviteeListSchema(organizerEmail)})
    .superRefine((draft, context) => {
      const riderCount = draft.riderEmails.length;
      if (riderCount > getMaxInviteCount(draft)) {
        context.addIssue({
          code: 'custom',
          path: ['riderEmails'],
          message: encodeValidationMessage('validation.tooFewBikes', {
            count: riderCount,
            bikeCount: riderCount + 1,
          }),
        });
      }
    });
}

export function createInviteFormSchema(
  organizerEmail: string,
  {
    invitedEmails,
    freeBikeCount,
  }: {invitedEmails: string[]; freeBikeCount: number},
) {
  return z.object({
    riderEmails: createInviteeListSchema(organizerEmail).pipe(
      z
        .array(z.string())
        .min(1, encodeValidationMessage('validation.inviteeRequired'))
        .refine(
          emails => difference(emails, invitedEmails).length <= freeBikeCount,
          encodeValidationMessage('validation.tooManyInvitees', {
            count: freeBikeCount,
          }),
        ),
    ),
  });
}

/** Keeps the start date. In a form, '' stands for a value that is not chosen yet. */
export function changePeriodKind(
  period: BookingPeriod,
  kind: BookingKind,
): BookingPeriod {
  const {startDate} = period;
  if (kind === period.kind) {
    return period;
  }
  switch (kind) {
    case 'half_day':
      return {kind, startDate, startTime: ''};
    case 'full_day':
      return {kind, startDate};
    case 'multi_day':
      return {kind, startDate, endDate: ''};
  }
}

export function isChoosingEndDate(period: BookingPeriod): boolean {
  return (
    period.kind === 'multi_day' &&
    period.startDate !== '' &&
    period.endDate === ''
  );
}

/** For a multi-day period, a date after the first ends the range and any other starts a new one. */
export function selectPeriodDate(
  period: BookingPeriod,
  date: string,
): BookingPeriod {
  if (period.kind !== 'multi_day') {
    return {...period, startDate: date};
  }
  return isChoosingEndDate(period) && date > period.startDate
    ? {...period, endDate: date}
    : {...period, startDate: date, endDate: ''};
}
