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
import {isBookable} from '../../../domain/schemas/pricing';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {loadUser} from '../data/users';
import {loadFleet, loadOperator, loadPricing} from '../fleets/loadDocuments';
import {assertCanBeInvited, findInvitee} from './findInvitee';

/** Validates and prices `draft`. The caller checks capacity and payment. */
export async function loadBookingOffer(
  dependencies: Dependencies,
  userId: string,
  {fleetId, bikeType, quantity, period, payMode, riderEmails}: BookingDraft,
) {
  const {firestore, getCurrentTimeMs} = dependencies;
  const [organizer, fleet, invitees] = await Promise.all([
    loadUser(firestore, userId),
    loadFleet(dependencies, userId, fleetId),
    Promise.all(riderEmails.map(email => findInvitee(firestore, email))),
  ]);
  const [operator, pricing] = await Promise.all([
    loadOperator(dependencies, fleet),
    loadPricing(dependencies, fleetId, bikeType),
    Promise.all(
      invitees.map(invitee =>
        assertCanBeInvited(firestore, userId, fleet, invitee),
      ),
    ),
  ]);
  if (!isBookable(pricing)) {
    throw createRequestError(
      'booking_type_not_offered',
      `Fleet ${fleetId} has no booking prices for bikeType ${bikeType}`,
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

  const size = {kind: period.kind, dayCount: getDayCount(period), quantity};
  const terms: BookingTerms = {
    ...size,
    ...getBookingWindow(period, fleet.timezone),
    fleetId,
    fleetName: fleet.name,
    timezone: fleet.timezone,
    hours: fleet.hours,
    requiresId: fleet.requiresId,
    operator,
    bikeType,
    payMode,
    priceCents: calculateBookingPrice(pricing, size),
  };
  return {terms, organizer, invitees, fleet, pricing};
}
