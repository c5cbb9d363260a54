import type {CallableName} from '../../../domain/callables';
import type {RefusalReason} from '../../../domain/callables/refusals';
import type {DocumentIds} from '../../support/builders/validRequests';

/** Ids that name a stored document. A fleet and its bike are another user's by being private. */
export const DOCUMENT_ID_ROWS: [
  name: CallableName,
  field: string,
  idKey: keyof DocumentIds,
  reason: RefusalReason,
][] = [
  ['addTicketMessage', 'ticketId', 'ticketId', 'ticket_not_found'],
  ['cancelBooking', 'bookingId', 'bookingId', 'booking_not_found'],
  [
    'cancelReservation',
    'reservationId',
    'reservationId',
    'reservation_not_found',
  ],
  ['createBooking', 'fleetId', 'fleetId', 'fleet_not_found'],
  ['createLocationShare', 'rideId', 'openRideId', 'ride_not_found'],
  ['createTicket', 'rideId', 'endedRideId', 'ride_not_found'],
  ['emailReceipt', 'receiptId', 'receiptId', 'receipt_not_found'],
  [
    'finishPaymentAuthentication',
    'receiptId',
    'receiptId',
    'receipt_not_found',
  ],
  ['getBookingQuote', 'fleetId', 'fleetId', 'fleet_not_found'],
  ['getRideSession', 'rideId', 'openRideId', 'ride_not_found'],
  ['inviteRider', 'bookingId', 'bookingId', 'booking_not_found'],
  [
    'removePaymentMethod',
    'paymentMethodId',
    'paymentMethodId',
    'payment_method_not_found',
  ],
  ['removeRider', 'inviteId', 'inviteId', 'booking_not_found'],
  ['reportProblem', 'fleetId', 'fleetId', 'fleet_not_found'],
  ['reportProblem', 'bikeId', 'bikeId', 'bike_not_found'],
  ['reportProblem', 'photoId', 'problemPhotoId', 'photo_not_found'],
  ['reserveBike', 'fleetId', 'fleetId', 'fleet_not_found'],
  ['reserveBike', 'bikeId', 'bikeId', 'bike_unavailable'],
  ['revokeLocationShare', 'shareId', 'shareId', 'share_not_found'],
  [
    'setDefaultPaymentMethod',
    'paymentMethodId',
    'paymentMethodId',
    'payment_method_not_found',
  ],
  ['startRide', 'fleetId', 'fleetId', 'fleet_not_found'],
  ['startRide', 'bikeId', 'bikeId', 'bike_unavailable'],
  ['startRide', 'bookingId', 'bookingId', 'booking_not_found'],
  ['submitFeedback', 'rideId', 'endedRideId', 'ride_not_found'],
  ['submitIdCheck', 'frontPhotoId', 'frontPhotoId', 'photo_not_found'],
  ['submitIdCheck', 'selfiePhotoId', 'selfiePhotoId', 'photo_not_found'],
  ['submitRideEvent', 'rideId', 'openRideId', 'ride_not_found'],
];

/** Ids that the app makes. The server scopes them to the caller, so two users may share one. */
export const CLIENT_ID_ROWS: [name: CallableName, fields: string[]][] = [
  ['addTicketMessage', ['requestId']],
  ['createBooking', ['requestId']],
  ['createCardSession', ['requestId']],
  ['createLocationShare', ['requestId']],
  ['createTicket', ['requestId']],
  ['emailReceipt', ['requestId']],
  ['emailStatement', ['requestId']],
  ['inviteRider', ['requestId']],
  ['reportProblem', ['requestId']],
  ['reserveBike', ['requestId']],
  ['saveCoupon', ['requestId']],
  ['savePaymentMethod', ['requestId']],
  ['startRide', ['requestId', 'startPhotoId']],
  ['submitIdCheck', ['requestId']],
  [
    'submitRideEvent',
    ['event.endDetails.endPhotoId', 'event.command.endDetails.endPhotoId'],
  ],
  ['uploadPhoto', ['photoId']],
];

export const OTHER_ID_PATHS = [
  // Compared only after the emailed code has matched.
  'confirmEmailChange.requestId',
  'verifySignInCode.requestId',
  // Compared only with the code record of the same address.
  'requestEmailChange.requestId',
  'requestSignInCode.requestId',
  // Each has a test of its own.
  'createTicket.bookingId',
  'respondToInvite.inviteId',
  'submitRideEvent.event.acknowledgement.rideId',
  'submitRideEvent.event.refusal.rideId',
];
