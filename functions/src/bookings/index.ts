import {defineCallable} from '../core/callable';
import {serveLinks} from '../links/serveLinks';
import {
  completeFinishedBookings,
  finishPendingPrepayments,
} from './bookingJobs';
import {cancelBooking} from './cancelBooking';
import {claimInvites} from './claimInvites';
import {createBooking} from './createBooking';
import {getBookingQuote} from './getBookingQuote';
import {inviteRider} from './inviteRider';
import {removeRider} from './removeRider';
import {respondToInvite} from './respondToInvite';

export const bookingFunctions = {
  getBookingQuote: defineCallable('getBookingQuote', getBookingQuote),
  createBooking: defineCallable('createBooking', createBooking),
  cancelBooking: defineCallable('cancelBooking', cancelBooking),
  inviteRider: defineCallable('inviteRider', inviteRider),
  removeRider: defineCallable('removeRider', removeRider),
  respondToInvite: defineCallable('respondToInvite', respondToInvite),
  claimInvites: defineCallable('claimInvites', claimInvites),
  serveLinks,
};

export const bookingJobs = {finishPendingPrepayments, completeFinishedBookings};
