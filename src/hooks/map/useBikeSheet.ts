import {getDistance} from 'geolib';
import {useMemo} from 'react';
import {createBounds} from '../../../domain/bounds';
import {type FleetListing, getFleetCells} from '../../../domain/fleetListing';
import {findNearestParkingArea} from '../../../domain/geofence';
import type {Position} from '../../../domain/schemas/common';
import type {BikeKey} from '../../../domain/schemas/fleet';
import {useCurrentTime} from '../useCurrentTime';
import {usePositionFix} from '../usePositionFix';
import {combineStatuses} from './combineStatuses';
import {AVAILABILITY_INTERVAL_MS, getBikePosition} from './mapBikes';
import {useBike} from './useBike';
import {useFleet} from './useFleet';
import {PARKING_AREA_SOURCE, useFleetDocuments} from './useFleetDocuments';

const PARKING_SEARCH_RADIUS_METERS = 300;
/** Beyond this distance the rider cannot see the bike, so Start asks first. */
const MAX_UNCONFIRMED_START_DISTANCE_METERS = 100;

export type NearestParking = ReturnType<typeof useNearestParking>;

export function useBikeSheet(bikeKey: BikeKey) {
  const nowMs = useCurrentTime(AVAILABILITY_INTERVAL_MS);
  const fix = usePositionFix();
  const {value: bike, status: bikeStatus, retry} = useBike(bikeKey);
  const {fleet, pricing, status: fleetStatus} = useFleet(bikeKey.fleetId);
  const position = useMemo(() => (bike ? getBikePosition(bike) : null), [bike]);
  const nearestParking = useNearestParking(fleet, position);
  const bikePricing = pricing.find(({bikeType}) => bikeType === bike?.type);
  const distanceMeters = fix && position && getDistance(fix, position);

  return {
    /** Null until all three have loaded, or when one does not exist. */
    offer:
      bike && fleet && bikePricing ? {bike, fleet, pricing: bikePricing} : null,
    nearestParking,
    distanceMeters,
    isFarAway:
      (distanceMeters ?? 0) - (fix?.accuracyMeters ?? 0) >
      MAX_UNCONFIRMED_START_DISTANCE_METERS,
    nowMs,
    status: combineStatuses(bikeStatus, fleetStatus),
    retry,
  };
}

function useNearestParking(
  fleet: FleetListing | undefined,
  position: Position | null,
) {
  const fleetCells = useMemo(
    () =>
      fleet && position
        ? getFleetCells(
            [fleet],
            createBounds(position, PARKING_SEARCH_RADIUS_METERS),
          )
        : [],
    [fleet, position],
  );
  const {documents} = useFleetDocuments(PARKING_AREA_SOURCE, fleetCells);
  return useMemo(
    () => position && findNearestParkingArea(position, documents),
    [documents, position],
  );
}
