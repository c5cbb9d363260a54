import {sortBy} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {getFleetDistanceMeters} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import type {PositionFix} from '../../../domain/schemas/common';
import {isBookable} from '../../../domain/schemas/pricing';
import {
  selectLastChosenFleetId,
  selectViewBounds,
} from '../../redux/features/map/mapViewSlice';
import {useFleet} from '../map/useFleet';
import {useFleets} from '../map/useFleets';
import {combineStatuses} from '../useLoadStatus';
import {usePositionFix} from '../usePositionFix';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';

/**
 * The fleets near the map's view, and the selected one. Until the rider selects a fleet,
 * that is the nearest one that has booking prices and needs no ID that they lack.
 */
export function useFleetChoices(preselection: {fleetId: string} | undefined) {
  const preselectedFleetId = preselection?.fleetId;
  const {idStatus} = useUser();
  const viewBounds = useAppSelector(selectViewBounds);
  const lastChosenFleetId = useAppSelector(selectLastChosenFleetId);
  const [selectedFleetId, selectFleet] = useState(preselectedFleetId);
  // The fleet list returns its choice as new route parameters.
  useEffect(() => selectFleet(preselection?.fleetId), [preselection]);
  // A summary has no prices, so each default fleet is loaded and checked in turn.
  const [unbookableFleetIds, setUnbookableFleetIds] = useState<string[]>([]);

  const origin =
    useFirstPositionFix() ?? (viewBounds && getBoundsCenter(viewBounds));
  const summaries = useFleets(viewBounds, [preselectedFleetId]);
  const fleets = sortBy(summaries.fleets, [
    ({id}) => id !== preselectedFleetId,
    ({id}) => unbookableFleetIds.includes(id),
    ({requiresId}) => requiresId && idStatus !== 'verified',
    summary => (origin ? getFleetDistanceMeters(summary, origin) : 0),
    ({id}) => id !== lastChosenFleetId,
  ]);
  const fleetId = selectedFleetId ?? fleets[0]?.id ?? null;
  const {fleet, pricing, status, retry} = useFleet(fleetId);
  const bookablePricing = fleet ? pricing.filter(isBookable) : [];
  const isUnbookable =
    fleetId !== null && status === 'ready' && bookablePricing.length === 0;

  const isDefaultSkipped =
    isUnbookable && !selectedFleetId && !unbookableFleetIds.includes(fleetId);
  useEffect(() => {
    if (isDefaultSkipped) {
      setUnbookableFleetIds(fleetIds => [...fleetIds, fleetId]);
    }
  }, [fleetId, isDefaultSkipped]);

  return {
    fleets,
    fleetId,
    selectFleet,
    fleet,
    bookablePricing,
    isUnbookable,
    status: combineStatuses(summaries.status, status),
    retry,
  };
}

/** Later fixes would change the default fleet while the rider fills in the form. */
function useFirstPositionFix(): PositionFix | null {
  const [firstFix, setFirstFix] = useState<PositionFix | null>(null);
  const fix = usePositionFix(firstFix === null);
  if (fix && !firstFix) {
    setFirstFix(fix);
  }
  return firstFix;
}
