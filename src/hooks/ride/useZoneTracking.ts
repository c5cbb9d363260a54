import {differenceBy, xor} from 'es-toolkit';
import {useEffect} from 'react';
import {findCurrentZones} from '../../../domain/geo/fleetGeometry';
import {getUsablePosition} from '../../../domain/ride/rideEnd';
import type {PositionFix} from '../../../domain/schemas/common';
import type {Zone} from '../../../domain/schemas/fleet';
import {
  currentZonesChanged,
  selectCurrentZones,
} from '../../redux/features/ride/currentZonesSlice';
import {selectRideGeometry} from '../../redux/features/ride/selectors';
import type {AppThunk} from '../../redux/store';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch} from '../useStore';
import {useOpenRide, useRideGeometry} from './useRide';

/** Keeps `currentZones` up to date during an active ride, from the stored geometry. */
export function useZoneTracking(): void {
  const dispatch = useAppDispatch();
  const {location} = useServices();
  const isActive = useOpenRide()?.state === 'active';
  const hasZones = Boolean(useRideGeometry()?.zones.length);
  const isPermitted = usePermission('location').status === 'granted';
  const isEnabled = isActive && hasZones && isPermitted;

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const unsubscribe = location.watchPosition(fix =>
      dispatch(updateCurrentZones(fix)),
    );
    return () => {
      unsubscribe();
      dispatch(currentZonesChanged([]));
    };
  }, [dispatch, isEnabled, location]);
}

function updateCurrentZones(fix: PositionFix): AppThunk {
  return (dispatch, getState, {clock, haptics}) => {
    const geometry = selectRideGeometry(getState());
    if (!geometry || !getUsablePosition(fix, clock.getCurrentTimeMs())) {
      return;
    }
    const previousZones = selectCurrentZones(getState());
    const zones = findCurrentZones(fix, geometry.zones, previousZones);
    if (xor(zones, previousZones).length > 0) {
      dispatch(currentZonesChanged(zones));
    }
    // Adjacent zones with one rule, such as the tiles of a large zone, count as one.
    if (differenceBy(zones, previousZones, getRuleKey).length > 0) {
      haptics.triggerFeedback('warning');
    }
  };
}

function getRuleKey({kind, speedLimitKph}: Zone): string {
  return kind === 'slow' ? `${kind}/${speedLimitKph}` : kind;
}
