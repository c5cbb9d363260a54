import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import type {Position} from '../../../domain/schemas/common';
import type {Bike, BikeKey, BikeStatus} from '../../../domain/schemas/fleet';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {SECOND_MS} from '../../../domain/time';
import type {MapFilter} from '../../routes/routeParams';

/** The interval at which opening hours and `reservedUntil` are evaluated again. */
export const AVAILABILITY_INTERVAL_MS = 10 * SECOND_MS;

export const NO_FILTER: MapFilter = {fleetId: null, bikeType: null};

/** `closed`: the bike is available, but its fleet is closed. */
export type Availability = BikeStatus | 'closed';

export interface MapBike {
  /** Unique across fleets. */
  id: string;
  bike: Bike;
  fleet: FleetSummary;
  position: Position;
  availability: Availability;
  isStale: boolean;
}

interface MapBikeContext {
  fleets: FleetSummary[];
  closedFleetIds: string[];
  nowMs: number;
}

export function getBikeKey({fleetId, id}: Bike): BikeKey {
  return {fleetId, bikeId: id};
}

export function getMapBikeId({fleetId, bikeId}: BikeKey): string {
  return `${fleetId}/${bikeId}`;
}

/** Null during a ride. */
export function getBikePosition({lat, lng}: Bike): Position | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** A bike that is in two snapshots, because one is stale, is taken from the first. */
export function createMapBikes(
  snapshots: {documents: Bike[]; isStale: boolean}[],
  {fleets, closedFleetIds, nowMs}: MapBikeContext,
): MapBike[] {
  const bikesById = new Map<string, MapBike>();
  const fleetsById = new Map(fleets.map(fleet => [fleet.id, fleet]));
  for (const {documents, isStale} of snapshots) {
    for (const bike of documents) {
      const id = getMapBikeId(getBikeKey(bike));
      const fleet = fleetsById.get(bike.fleetId);
      const position = getBikePosition(bike);
      if (fleet && position && !bikesById.has(id)) {
        const status = getBikeStatus(bike, nowMs);
        const isClosed = closedFleetIds.includes(fleet.id);
        bikesById.set(id, {
          id,
          bike,
          fleet,
          position,
          availability: status === 'available' && isClosed ? 'closed' : status,
          isStale,
        });
      }
    }
  }
  return [...bikesById.values()];
}
