import {formatCount} from '../../../domain/localization/format';
import {
  convertToRequestFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {accountMessages, authMessages} from './account';
import {bookingMessages} from './bookings';
import type {MessageTable} from './messageTable';
import {paymentMessages} from './payments';
import {
  bikeMessages,
  locationShareMessages,
  reservationMessages,
  rideMessages,
} from './rides';
import {photoMessages, supportMessages} from './support';

const MESSAGES: MessageTable<RequestFailure['reason']> = {
  no_connection: 'You’re offline. Check your connection and try again.',
  no_reply: 'We couldn’t reach Anyspoke. Try again.',
  not_sent: 'You’re offline, so nothing was sent. Reconnect and try again.',
  outcome_unknown:
    'No reply yet, so this may have gone through. It’s safe to try again.',
  unexpected: 'Something went wrong. Try again.',
  unauthenticated: 'We couldn’t confirm that it’s you. Try again.',
  invalid_input: 'Something you entered isn’t valid. Check it and try again.',
  rate_limited: ({retryAfterSeconds = 60}) =>
    `Too many tries. Try again in ${formatDelay(retryAfterSeconds)}.`,
  server_busy: 'Anyspoke is very busy. Try again in a moment.',
  account_not_found: 'This account no longer exists.',
  fleet_not_found: 'This fleet isn’t available to you.',
  fleet_unavailable:
    'This fleet is unavailable until its operator corrects its details. Try another fleet.',
  pricing_unavailable:
    'This type of bike is unavailable until its operator corrects its price. Try another bike.',
  ...accountMessages,
  ...authMessages,
  ...bikeMessages,
  ...bookingMessages,
  ...locationShareMessages,
  ...paymentMessages,
  ...photoMessages,
  ...reservationMessages,
  ...rideMessages,
  ...supportMessages,
};

/** The rider's text for the error of any request. */
export function getFailureMessage(error: unknown): string {
  const failure = convertToRequestFailure(error);
  // A newer server can return a reason that this release does not know.
  const message = MESSAGES[failure.reason] ?? MESSAGES.unexpected;
  return typeof message === 'string' ? message : message(failure);
}

export function formatDelay(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}
