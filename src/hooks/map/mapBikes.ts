import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import type {FleetListing} from '../../../domain/fleet/fleetListing';
import type {Position} from '../../../domain/schemas/common';
import type {Bike, BikeKey, BikeStatus} from '../../../domain/schemas/fleet';
import {SECOND_MS} from '../../../domain/time';
import type {Snapshot} from '../../redux/features/map/mapCacheSlice';

/** How late a screen may show an opening, a closing or an expired reservation. */
export const AVAILABILITY_INTERVAL_MS = 10 * SECOND_MS;

/** `closed`: the bike is available, but its fleet is closed. */
export type Availability = BikeStatus | 'closed';

export interface MapBike {
  /** Unique across fleets. */
  id: string;
  bike: Bike;
  fleet: FleetListing;
  position: Position;
  availability: Availability;
  isStale: boolean;
}

interface MapBikeContext {
  fleets: FleetListing[];
  closedFleetIds: string[];
  nowMs: number;
}

export function getBikeKey({fleetId, id}: Bike): BikeKey {
  return {fleetId, bikeId: id};
}

/** Null during a ride. */
export function getBikePosition({lat, lng}: Bike): Position | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** A bike that is in two snapshots, because one is stale, is taken from the first. */
export function createMapBikes(
  snapshots: (Snapshot<Bike> & {isStale: boolean})[],
  {fleets, closedFleetIds, nowMs}: MapBikeContext,
): MapBike[] {
  const bikesById = new Map<string, MapBike>();
  for (const {fleetId, documents, isStale} of snapshots) {
    const fleet = fleets.find(({id}) => id === fleetId);
    const isClosed = closedFleetIds.includes(fleetId);
    for (const bike of documents) {
      const id = `${fleetId}/${bike.id}`;
      const position = getBikePosition(bike);
      if (fleet && position && !bikesById.has(id)) {
        const status = getBikeStatus(bike, nowMs);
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
