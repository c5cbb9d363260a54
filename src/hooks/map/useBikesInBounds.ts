import {useMemo} from 'react';
import {getOpeningStatus} from '../../../domain/fleet/fleetHours';
import {
  type FleetListing,
  getFleetCells,
  getFleetsInBounds,
} from '../../../domain/fleet/fleetListing';
import {getAreaInCells} from '../../../domain/geo/cells';
import type {Bounds} from '../../../domain/schemas/common';
import {createMapBikes} from './mapBikes';
import {
  BIKE_SOURCE,
  PRICING_SOURCE,
  useFleetDocuments,
} from './useFleetDocuments';

/** About 2.3 × 4.6 km at 45° latitude. A larger area downloads no bikes. */
const MAX_AREA_IN_CELLS = 20;
const MAX_FLEET_COUNT = 30;

interface BikeRequest {
  fleets: FleetListing[];
  bounds: Bounds | null;
  nowMs: number;
  /** False releases the listeners. */
  isActive: boolean;
}

/** The live bikes and the pricing of the fleets in `bounds`, by one listener for each cell. */
export function useBikesInBounds({
  fleets: allFleets,
  bounds,
  nowMs,
  isActive,
}: BikeRequest) {
  const isAreaTooLarge =
    bounds !== null && getAreaInCells(bounds) > MAX_AREA_IN_CELLS;
  const fleets = useMemo(
    () =>
      bounds
        ? getFleetsInBounds(allFleets, bounds).slice(0, MAX_FLEET_COUNT)
        : [],
    [allFleets, bounds],
  );
  const closedFleets = useMemo(
    () => fleets.filter(fleet => !getOpeningStatus(fleet, nowMs).isOpen),
    [fleets, nowMs],
  );
  const [fleetCells, pricingScopes] = useMemo(
    () =>
      bounds && !isAreaTooLarge
        ? [getFleetCells(fleets, bounds), fleets.map(({id}) => ({fleetId: id}))]
        : [[], []],
    [bounds, fleets, isAreaTooLarge],
  );

  const {snapshots, status} = useFleetDocuments(
    BIKE_SOURCE,
    fleetCells,
    isActive,
  );
  const pricing = useFleetDocuments(PRICING_SOURCE, pricingScopes, isActive);
  const bikes = useMemo(() => {
    const closedFleetIds = closedFleets.map(({id}) => id);
    return createMapBikes(snapshots, {fleets, closedFleetIds, nowMs});
  }, [closedFleets, fleets, nowMs, snapshots]);

  return {
    fleets,
    closedFleets,
    fleetCells,
    bikes,
    pricing,
    status,
    isAreaTooLarge,
  };
}
