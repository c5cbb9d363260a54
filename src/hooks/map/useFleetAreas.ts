import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import {createCellKey, getCellKeys} from '../../../domain/fleet/fleetListing';
import {getAreaInCells, getCellsInBounds} from '../../../domain/geo/cells';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {useLocale} from '../../components/useLocale';
import {combineStatuses} from '../useLoadStatus';
import {createMapAreas, createZoneSigns, getAreaId} from './mapAreas';
import {useFleetDocuments} from './useFleetDocuments';

/** In a larger view a parking outline covers only a few points. */
const MAX_DETAILED_AREA_IN_CELLS = 10;

/** The parking areas and zones of one fleet in the cells of `bounds`; none when `bounds` is too large. */
export function useFleetAreas(
  fleetId: string | undefined,
  bounds: Bounds | null,
) {
  return useCellAreas(
    fleetId && bounds && getAreaInCells(bounds) <= MAX_DETAILED_AREA_IN_CELLS
      ? getCellsInBounds(bounds).map(cell => createCellKey(fleetId, cell))
      : [],
    true,
  );
}

/** The boundaries of `fleets`, and in a small enough view their parking areas and zones. */
export function useMapOutlines(
  fleets: FleetSummary[],
  viewBounds: Bounds | null,
  isActive: boolean,
  /** The part of `viewBounds` to read. */
  bounds = viewBounds,
) {
  const locale = useLocale();
  const boundaries = useFleetDocuments(
    'fleets',
    fleets.map(({id}) => id),
    isActive,
  );
  const isDetailed =
    viewBounds && getAreaInCells(viewBounds) <= MAX_DETAILED_AREA_IN_CELLS;
  const {parkingAreas, zones, status} = useCellAreas(
    isDetailed && bounds ? getCellKeys(fleets, bounds) : [],
    isActive,
  );

  return {
    parkingAreas,
    zones,
    areas: useMemo(
      () => createMapAreas(boundaries.documents, {parkingAreas, zones}),
      [boundaries.documents, parkingAreas, zones],
    ),
    zoneSigns: useMemo(
      () => (bounds ? createZoneSigns(locale, zones, bounds) : []),
      [bounds, zones, locale],
    ),
    status: combineStatuses(boundaries.status, status),
  };
}

function useCellAreas(cellKeys: string[], isActive: boolean) {
  const parkingAreas = useFleetDocuments('parkingAreas', cellKeys, isActive);
  const zones = useFleetDocuments('zones', cellKeys, isActive);
  // An area is in the snapshot of each cell that it touches.
  return {
    parkingAreas: useMemo(
      () => uniqBy(parkingAreas.documents, getAreaId),
      [parkingAreas.documents],
    ),
    zones: useMemo(() => uniqBy(zones.documents, getAreaId), [zones.documents]),
    status: combineStatuses(parkingAreas.status, zones.status),
  };
}
