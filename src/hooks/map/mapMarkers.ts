import {compact, sortBy} from 'es-toolkit';
import {isBatteryLow} from '../../../domain/fleet/battery';
import {findNearestDistrict} from '../../../domain/fleet/fleetListing';
import {
  getBoundsCenter,
  getBoundsDiagonalMeters,
  intersectBounds,
} from '../../../domain/geo/bounds';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import type {Reservation} from '../../../domain/schemas/reservation';
import type {Ride} from '../../../domain/schemas/ride';
import type {MapMarker, PinTone} from '../../services/mapView';
import type {BikeCluster} from './bikeClusters';
import {formatFleetName} from './bikeLabels';
import {type Availability, getMapBikeId, type MapBike} from './mapBikes';

const PIN_TONES: Record<Availability, PinTone> = {
  available: 'available',
  reserved: 'reserved',
  in_use: 'unavailable',
  maintenance: 'unavailable',
  closed: 'unavailable',
};

// The part of the view that one fleet label covers on a small phone.
const LABEL_WIDTH_RATIO = 0.58;
const LABEL_HEIGHT_RATIO = 0.1;
/** The part of the view beneath the filters. */
const CONTROLS_HEIGHT_RATIO = 0.28;
/** In label heights: 0, ±0.35, ±0.7 and so on. */
const LABEL_OFFSETS = Array.from(
  {length: 15},
  (_, index) => index * 0.35,
).flatMap(offset => [-offset, offset]);

export function createClusterMarker(
  locale: Locale,
  {id, bounds, bikes}: BikeCluster,
): MapMarker {
  if (bikes.length === 1) {
    return createBikeMarker(locale, bikes[0]);
  }
  const availableCount = bikes.filter(
    ({availability}) => availability === 'available',
  ).length;
  const liveTone = availableCount > 0 ? 'available' : 'unavailable';
  return {
    id,
    position: getBoundsCenter(bounds),
    accessibilityLabel: locale.t('map.marker.cluster', {
      bikeCount: bikes.length,
      count: availableCount,
    }),
    appearance: {
      kind: 'cluster',
      bikeCount: bikes.length,
      tone: bikes.some(({isStale}) => isStale) ? 'stale' : liveTone,
    },
  };
}

function createBikeMarker(
  locale: Locale,
  {id, bike, fleet, position, availability, isStale}: MapBike,
): MapMarker {
  const {t} = locale;
  const hasLowBattery =
    availability === 'available' && isBatteryLow(bike.batteryPct);
  const liveTone = hasLowBattery ? 'lowBattery' : PIN_TONES[availability];
  return {
    id,
    position,
    accessibilityLabel: [
      formatBikeName(locale, bike.type, bike.qrCode),
      formatFleetName(locale, fleet),
      isStale ? t('map.marker.stale') : t(`map.availability.${availability}`),
      ...(hasLowBattery ? [t('map.marker.lowBattery')] : []),
    ].join(', '),
    appearance: {
      kind: 'bike',
      bikeType: bike.type,
      tone: isStale ? 'stale' : liveTone,
      isPrivate: fleet.private,
    },
  };
}

export function createSelectedMarker(
  locale: Locale,
  mapBike: MapBike,
): MapMarker {
  return {
    ...createBikeMarker(locale, mapBike),
    appearance: {kind: 'selectedBike', bikeType: mapBike.bike.type},
  };
}

export function createOwnBikeMarker(
  locale: Locale,
  rental: Ride | Reservation,
  position: Position,
  distanceMeters: number | null,
): MapMarker {
  const {t} = locale;
  const {bikeType, bikeCode} = rental;
  const distanceLabel =
    distanceMeters === null
      ? null
      : t('map.distance', {distance: formatDistance(locale, distanceMeters)});
  return {
    id: getMapBikeId(rental),
    position,
    accessibilityLabel: compact([
      t('map.marker.ownBike'),
      formatBikeName(locale, bikeType, bikeCode),
      distanceLabel,
    ]).join(', '),
    appearance: {kind: 'ownBike', bikeType, distanceLabel},
  };
}

/** One label for each of `fleets`, with the fleet's id, in its district nearest to the view's centre. */
export function createFleetMarkers(
  locale: Locale,
  fleets: FleetSummary[],
  bikeCountsByFleetId: Record<string, number | null>,
  viewBounds: Bounds,
): MapMarker[] {
  const {t} = locale;
  const districts = fleets.map(fleet => ({
    fleet,
    ...findNearestDistrict(fleet, getBoundsCenter(viewBounds)),
  }));
  // Small districts come first, since a displaced label can still lie inside a large one.
  const smallestFirst = sortBy(districts, [
    ({bounds}) => getBoundsDiagonalMeters(bounds),
  ]);
  const markers: MapMarker[] = [];
  for (const {fleet, bounds} of smallestFirst) {
    const bikeCount = bikeCountsByFleetId[fleet.id] ?? null;
    const center = getBoundsCenter(
      intersectBounds(bounds, viewBounds) ?? bounds,
    );
    markers.push({
      id: fleet.id,
      position: findLabelPosition(center, markers, viewBounds),
      accessibilityLabel:
        bikeCount === null
          ? formatFleetName(locale, fleet)
          : `${formatFleetName(locale, fleet)}, ${t('common.bikeCount', {count: bikeCount})}`,
      appearance: {
        kind: 'fleet',
        name: fleet.name,
        bikeCount,
        isPrivate: fleet.private,
      },
    });
  }
  return markers;
}

/** The nearest position above or below `center` that is in view and overlaps none of `markers`. */
function findLabelPosition(
  center: Position,
  markers: MapMarker[],
  {south, west, north, east}: Bounds,
): Position {
  const labelWidth = (east - west) * LABEL_WIDTH_RATIO;
  const labelHeight = (north - south) * LABEL_HEIGHT_RATIO;
  const hasNoOverlap = (lat: number) =>
    markers.every(
      ({position}) =>
        Math.abs(position.lng - center.lng) >= labelWidth ||
        Math.abs(position.lat - lat) >= labelHeight,
    );
  const labelLat = LABEL_OFFSETS.map(
    offset => center.lat + offset * labelHeight,
  )
    .filter(
      lat =>
        lat > south && lat < north - (north - south) * CONTROLS_HEIGHT_RATIO,
    )
    .find(hasNoOverlap);
  return {lat: labelLat ?? center.lat, lng: center.lng};
}
