import {getDistance} from 'geolib';
import {useMemo} from 'react';
import type {Bike} from '../../../domain/schemas/fleet';
import {usePositionFix} from '../usePositionFix';
import {getBikePosition} from './mapBikes';

/** Beyond this distance the rider cannot see the bike, so Start asks first. */
const MAX_UNCONFIRMED_START_DISTANCE_METERS = 100;

export function useBikeDistance(bike: Bike | null | undefined) {
  const fix = usePositionFix();
  const position = useMemo(() => (bike ? getBikePosition(bike) : null), [bike]);
  const distanceMeters = fix && position && getDistance(fix, position);

  return {
    position,
    distanceMeters,
    isFarAway:
      (distanceMeters ?? 0) - (fix?.accuracyMeters ?? 0) >
      MAX_UNCONFIRMED_START_DISTANCE_METERS,
  };
}
