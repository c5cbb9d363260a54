import {defineCallable} from '../core/callable';
import {claimInvites} from './claimInvites';
import {inviteRider} from './inviteRider';
import {removeRider} from './removeRider';
import {respondToInvite} from './respondToInvite';

export const bookingFunctions = {
  inviteRider: defineCallable('inviteRider', inviteRider),
  removeRider: defineCallable('removeRider', removeRider),
  respondToInvite: defineCallable('respondToInvite', respondToInvite),
  claimInvites: defineCallable('claimInvites', claimInvites),
};

export const bookingJobs = {};
