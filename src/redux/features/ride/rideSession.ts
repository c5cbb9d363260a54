import {unionBy} from 'es-toolkit';
import type {CallableRequest} from '../../../../domain/callables';
import type {RideSession} from '../../../../domain/callables/rides';
import {getSurroundingCells} from '../../../../domain/geo/cells';
import type {Ride} from '../../../../domain/schemas/ride';
import {callFunction} from '../../api/requests';
import {loadFleetAreas} from '../../api/ridesApi';
import type {AppThunk} from '../../store';
import {serverClockMeasured} from '../reservations/reservationSlice';
import {loadLockTokens, storeLockTokens} from './lockTokens';
import {rideGeometryReceived} from './rideGeometrySlice';
import {syncRideEvents} from './rideQueue';
import {lockClockMeasured, rideReceived} from './rideSlice';
import {selectOpenRide, selectRideGeometry} from './selectors';

/**
 * Resolves once the ride and its tokens are stored. A repeat after a lost reply is
 * safe with a new request id: the server returns the rider's open ride on that bike.
 */
export function startRide(
  request: CallableRequest<'startRide'>,
): AppThunk<Promise<Ride>> {
  return async (dispatch, _getState, {firebase}) => {
    // A queued event can end the previous ride, which would otherwise block this one.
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
  return async (dispatch, getState, {firebase, keychain}) => {
    const rideId = selectOpenRide(getState())?.id;
    if (!rideId) {
      return;
    }
    const tokens = await loadLockTokens(keychain, rideId);
    if (!tokens || !selectRideGeometry(getState())) {
      const session = await callFunction(firebase, 'getRideSession', {rideId});
      // A late reply must not replace the tokens of a newer ride.
      if (selectOpenRide(getState())?.id === rideId) {
        await dispatch(storeRideSession(session));
      }
    }
  };
}

/** Keeps a large fleet's cached areas centred on `cell`, reading only the new cells. */
export function updateRideGeometry(cell: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {firebase}) => {
    const ride = selectOpenRide(getState());
    const geometry = selectRideGeometry(getState());
    const cells = getSurroundingCells(cell);
    const cachedCells = geometry?.cells ?? cells;
    const missingCells = cells.filter(each => !cachedCells.includes(each));
    if (!ride || !geometry || missingCells.length === 0) {
      return;
    }
    const areas = await loadFleetAreas(firebase, ride.fleetId, missingCells);
    const nextGeometry = {
      boundary: geometry.boundary,
      cells,
      parkingAreas: mergeAreas(
        areas.parkingAreas,
        geometry.parkingAreas,
        cells,
      ),
      zones: mergeAreas(areas.zones, geometry.zones, cells),
      feeExemptCells: cells.filter(each =>
        [...areas.feeExemptCells, ...geometry.feeExemptCells].includes(each),
      ),
    };
    if (selectOpenRide(getState())?.id === ride.id) {
      dispatch(rideGeometryReceived({rideId: ride.id, geometry: nextGeometry}));
    }
  };
}

function mergeAreas<Area extends {id: string; cells: string[]}>(
  newAreas: Area[],
  cachedAreas: Area[],
  cells: string[],
): Area[] {
  return unionBy(newAreas, cachedAreas, ({id}) => id).filter(area =>
    area.cells.some(cell => cells.includes(cell)),
  );
}

function storeRideSession({
  ride,
  tokens,
  geometry,
  serverTimeMs,
}: RideSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {clock, flushStorage}) => {
    const offsetMs = serverTimeMs - clock.getCurrentTimeMs();
    dispatch(serverClockMeasured(offsetMs));
    dispatch(lockClockMeasured(offsetMs));
    await dispatch(storeLockTokens(ride.id, tokens));
    dispatch(rideGeometryReceived({rideId: ride.id, geometry}));
    dispatch(rideReceived(ride));
    await flushStorage();
  };
}
