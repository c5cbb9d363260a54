import {intersectBounds} from '../../../domain/bounds';
import type {FleetListing} from '../../../domain/fleetListing';
import {formatCount} from '../../../domain/format';
import {getBoundsCenter} from '../../../domain/geofence';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {MapMarker, PinTone} from '../../services/mapView';
import type {BikeCluster} from './bikeClusters';
import {
  AVAILABILITY_LABELS,
  formatBikeName,
  formatFleetName,
} from './bikeLabels';
import type {Availability, MapBike} from './mapBikes';

const PIN_TONES: Record<Availability, PinTone> = {
  available: 'available',
  reserved: 'reserved',
  in_use: 'unavailable',
  maintenance: 'unavailable',
  closed: 'unavailable',
};

// The part of the view that one fleet label covers on a small phone.
const LABEL_WIDTH_RATIO = 0.5;
const LABEL_HEIGHT_RATIO = 0.11;

export function createClusterMarker({
  id,
  position,
  bikes,
}: BikeCluster): MapMarker {
  if (bikes.length === 1) {
    return createBikeMarker(bikes[0]);
  }
  const availableCount = bikes.filter(
    ({availability}) => availability === 'available',
  ).length;
  return {
    id,
    position,
    accessibilityLabel: `${bikes.length} bikes, ${availableCount} available`,
    appearance: {
      kind: 'cluster',
      bikeCount: bikes.length,
      isStale: bikes.some(({isStale}) => isStale),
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
      formatBikeName(bike),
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

/** One label for each of `fleets`, with the fleet's id. `bikeCounts` has the same order. */
export function createFleetMarkers(
  fleets: FleetListing[],
  bikeCounts: (number | undefined)[],
  viewBounds: Bounds,
): MapMarker[] {
  const markers: MapMarker[] = [];
  fleets.forEach((fleet, index) => {
    const bikeCount = bikeCounts[index] ?? null;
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
  });
  return markers;
}

/** Fleets of one city share a centre, so their labels alternate below and above it. */
function findLabelPosition(
  center: Position,
  markers: MapMarker[],
  {south, west, north, east}: Bounds,
): Position {
  const labelWidth = (east - west) * LABEL_WIDTH_RATIO;
  const labelHeight = (north - south) * LABEL_HEIGHT_RATIO;
  const occupiedLatitudes = markers
    .filter(({position}) => Math.abs(position.lng - center.lng) < labelWidth)
    .map(({position}) => position.lat);
  if (
    occupiedLatitudes.every(lat => Math.abs(lat - center.lat) >= labelHeight)
  ) {
    return center;
  }
  const latBelow = Math.min(...occupiedLatitudes) - labelHeight;
  const latAbove = Math.max(...occupiedLatitudes) + labelHeight;
  const isBelowNearer = center.lat - latBelow <= latAbove - center.lat;
  return {lat: isBelowNearer ? latBelow : latAbove, lng: center.lng};
}
