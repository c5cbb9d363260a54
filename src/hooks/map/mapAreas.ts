import {sortBy, uniqBy} from 'es-toolkit';
import {
  getBoundsDistanceMeters,
  intersectBounds,
} from '../../../domain/geo/bounds';
import {
  getGeofenceBounds,
  getGeofenceDistanceMeters,
  isInsideGeofence,
} from '../../../domain/geo/geofence';
import {findInteriorPosition} from '../../../domain/geo/interiorPosition';
import type {Locale} from '../../../domain/localization/locale';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {
  Fleet,
  Geofence,
  ParkingArea,
  Zone,
} from '../../../domain/schemas/fleet';
import type {MapArea, MapMarker} from '../../services/mapView';
import {formatZoneRule} from './bikeLabels';

// Zones of one kind share a sign within one cell of this grid over the view.
const SIGN_COLUMN_COUNT = 4;
const SIGN_ROW_COUNT = 8;

interface FleetAreas {
  parkingAreas: ParkingArea[];
  zones: Zone[];
}

/** Unique across fleets. */
export function getAreaId({fleetId, id}: ParkingArea | Zone): string {
  return `${fleetId}/${id}`;
}

/** Sorted by id, because the native map removes and adds a child that changes its index. */
export function createMapAreas(
  fleets: Pick<Fleet, 'id' | 'boundary'>[],
  {parkingAreas, zones}: FleetAreas,
): MapArea[] {
  const areas = [
    ...fleets.map(({id, boundary}): MapArea => ({
      id,
      kind: 'boundary',
      geofence: boundary,
    })),
    ...[...parkingAreas, ...zones].map((area: ParkingArea | Zone): MapArea => ({
      id: getAreaId(area),
      kind: 'kind' in area ? area.kind : 'parking',
      geofence: area.polygon,
    })),
  ];
  return sortBy(areas, ['id']);
}

/** A sign in each polygon of `zones` that is in view, so that colour is not the only signal. */
export function createZoneSigns(
  locale: Locale,
  zones: Zone[],
  viewBounds: Bounds,
): (MapMarker & {zone: Zone})[] {
  const signs = sortBy(zones, [getAreaId]).flatMap(zone =>
    zone.polygon.polygons.flatMap((polygon, index) => {
      const position = findSignPosition({polygons: [polygon]}, viewBounds);
      return position
        ? [{zone, position, id: `${getAreaId(zone)}/${index}`}]
        : [];
    }),
  );
  const columnWidth = (viewBounds.east - viewBounds.west) / SIGN_COLUMN_COUNT;
  const rowHeight = (viewBounds.north - viewBounds.south) / SIGN_ROW_COUNT;

  return uniqBy(signs, ({zone, position: {lat, lng}}) =>
    [
      zone.kind,
      Math.floor((lng - viewBounds.west) / columnWidth),
      Math.floor((lat - viewBounds.south) / rowHeight),
    ].join(),
  ).map(sign => ({
    ...sign,
    accessibilityLabel: formatZoneRule(locale, sign.zone),
    appearance: {
      kind: 'zone',
      zoneKind: sign.zone.kind,
      speedLimitKph: sign.zone.speedLimitKph,
    },
  }));
}

/**
 * The nearest parking areas within `toleranceMeters`, of which there are several
 * where those of two fleets overlap; without one, the zones that contain `position`.
 */
export function findAreasAt(
  position: Position,
  {parkingAreas, zones}: FleetAreas,
  toleranceMeters: number,
): (ParkingArea | Zone)[] {
  const distances = parkingAreas.map(({polygon}) =>
    getGeofenceDistanceMeters(position, polygon),
  );
  const minDistanceMeters = Math.min(...distances);
  return minDistanceMeters <= toleranceMeters
    ? parkingAreas.filter((_, index) => distances[index] === minDistanceMeters)
    : zones.filter(({polygon}) => isInsideGeofence(position, polygon));
}

/** Prefers the middle of the whole polygon, which does not move during a pan. */
function findSignPosition(
  polygon: Geofence,
  viewBounds: Bounds,
): Position | undefined {
  const bounds = getGeofenceBounds(polygon);
  const visibleBounds = intersectBounds(bounds, viewBounds);
  if (!visibleBounds) {
    return undefined;
  }
  const center = findInteriorPosition(polygon, bounds);
  return center && getBoundsDistanceMeters(center, viewBounds) === 0
    ? center
    : findInteriorPosition(polygon, visibleBounds);
}
