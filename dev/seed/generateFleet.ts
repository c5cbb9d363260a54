import {offsetPosition} from '../../domain/geo/bounds';
import {encodeCell, getParkingAreaCells} from '../../domain/geo/cells';
import {getGeofenceBounds, isInsideGeofence} from '../../domain/geo/geofence';
import type {Position} from '../../domain/schemas/common';
import type {
  Bike,
  BikeStatus,
  ParkingArea,
  Zone,
} from '../../domain/schemas/fleet';
import {DAY_MS} from '../../domain/time';
import {createRectangle} from './createGeofence';
import {createRandom} from './createRandom';
import type {FleetPlan} from './demoFleets';
import type {FleetDocuments} from './writeDocuments';

const STREET_NAMES = [
  'Alder',
  'Birch',
  'Cedar',
  'Elm',
  'Hazel',
  'Juniper',
  'Maple',
  'Oak',
  'Poplar',
  'Spruce',
  'Willow',
];
const SITE_NAMES = [
  'Square',
  'Market',
  'Station',
  'Library',
  'Park',
  'Plaza',
  'Bridge',
  'Yard',
  'Gardens',
  'Corner',
];

/**
 * Scatters the plan's parking areas inside its boundary and parks its bikes in
 * them. The first area, with the first bike, is at `firstAreaCenter` when given.
 */
export function generateFleet(
  plan: FleetPlan,
  nowMs: number,
  firstAreaCenter?: Position,
): FleetDocuments {
  const {fleet, pricing, bikeCount, parkingAreaCount, firstBikeCode} = plan;
  const getRandom = createRandom(fleet.id);
  const centers = Array.from({length: parkingAreaCount}, (_, index) =>
    index === 0 && firstAreaCenter
      ? firstAreaCenter
      : getRandomPosition(plan, getRandom),
  );

  const parkingAreas = centers.map((center, index): ParkingArea => {
    const polygon = createRectangle(center, 60, 40);
    return {
      id: `${fleet.id}-area-${index + 1}`,
      fleetId: fleet.id,
      name: `${getCyclicItem(STREET_NAMES, index)} ${getCyclicItem(SITE_NAMES, index)}`,
      polygon,
      cells: getParkingAreaCells(polygon),
    };
  });

  const zones = (plan.zones ?? []).map((zone, index): Zone => ({
    ...zone,
    id: `${fleet.id}-zone-${index + 1}`,
    fleetId: fleet.id,
    cells: getParkingAreaCells(zone.polygon),
  }));

  const bikes = Array.from({length: bikeCount}, (_, index): Bike => {
    const qrCode = String(firstBikeCode + index).padStart(5, '0');
    const type = getCyclicItem(pricing, index % 5).bikeType;
    const status = getInitialStatus(index);
    // The first area has only the first bike, so that its pin is not clustered.
    const bikeCenters = index === 0 ? centers : centers.slice(1);
    const position =
      parkingAreaCount === 0
        ? getRandomPosition(plan, getRandom)
        : offsetPosition(getCyclicItem(bikeCenters, index), {
            eastMeters: (getRandom() - 0.5) * 50,
            northMeters: (getRandom() - 0.5) * 30,
          });
    const batteryPct =
      type === 'bike' ? null : Math.round(15 + getRandom() * 85);
    return {
      id: `bike-${qrCode}`,
      fleetId: fleet.id,
      qrCode,
      type,
      ...(status === 'in_use'
        ? {lat: null, lng: null, geohash: null, lockState: 'unlocked'}
        : {...position, geohash: encodeCell(position), lockState: 'locked'}),
      batteryPct,
      rangeMeters:
        batteryPct && plan.maxRangeMeters
          ? (plan.maxRangeMeters * batteryPct) / 100
          : null,
      lockBatteryPct:
        index % 4 === 3 ? null : Math.round(40 + getRandom() * 60),
      lastServicedAt:
        index % 23 === 22
          ? null
          : nowMs - Math.ceil(getRandom() ** 3 * 45) * DAY_MS,
      status,
      reservedUntil: null,
      bleId: `AS-${qrCode}`,
    };
  });

  return {fleet, pricing, parkingAreas, zones, bikes};
}

function getInitialStatus(bikeIndex: number): BikeStatus {
  const statusesByRemainder: Record<number, BikeStatus> = {
    10: 'reserved',
    15: 'in_use',
    19: 'maintenance',
  };
  return statusesByRemainder[bikeIndex % 20] ?? 'available';
}

/** Inside the boundary and outside each zone that forbids parking. */
function getRandomPosition(plan: FleetPlan, getRandom: () => number): Position {
  const {fleet, zones = []} = plan;
  const {south, west, north, east} = getGeofenceBounds(fleet.boundary);
  const position = {
    lat: south + getRandom() * (north - south),
    lng: west + getRandom() * (east - west),
  };
  const isAllowed =
    isInsideGeofence(position, fleet.boundary) &&
    zones.every(
      ({kind, polygon}) =>
        kind === 'slow' || !isInsideGeofence(position, polygon),
    );
  return isAllowed ? position : getRandomPosition(plan, getRandom);
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items is empty');
  }
  return item;
}
