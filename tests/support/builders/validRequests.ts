import {PLATFORM_PAY_TEST_TOKEN} from '../../../dev/fakes/fakePlatformPay';
import bikePhoto from '../../../dev/fakes/photos/bike.json';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {
  type CallableName,
  type CallableRequest,
  callables,
} from '../../../domain/callables';
import {buildBookingDraft} from './booking';
import {buildEndDetails, RIDE_STARTED_AT} from './ride';

export const CALLABLE_NAMES = Object.keys(callables) as CallableName[];

export const MISSING_IDS = {
  fleetId: 'missing-fleet',
  bikeId: 'missing-bike',
  bookingId: 'missing-booking',
  inviteId: 'missing-booking_invite',
  openRideId: 'missing-ride',
  endedRideId: 'missing-ride',
  receiptId: 'missing-receipt',
  reservationId: 'missing-reservation',
  shareId: 'missing-share',
  ticketId: 'missing-ticket',
  paymentMethodId: 'missing-method',
  frontPhotoId: 'missing-photo',
  selfiePhotoId: 'missing-photo',
  problemPhotoId: 'missing-photo',
};

/** One document of each kind that a request can name. */
export type DocumentIds = typeof MISSING_IDS;

/** One request for each callable. Client-made ids are the same for every user. */
export function buildValidRequests(ids: DocumentIds = MISSING_IDS): {
  [Name in CallableName]: CallableRequest<Name>;
} {
  const {fleetId, bikeId, bookingId, paymentMethodId} = ids;
  const requestId = 'request-1';
  const email = 'viewer@example.com';
  const draft = buildBookingDraft({fleetId, quantity: 2, riderEmails: [email]});
  return {
    addTicketMessage: {requestId, ticketId: ids.ticketId, body: 'Any news?'},
    cancelBooking: {bookingId},
    cancelReservation: {reservationId: ids.reservationId},
    claimInvites: {},
    completeSafetyWalkthrough: {},
    confirmEmailChange: {requestId, email, code: '123456'},
    createBooking: {
      ...draft,
      requestId,
      expectedTotalCents: 5000,
      expectedCardCents: 5000,
    },
    createCardSession: {requestId},
    createLocationShare: {requestId, rideId: ids.openRideId, email},
    createTicket: {
      requestId,
      rideId: ids.endedRideId,
      subject: 'Receipt',
      body: 'Where is it?',
    },
    deleteAccount: {},
    emailReceipt: {requestId, receiptId: ids.receiptId},
    emailStatement: {requestId, month: '2027-05'},
    findBikeByCode: {code: '04217'},
    finishPaymentAuthentication: {receiptId: ids.receiptId},
    getBookingQuote: draft,
    getCardProcessorName: {},
    getServerTime: {},
    getRideSession: {rideId: ids.openRideId},
    inviteRider: {requestId, bookingId, email},
    payOutstandingBalance: {},
    removePaymentMethod: {paymentMethodId},
    removeRider: {inviteId: ids.inviteId},
    reportProblem: {
      requestId,
      fleetId,
      bikeId,
      photoId: ids.problemPhotoId,
      category: 'brakes',
      text: '',
    },
    requestEmailChange: {email},
    requestSignInCode: {email},
    reserveBike: {requestId, fleetId, bikeId},
    respondToInvite: {inviteId: ids.inviteId, response: 'accepted'},
    revokeLocationShare: {shareId: ids.shareId},
    saveCoupon: {requestId, code: 'SPRING10'},
    savePaymentMethod: {
      requestId,
      kind: 'google_pay',
      token: PLATFORM_PAY_TEST_TOKEN,
    },
    setDefaultPaymentMethod: {paymentMethodId},
    signAgreement: {
      version: CURRENT_AGREEMENT_VERSION,
      signedName: 'Test Rider',
    },
    startRide: {requestId, fleetId, bikeId, bookingId, startPhotoId: 'photo-1'},
    submitFeedback: {
      rideId: ids.endedRideId,
      stars: 3,
      tags: ['brakes'],
      note: '',
    },
    submitIdCheck: {
      requestId,
      frontPhotoId: ids.frontPhotoId,
      selfiePhotoId: ids.selfiePhotoId,
    },
    submitRideEvent: {
      rideId: ids.openRideId,
      event: {
        kind: 'stuck_lock',
        reportedAt: RIDE_STARTED_AT,
        endDetails: buildEndDetails({endPhotoId: 'photo-1'}),
      },
    },
    uploadPhoto: {...bikePhoto, photoId: 'photo-1', kind: 'ride_start'},
    verifySignInCode: {requestId, email, code: '123456'},
  };
}
