import {useEffect, useState} from 'react';
import type {PositionFix} from '../../domain/schemas/common';
import {usePermission} from './usePermission';
import {useServices} from './useServices';

/** The phone's latest fix; null without the location permission or before the first fix. */
export function usePositionFix(isEnabled = true): PositionFix | null {
  const {location} = useServices();
  const isWatching =
    usePermission('location').status === 'granted' && isEnabled;
  const [fix, setFix] = useState<PositionFix | null>(null);

  useEffect(
    () => (isWatching ? location.watchPosition(setFix) : undefined),
    [isWatching, location],
  );

  return isWatching ? fix : null;
}
