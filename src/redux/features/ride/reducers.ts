import {type PersistSlice, resetOnUserDataCleared} from '../../persistence';
import {rideAttemptSlice} from './rideAttemptSlice';
import {rideGeometrySlice} from './rideGeometrySlice';
import {rideSlice} from './rideSlice';

export function createRideReducers(persistSlice: PersistSlice) {
  return {
    ride: persistSlice(rideSlice, {version: 1}),
    rideGeometry: persistSlice(rideGeometrySlice, {version: 1}),
    rideAttempt: resetOnUserDataCleared(rideAttemptSlice.reducer),
  };
}
