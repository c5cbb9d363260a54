import type {CallableRequest} from '../../../../domain/callables';
import type {RideSession} from '../../../../domain/callables/rides';
import type {Ride} from '../../../../domain/schemas/ride';
import {callFunction} from '../../api/requests';
import type {AppThunk} from '../../store';
import {recordLockTime} from './lockClock';
import {loadLockTokens, storeLockTokens} from './lockTokens';
import {rideGeometryReceived} from './rideGeometrySlice';
import {syncRideEvents} from './rideQueue';
import {rideReceived} from './rideSlice';
import {selectOpenRide, selectRideGeometry} from './selectors';

/**
 * Resolves once the ride and its tokens are stored. A repeat after a lost reply is
 * safe with a new request id: the server returns the rider's open ride on that bike.
 */
export function startRide(
  request: CallableRequest<'startRide'>,
): AppThunk<Promise<Ride>> {
  return async (dispatch, _getState, {firebase}) => {
    // The server must first learn that the previous ride is over.
    const syncFailure = await dispatch(syncRideEvents());
    if (syncFailure) {
      throw syncFailure;
    }
    const session = await callFunction(firebase, 'startRide', request);
    await dispatch(storeRideSession(session));
    return session.ride;
  };
}

/** Fetches the tokens and geometry of an open ride that the app knows only from a snapshot. */
export function recoverRideSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {firebase}) => {
    const rideId = selectOpenRide(getState())?.id;
    if (!rideId) {
      return;
    }
    const tokens = await dispatch(loadLockTokens(rideId));
    if (!tokens || !selectRideGeometry(getState())) {
      const session = await callFunction(firebase, 'getRideSession', {rideId});
      // A late reply must not replace the tokens of a newer ride.
      if (selectOpenRide(getState())?.id === rideId) {
        await dispatch(storeRideSession(session));
      }
    }
  };
}

function storeRideSession({
  ride,
  tokens,
  geometry,
  serverTimeMs,
}: RideSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {flushStorage}) => {
    dispatch(recordLockTime(serverTimeMs));
    await dispatch(storeLockTokens(ride.id, tokens));
    dispatch(rideGeometryReceived({rideId: ride.id, geometry}));
    dispatch(rideReceived(ride));
    await flushStorage();
  };
}
