import {uniq} from 'es-toolkit';
import {useMemo} from 'react';
import {getOpeningStatus} from '../../../domain/fleet/fleetHours';
import {
  getCellKeys,
  getFleetsInBounds,
} from '../../../domain/fleet/fleetListing';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import type {MapFilter} from '../../routes/routeParams';
import {combineStatuses} from '../useLoadStatus';
import {createMapBikes} from './mapBikes';
import {useFleetDocuments} from './useFleetDocuments';

interface BikeRequest {
  fleets: FleetSummary[];
  /** Null reads nothing. */
  bounds: Bounds | null;
  /** False returns only the fleets in `bounds`. */
  readsBikes: boolean;
  filter: MapFilter;
  nowMs: number;
  /** False releases the listeners. */
  isActive: boolean;
}

/** The live bikes in the cells of `bounds` that match `filter`, with their operators and pricing. */
export function useBikesInBounds({
  fleets: allFleets,
  bounds,
  readsBikes,
  filter: {fleetId, bikeType},
  nowMs,
  isActive,
}: BikeRequest) {
  const fleets = useMemo(() => {
    const matchingFleets = allFleets.filter(({id}) => id === (fleetId ?? id));
    return bounds ? getFleetsInBounds(matchingFleets, bounds) : [];
  }, [allFleets, bounds, fleetId]);
  const closedFleetIds = useMemo(
    () =>
      fleets
        .filter(fleet => !getOpeningStatus(fleet, nowMs).isOpen)
        .map(({id}) => id),
    [fleets, nowMs],
  );

  const detailedFleets = readsBikes ? fleets : [];
  // Requested before the cells, because no pin is drawn without its operator.
  const operators = useFleetDocuments(
    'operators',
    uniq(detailedFleets.map(({operatorId}) => operatorId)),
    isActive,
  );
  const cells = useFleetDocuments(
    'bikes',
    bounds ? getCellKeys(detailedFleets, bounds) : [],
    isActive,
  );
  const pricing = useFleetDocuments(
    'pricing',
    uniq(cells.documents.map(bike => bike.fleetId)),
    isActive,
  );

  const bikes = useMemo(() => {
    // A fleet without a valid operator has no tax rate, so its bikes cannot be started.
    const validFleets = fleets.filter(({operatorId}) =>
      operators.documents.some(({id}) => id === operatorId),
    );
    return createMapBikes(cells.snapshots, {
      fleets: validFleets,
      closedFleetIds,
      nowMs,
    }).filter(({bike}) => bike.type === (bikeType ?? bike.type));
  }, [
    bikeType,
    cells.snapshots,
    closedFleetIds,
    fleets,
    nowMs,
    operators.documents,
  ]);

  return {
    fleets,
    closedFleetIds,
    bikes,
    operators: operators.documents,
    pricing: pricing.documents,
    status: combineStatuses(cells.status, operators.status, pricing.status),
  };
}
