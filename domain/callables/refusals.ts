import type {AccountRefusalReason} from './account';
import type {AuthRefusalReason} from './auth';
import type {BikeRefusalReason} from './bikes';
import type {BookingRefusalReason} from './bookings';
import type {LocationShareRefusalReason} from './locationShares';
import type {PaymentAuthentication, PaymentRefusalReason} from './payments';
import type {PhotoRefusalReason} from './photos';
import type {ReservationRefusalReason} from './reservations';
import type {RideRefusalReason} from './rides';
import type {SupportRefusalReason} from './support';

/** Reasons that callables of any area return. */
export type CommonRefusalReason =
  | 'unauthenticated'
  | 'invalid_input'
  | 'rate_limited'
  | 'server_busy'
  | 'account_not_found'
  | 'fleet_not_found'
  | 'fleet_unavailable'
  | 'pricing_unavailable';

export type RefusalReason =
  | CommonRefusalReason
  | AccountRefusalReason
  | AuthRefusalReason
  | BikeRefusalReason
  | BookingRefusalReason
  | LocationShareRefusalReason
  | PaymentRefusalReason
  | PhotoRefusalReason
  | ReservationRefusalReason
  | RideRefusalReason
  | SupportRefusalReason;

/** Values that the rider's message for a refusal may include. */
export interface RefusalValues {
  /** The card processor's explanation, written for riders. */
  declineReason?: string;
  /** Set with `authentication_required`. */
  authentication?: PaymentAuthentication;
  retryAfterSeconds?: number;
  /** Attempts or bikes that remain. */
  remainingCount?: number;
  /** The address that the refusal concerns, such as one invitee of several. */
  email?: string;
  /** The path of the input field that failed validation. */
  field?: string;
}

/** The `details` of every HttpsError that a callable throws. */
export interface Refusal extends RefusalValues {
  reason: RefusalReason;
}
