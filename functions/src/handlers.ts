import type {CallableName} from '../../domain/callables';
import {applyIdReview, applyPendingIdReviews} from './account/applyIdReview';
import {deleteAccount} from './account/deleteAccount';
import {eraseAccount, retryAccountDeletions} from './account/eraseAccount';
import {completeSafetyWalkthrough, signAgreement} from './account/onboarding';
import {submitIdCheck} from './account/submitIdCheck';
import {confirmEmailChange} from './auth/confirmEmailChange';
import {requestEmailChange} from './auth/requestEmailChange';
import {requestSignInCode} from './auth/signIn';
import {
  completeFinishedBookings,
  finishPendingPrepayments,
} from './bookings/bookingJobs';
import {cancelBooking} from './bookings/cancelBooking';
import {claimInvites, signInAndClaimInvites} from './bookings/claimInvites';
import {createBooking} from './bookings/createBooking';
import {finishPaymentAuthentication} from './bookings/finishPaymentAuthentication';
import {getBookingQuote} from './bookings/getBookingQuote';
import {inviteRider} from './bookings/inviteRider';
import {removeRider} from './bookings/removeRider';
import {respondToInvite} from './bookings/respondToInvite';
import type {CallableHandler} from './core/callable';
import type {Dependencies} from './core/dependencies';
import {findBikeByCode} from './fleets/findBikeByCode';
import {
  backfillFleetSummaries,
  updateFleetSummary,
} from './fleets/fleetSummaries';
import {validateOperator, validatePricing} from './fleets/invalidDocuments';
import {
  repairParkingAreaCells,
  repairZoneCells,
} from './fleets/repairAreaCells';
import {deliverMail, retryPendingMail} from './mail/outbox';
import {applyAdjustment} from './payments/applyAdjustment';
import {createCardSession, getCardProcessorName} from './payments/cardEntry';
import {chargeNewPayment} from './payments/chargePayment';
import {emailReceipt} from './payments/emailReceipt';
import {emailStatement} from './payments/emailStatement';
import {payOutstandingBalance} from './payments/payOutstandingBalance';
import {reconcilePayments} from './payments/reconcilePayments';
import {removePaymentMethod} from './payments/removePaymentMethod';
import {saveCoupon} from './payments/saveCoupon';
import {savePaymentMethod} from './payments/savePaymentMethod';
import {sendCardRefund} from './payments/sendCardRefund';
import {setDefaultPaymentMethod} from './payments/setDefaultPaymentMethod';
import {uploadPhoto} from './photos/uploadPhoto';
import {applyOperatorCommand} from './rides/applyOperatorCommand';
import {getRideSession} from './rides/getRideSession';
import {createLocationShare} from './rides/locationShares/createLocationShare';
import {revokeLocationShare} from './rides/locationShares/revokeLocationShare';
import {reconcileRides} from './rides/reconcileRides';
import {cancelReservation} from './rides/reservations/cancelReservation';
import {getServerTime} from './rides/reservations/reservations';
import {reserveBike} from './rides/reservations/reserveBike';
import {startRide} from './rides/startRide';
import {submitRideEvent} from './rides/submitRideEvent';
import {addTicketMessage} from './support/addTicketMessage';
import {createTicket} from './support/createTicket';
import {
  forwardPendingReports,
  forwardProblemReport,
} from './support/forwardProblemReport';
import {notifyReportResolved} from './support/notifyReportResolved';
import {notifyStaffReply} from './support/notifyStaffReply';
import {reportProblem} from './support/reportProblem';
import {submitFeedback} from './support/submitFeedback';

/** Unauthenticated. Their handlers receive the caller's IP address instead of a user id. */
export const PUBLIC_CALLABLE_NAMES: CallableName[] = [
  'requestSignInCode',
  'verifySignInCode',
];

export const callableHandlers: {[Name in CallableName]: CallableHandler<Name>} =
  {
    addTicketMessage,
    cancelBooking,
    cancelReservation,
    claimInvites,
    completeSafetyWalkthrough,
    confirmEmailChange,
    createBooking,
    createCardSession,
    createLocationShare,
    createTicket,
    deleteAccount,
    emailReceipt,
    emailStatement,
    findBikeByCode,
    finishPaymentAuthentication,
    getBookingQuote,
    getCardProcessorName,
    getRideSession,
    getServerTime,
    inviteRider,
    payOutstandingBalance,
    removePaymentMethod,
    removeRider,
    reportProblem,
    requestEmailChange,
    requestSignInCode,
    reserveBike,
    respondToInvite,
    revokeLocationShare,
    saveCoupon,
    savePaymentMethod,
    setDefaultPaymentMethod,
    signAgreement,
    startRide,
    submitFeedback,
    submitIdCheck,
    submitRideEvent,
    uploadPhoto,
    verifySignInCode: signInAndClaimInvites,
  };

export interface Trigger {
  event: 'created' | 'updated' | 'written';
  collectionPath: string;
  /** Delivery is at-least-once, so a handler rereads the document and is idempotent. */
  handler(
    dependencies: Dependencies,
    documentId: string,
    pathParameters: Record<string, string>,
  ): Promise<unknown>;
}

export const triggers: Record<string, Trigger> = {
  applyAdjustment: {
    event: 'created',
    collectionPath: 'adjustments',
    handler: applyAdjustment,
  },
  applyIdReview: {
    event: 'updated',
    collectionPath: 'idChecks',
    handler: applyIdReview,
  },
  applyOperatorCommand: {
    event: 'created',
    collectionPath: 'operatorCommands',
    handler: applyOperatorCommand,
  },
  chargePayment: {
    event: 'created',
    collectionPath: 'payments',
    handler: chargeNewPayment,
  },
  deliverMail: {
    event: 'created',
    collectionPath: 'outgoingMail',
    handler: deliverMail,
  },
  eraseAccount: {
    event: 'created',
    collectionPath: 'accountDeletions',
    handler: eraseAccount,
  },
  forwardProblemReport: {
    event: 'created',
    collectionPath: 'problemReports',
    handler: forwardProblemReport,
  },
  notifyReportResolved: {
    event: 'updated',
    collectionPath: 'problemReports',
    handler: notifyReportResolved,
  },
  notifyStaffReply: {
    event: 'created',
    collectionPath: 'tickets/{ticketId}/messages',
    handler: notifyStaffReply,
  },
  repairParkingAreaCells: {
    event: 'written',
    collectionPath: 'fleets/{fleetId}/parkingAreas',
    handler: repairParkingAreaCells,
  },
  repairZoneCells: {
    event: 'written',
    collectionPath: 'fleets/{fleetId}/zones',
    handler: repairZoneCells,
  },
  sendCardRefund: {
    event: 'created',
    collectionPath: 'cardRefunds',
    handler: sendCardRefund,
  },
  updateFleetSummary: {
    event: 'written',
    collectionPath: 'fleets',
    handler: updateFleetSummary,
  },
  validateOperator: {
    event: 'written',
    collectionPath: 'operators',
    handler: validateOperator,
  },
  validatePricing: {
    event: 'written',
    collectionPath: 'fleets/{fleetId}/pricing',
    handler: validatePricing,
  },
};

/** Each runs once a minute and processes the documents that are due. */
export const scheduledJobs: Record<
  string,
  (dependencies: Dependencies) => Promise<void>
> = {
  reconcileRides,
  reconcilePayments,
  finishPendingPrepayments,
  completeFinishedBookings,
  applyPendingIdReviews,
  retryAccountDeletions,
  forwardPendingReports,
  retryPendingMail,
  backfillFleetSummaries,
};
