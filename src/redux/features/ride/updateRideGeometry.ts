import {getSurroundingCells} from '../../../../domain/geo/cells';
import {loadParkingAreas} from '../../api/ridesApi';
import type {AppThunk} from '../../store';
import {rideGeometryReceived} from './rideGeometrySlice';
import {selectOpenRide, selectRideGeometry} from './selectors';

/** Keeps a large fleet's cached parking areas centred on `cell`, reading only the new cells. */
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
    const newAreas = await loadParkingAreas(
      firebase,
      ride.fleetId,
      missingCells,
    );
    const keptAreas = geometry.parkingAreas.filter(
      area =>
        area.cells.some(each => cells.includes(each)) &&
        !newAreas.some(({id}) => id === area.id),
    );
    const parkingAreas = [...keptAreas, ...newAreas];
    if (selectOpenRide(getState())?.id === ride.id) {
      dispatch(
        rideGeometryReceived({
          rideId: ride.id,
          geometry: {...geometry, cells, parkingAreas},
        }),
      );
    }
  };
}
