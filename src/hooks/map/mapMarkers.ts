import {sortBy} from 'es-toolkit';
import type {FleetListing} from '../../../domain/fleet/fleetListing';
import {
  getBoundsCenter,
  getBoundsDiagonalMeters,
  intersectBounds,
} from '../../../domain/geo/bounds';
import {formatBikeName, formatCount} from '../../../domain/localization/format';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {BikeKey} from '../../../domain/schemas/fleet';
import type {MapMarker, PinTone} from '../../services/mapView';
import type {BikeCluster} from './bikeClusters';
import {AVAILABILITY_LABELS, formatFleetName} from './bikeLabels';
import type {Availability, MapBike} from './mapBikes';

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

export function createClusterMarker({
  id,
  bounds,
  bikes,
}: BikeCluster): MapMarker {
  if (bikes.length === 1) {
    return createBikeMarker(bikes[0]);
  }
  const availableCount = bikes.filter(
    ({availability}) => availability === 'available',
  ).length;
  const liveTone = availableCount > 0 ? 'available' : 'unavailable';
  return {
    id,
    position: getBoundsCenter(bounds),
    accessibilityLabel: `${bikes.length} bikes, ${availableCount} available`,
    appearance: {
      kind: 'cluster',
      bikeCount: bikes.length,
      tone: bikes.some(({isStale}) => isStale) ? 'stale' : liveTone,
    },
  };
}

function createBikeMarker({
  id,
  bike,
  fleet,
  position,
  availability,
  isStale,
}: MapBike): MapMarker {
  return {
    id,
    position,
    accessibilityLabel: [
      formatBikeName(bike.type, bike.qrCode),
      formatFleetName(fleet),
      isStale ? 'May be stale' : AVAILABILITY_LABELS[availability],
    ].join(', '),
    appearance: {
      kind: 'bike',
      bikeType: bike.type,
      tone: isStale ? 'stale' : PIN_TONES[availability],
      isPrivate: fleet.private,
    },
  };
}

/** Replaces the marker of the cluster that contains the bike with the selected pin. */
export function highlightBike(
  markers: MapMarker[],
  clusters: BikeCluster[],
  {fleetId, bikeId}: BikeKey,
): MapMarker[] {
  const isSelected = ({bike}: MapBike) =>
    bike.fleetId === fleetId && bike.id === bikeId;
  const cluster = clusters.find(({bikes}) => bikes.some(isSelected));
  const bikeType = cluster?.bikes.find(isSelected)?.bike.type;
  return markers.map(marker =>
    bikeType && marker.id === cluster?.id
      ? {...marker, appearance: {kind: 'selectedBike', bikeType}}
      : marker,
  );
}

/** One label for each of `fleets`, with the fleet's id. `bikeCounts` has the same order. */
export function createFleetMarkers(
  fleets: FleetListing[],
  bikeCounts: (number | undefined)[],
  viewBounds: Bounds,
): MapMarker[] {
  const markers: MapMarker[] = [];
  // Small fleets come first, since a displaced label can still lie inside a large one.
  sortBy(fleets, [({bounds}) => getBoundsDiagonalMeters(bounds)]).forEach(
    fleet => {
      const bikeCount = bikeCounts[fleets.indexOf(fleet)] ?? null;
      const center = getBoundsCenter(
        intersectBounds(fleet.bounds, viewBounds) ?? fleet.bounds,
      );
      markers.push({
        id: fleet.id,
        position: findLabelPosition(center, markers, viewBounds),
        accessibilityLabel:
          bikeCount === null
            ? formatFleetName(fleet)
            : `${formatFleetName(fleet)}, ${formatCount(bikeCount, 'bike')}`,
        appearance: {
          kind: 'fleet',
          name: fleet.name,
          bikeCount,
          isPrivate: fleet.private,
        },
      });
    },
  );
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
  const isFree = (lat: number) =>
    markers.every(
      ({position}) =>
        Math.abs(position.lng - center.lng) >= labelWidth ||
        Math.abs(position.lat - lat) >= labelHeight,
    );
  const freeLat = LABEL_OFFSETS.map(offset => center.lat + offset * labelHeight)
    .filter(
      lat =>
        lat > south && lat < north - (north - south) * CONTROLS_HEIGHT_RATIO,
    )
    .find(isFree);
  return {lat: freeLat ?? center.lat, lng: center.lng};
}
