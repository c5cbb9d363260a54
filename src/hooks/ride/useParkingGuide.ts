import {useMemo} from 'react';
import {
  createCellKey,
  getFleetsInBounds,
} from '../../../domain/fleet/fleetListing';
import {createBounds} from '../../../domain/geo/bounds';
import {
  coversPosition,
  encodeCell,
  getCellCenter,
} from '../../../domain/geo/cells';
import {
  type EndPosition,
  findNearestEndPosition,
  findNearestParkingPosition,
} from '../../../domain/geo/fleetGeometry';
import {
  findNearestParkingArea,
  GEOFENCE_TOLERANCE_METERS,
} from '../../../domain/geo/geofence';
import {
  type BikeLocation,
  isForbiddenLocation,
  locateBike,
} from '../../../domain/ride/rideEnd';
import type {Position} from '../../../domain/schemas/common';
import type {FleetGeometry} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import {useFleetDocuments} from '../map/useFleetDocuments';
import {useFleets} from '../map/useFleets';
import {useParkingStatus} from './useParkingStatus';
import {usePausedBikePosition} from './useRide';

/** From the centre of a cell to its furthest side. */
const MAX_CELL_RADIUS_METERS = 620;

export interface ParkingGuide {
  ride: Ride;
  geometry: FleetGeometry | null;
  riderPosition: Position | null;
  /** Null while the bike is with the rider. */
  bikePosition: Position | null;
  /** Null when the bike's position is unknown. */
  location: BikeLocation | null;
  /** The nearest valid end position from a forbidden location; otherwise the nearest parking area. */
  destination: EndPosition | null;
  /** False where `geometry` may lack a parking area. */
  isCovered: boolean;
  isFreeFloating: boolean;
  /** Set when the bike's position is only in another fleet's parking area. */
  parkingOwners: {ownName: string; otherName: string} | null;
}

/** The bike's location and the nearest valid end position. `endLocation` comes from `useEndRide`, which reads the lock. */
export function useParkingGuide(
  ride: Ride,
  endLocation: BikeLocation | null = null,
): ParkingGuide {
  const {geometry, ...phone} = useParkingStatus();
  const pausedPosition = usePausedBikePosition();
  const pausedLocation = useMemo(
    () => geometry && locateBike(ride, geometry),
    [geometry, ride],
  );
  // The lock is not read at each fix, so the phone's position is preferred while the two agree.
  const isWithRider =
    ride.state === 'active' &&
    (!endLocation || endLocation.kind === phone.location?.kind);
  const location = isWithRider
    ? phone.location
    : (endLocation ?? pausedLocation);
  const position = location?.position ?? null;
  const isCovered = Boolean(
    geometry && position && coversPosition(geometry, position),
  );

  return {
    ride,
    geometry,
    riderPosition: phone.position,
    bikePosition: isWithRider ? null : (pausedPosition ?? position),
    location,
    destination: useMemo(
      () => location && geometry && findDestination(location, geometry),
      [geometry, location],
    ),
    isCovered,
    isFreeFloating:
      ride.outOfAreaFeeCents === 0 && geometry?.parkingAreas.length === 0,
    parkingOwners: useParkingOwners(
      ride,
      location?.kind === 'out_of_area' && ride.outOfAreaFeeCents > 0
        ? position
        : null,
    ),
  };
}

function findDestination(
  {kind, position}: BikeLocation,
  geometry: FleetGeometry,
) {
  if (isForbiddenLocation(kind)) {
    return findNearestEndPosition(position, geometry);
  }
  // The nearest cached area can be kilometres from a `position` inside an uncached one.
  return kind === 'out_of_area' && coversPosition(geometry, position)
    ? findNearestParkingPosition(position, geometry.parkingAreas)
    : null;
}

/** Reads the parking areas of the other fleets in the one cell of `position`. */
function useParkingOwners(ride: Ride, position: Position | null) {
  const cell = position && encodeCell(position);
  const bounds = useMemo(
    () =>
      cell ? createBounds(getCellCenter(cell), MAX_CELL_RADIUS_METERS) : null,
    [cell],
  );
  const {fleets} = useFleets(bounds);
  const cellKeys = useMemo(
    () =>
      cell && bounds
        ? getFleetsInBounds(fleets, bounds)
            .filter(({id}) => id !== ride.fleetId)
            .map(({id}) => createCellKey(id, cell))
        : [],
    [bounds, cell, fleets, ride.fleetId],
  );
  const parkingAreas = useFleetDocuments('parkingAreas', cellKeys).documents;
  const nearest = position && findNearestParkingArea(position, parkingAreas);
  const fleet =
    nearest && nearest.distanceMeters <= GEOFENCE_TOLERANCE_METERS
      ? fleets.find(({id}) => id === nearest.parkingArea.fleetId)
      : undefined;
  const [operator] = useFleetDocuments(
    'operators',
    fleet ? [fleet.operatorId] : [],
  ).documents;

  if (!fleet) {
    return null;
  }
  // Parking signs show `operator.name`, which does not distinguish two fleets of one operator.
  return operator?.name &&
    ride.operator.name &&
    operator.id !== ride.operator.id
    ? {ownName: ride.operator.name, otherName: operator.name}
    : {ownName: ride.fleetName, otherName: fleet.name};
}
