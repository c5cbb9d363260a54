import {useEffect, useState} from 'react';
import type {PositionFix} from '../../domain/schemas/common';
import {usePermission} from './usePermission';
import {useServices} from './useServices';

/** The phone's latest fix; null without the location permission or before the first fix. */
export function usePositionFix(): PositionFix | null {
  const {location} = useServices();
  const isPermitted = usePermission('location').status === 'granted';
  const [fix, setFix] = useState<PositionFix | null>(null);

  useEffect(
    () => (isPermitted ? location.watchPosition(setFix) : undefined),
    [isPermitted, location],
  );

  return isPermitted ? fix : null;
}
