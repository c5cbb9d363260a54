import {sortBy, uniq} from 'es-toolkit';
import {getDistance} from 'geolib';
import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import type {Bike} from '../../../domain/schemas/fleet';
import {useCurrentTime} from '../useCurrentTime';
import {usePositionFix} from '../usePositionFix';
import {AVAILABILITY_INTERVAL_MS, getBikePosition} from './mapBikes';
import {useFleetDocuments} from './useFleetDocuments';

/** `bikes` with their fleet and distance: available ones first, then nearest first. */
export function useBikeChoices(bikes: Bike[]) {
  const fleetIds = uniq(bikes.map(({fleetId}) => fleetId));
  const fleets = useFleetDocuments('summaries', fleetIds).documents;
  const fix = usePositionFix();
  const nowMs = useCurrentTime(AVAILABILITY_INTERVAL_MS);

  const choices = bikes.flatMap(bike => {
    const fleet = fleets.find(({id}) => id === bike.fleetId);
    const position = getBikePosition(bike);
    const distanceMeters = fix && position && getDistance(fix, position);
    const availability = getBikeStatus(bike, nowMs);
    return fleet ? [{bike, fleet, availability, distanceMeters}] : [];
  });
  // Distances are compared in steps of 100 m, so that GPS noise does not reorder the rows.
  const nearestFirst = sortBy(choices, [
    ({distanceMeters}) => Math.round((distanceMeters ?? 0) / 100),
  ]);
  return sortBy(nearestFirst, [
    ({availability}) => (availability === 'available' ? 0 : 1),
  ]);
}
