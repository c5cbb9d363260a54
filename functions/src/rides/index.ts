import {defineCallable} from '../core/callable';
import {getRideSession} from './getRideSession';
import {reconcileRides} from './reconcileRides';
import {startRide} from './startRide';
import {submitRideEvent} from './submitRideEvent';

export const rideFunctions = {
  startRide: defineCallable('startRide', startRide),
  getRideSession: defineCallable('getRideSession', getRideSession),
  submitRideEvent: defineCallable('submitRideEvent', submitRideEvent),
};

export const rideJobs = {reconcileRides};
