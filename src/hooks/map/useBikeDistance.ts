import {getDistance} from 'geolib';
import {useMemo} from 'react';
import type {Bike} from '../../../domain/schemas/fleet';
import {usePositionFix} from '../usePositionFix';
import {getBikePosition} from './mapBikes';

export type BikeDistance = ReturnType<typeof useBikeDistance>;

/** `distanceMeters` is null without the phone's fix or the bike's position. */
export function useBikeDistance(bike: Bike | null | undefined) {
  const fix = usePositionFix();
  const position = useMemo(() => (bike ? getBikePosition(bike) : null), [bike]);

  return {
    position,
    distanceMeters: fix && position && getDistance(fix, position),
    accuracyMeters: fix?.accuracyMeters ?? 0,
  };
}
