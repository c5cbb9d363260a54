import {
  calculateBookingPrice,
  getMaxInviteCount,
} from '../../../domain/booking/booking';
import {
  getBookingWindow,
  getDayCount,
  getPeriodBlocker,
} from '../../../domain/booking/bookingWindow';
import type {BookingDraft} from '../../../domain/callables/bookings';
import type {BookingTerms} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {
  getOperatorRef,
  getPricingRef,
  loadAccessibleFleet,
} from '../data/fleets';
import {findInvitee} from './findInvitee';

/** Checks and prices `draft`. Capacity and payment are left to the caller. */
export async function loadBookingOffer(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
  {fleetId, bikeType, quantity, period, payMode, riderEmails}: BookingDraft,
) {
  const [fleet, pricingSnapshot] = await Promise.all([
    loadAccessibleFleet(firestore, userId, fleetId),
    getPricingRef(firestore, fleetId, bikeType).get(),
  ]);
  const pricing = pricingSnapshot.data();
  if (!pricing) {
    throw createRequestError(
      'booking_type_not_offered',
      `Fleet ${fleetId} has no pricing for bikeType ${bikeType}`,
    );
  }
  const blocker = getPeriodBlocker(period, fleet, getCurrentTimeMs());
  if (blocker) {
    throw createRequestError(
      blocker,
      `Period ${JSON.stringify(period)} cannot be booked`,
    );
  }
  if (riderEmails.length > getMaxInviteCount({quantity})) {
    throw createRequestError(
      'invite_limit_reached',
      `${riderEmails.length} riderEmails and the organizer exceed quantity ${quantity}`,
    );
  }

  const [operator, invitees] = await Promise.all([
    loadRequiredDocument(getOperatorRef(firestore, fleet.operatorId)),
    Promise.all(
      riderEmails.map(email => findInvitee(firestore, userId, fleet, email)),
    ),
  ]);
  const size = {kind: period.kind, dayCount: getDayCount(period), quantity};
  const terms: BookingTerms = {
    ...size,
    ...getBookingWindow(period, fleet.timezone),
    fleetId,
    fleetName: fleet.name,
    timezone: fleet.timezone,
    operator,
    bikeType,
    payMode,
    priceCents: calculateBookingPrice(pricing, size),
  };
  return {terms, invitees, fleet, pricing};
}
