import {maxBy, partition} from 'es-toolkit';
import {
  expandBounds,
  getEnclosingBounds,
  intersectBounds,
} from '../../domain/geo/bounds';
import {getAreaInCells} from '../../domain/geo/cells';
import {getGeofenceBounds} from '../../domain/geo/geofence';
import type {Geofence, ZoneKind} from '../../domain/schemas/fleet';
import type {Bicycle} from './convertBicycles';
import type {Station} from './convertStations';
import {
  createCircle,
  createHull,
  cropGeofence,
  intersectGeofences,
  partitionByGeofence,
  simplifyGeofence,
  subtractGeofences,
  uniteGeofences,
} from './polygons';
import type {LoadReport} from './readFeed';
import type {Rule, RuledArea, ZoneRules} from './zoneRules';

const HULL_MARGIN_METERS = 500;
const OUTSIDE_STATION_MARGIN_METERS = 50;
/** A service area can be a polygon of the whole world, so it is cropped to this margin. */
const MAX_BOUNDARY_MARGIN_METERS = 50_000;
/** An area with a lower limit is a slow zone, not a service area. */
const MIN_SERVICE_AREA_SPEED_KPH = 20;
/** A larger zone is cropped to the boundary. */
const MAX_UNCROPPED_CELL_COUNT = 100;
/** A restricted area with fewer bicycles is not treated as a service area: they can be misparked. */
const MIN_INVERTED_AREA_BICYCLE_COUNT = 10;
/** Below one half, because a feed can cover several cities. */
const MIN_INVERTED_AREA_BICYCLE_SHARE = 0.2;

/** The rule for positions outside every zone. */
interface FleetRule {
  requiresStations: boolean;
  speedLimitKph: number | null;
}

/**
 * In GBFS the earliest area decides. Anyspoke's zones have no order, so each loses
 * the parts that an earlier, less restrictive area covers.
 */
export function convertGeofencing(
  zoneRules: ZoneRules,
  bicycles: Bicycle[],
  stations: Station[],
  report: LoadReport,
) {
  const {globalRule} = zoneRules;
  const areas = correctInvertedAreas(zoneRules, bicycles, report);
  const serviceAreas = selectServiceAreas({areas, globalRule}, bicycles);
  const boundary = createBoundary(
    {areas, globalRule},
    bicycles,
    stations,
    report,
  );
  const mainRule =
    maxBy(serviceAreas, area => countInside([area], bicycles)) ?? globalRule;
  const requiresStations = isStationBased(mainRule, bicycles);
  const fleetRule = {
    requiresStations,
    speedLimitKph: mainRule?.speedLimitKph ?? null,
  };
  return {
    boundary,
    requiresStations,
    zones: createZones(areas, fleetRule, boundary, report),
    freeParkingAreas:
      mainRule?.parking === 'stations'
        ? createFreeParkingAreas(areas, boundary)
        : [],
  };
}

/**
 * GBFS 2 applies the rules of a counterclockwise polygon to its outside, but feeds
 * ignore winding order. So a restricted area that holds many bicycles is taken as
 * the service area of a feed that has no other.
 */
function correctInvertedAreas(
  zoneRules: ZoneRules,
  bicycles: Bicycle[],
  {notes}: LoadReport,
): RuledArea[] {
  if (
    zoneRules.globalRule ||
    selectServiceAreas(zoneRules, bicycles).length > 0
  ) {
    return zoneRules.areas;
  }
  // A real no-parking zone can hold a depot of disabled bicycles, or stations.
  const freeBicycles = bicycles.filter(
    ({status, vehicle}) =>
      status === 'available' && vehicle.station_id === null,
  );
  const minBicycleCount = Math.max(
    MIN_INVERTED_AREA_BICYCLE_COUNT,
    freeBicycles.length * MIN_INVERTED_AREA_BICYCLE_SHARE,
  );
  const [invertedAreas, otherAreas] = partition(
    zoneRules.areas,
    area =>
      !allowsEnding(area) &&
      countInside([area], freeBicycles) >= minBicycleCount,
  );
  for (const {id} of invertedAreas) {
    notes.push(
      `The restricted ${id} holds many bikes, so it is taken as a service area.`,
    );
  }
  const openRule: Rule = {
    allowsRiding: true,
    parking: 'allowed',
    speedLimitKph: null,
  };
  return [
    ...otherAreas,
    ...invertedAreas.map(area => ({...area, ...openRule})),
  ];
}

/** The areas whose union is the boundary; empty when the feed defines none. */
function selectServiceAreas(
  {areas, globalRule}: ZoneRules,
  bicycles: Bicycle[],
): RuledArea[] {
  const openAreas = areas.filter(allowsEnding);
  if (globalRule) {
    return allowsEnding(globalRule) ? [] : openAreas;
  }
  const fullSpeedAreas = openAreas.filter(
    ({speedLimitKph}) =>
      (speedLimitKph ?? Infinity) >= MIN_SERVICE_AREA_SPEED_KPH,
  );
  return countInside(fullSpeedAreas, bicycles) >= bicycles.length / 2
    ? openAreas
    : [];
}

function allowsEnding({allowsRiding, parking}: Rule): boolean {
  return allowsRiding && parking !== 'forbidden';
}

function countInside(areas: RuledArea[], bicycles: Bicycle[]): number {
  const polygons = areas.flatMap(({polygon}) => polygon.polygons);
  return partitionByGeofence(bicycles, {polygons}).inside.length;
}

/** Covers each area that allows ending, and each station, which in GBFS overrides the zones. */
function createBoundary(
  zoneRules: ZoneRules,
  bicycles: Bicycle[],
  stations: Station[],
  {notes}: LoadReport,
): Geofence {
  const positions = [...stations, ...bicycles].map(({position}) => position);
  const openArea = cropGeofence(
    {
      polygons: zoneRules.areas
        .filter(allowsEnding)
        .flatMap(({polygon}) => polygon.polygons),
    },
    expandBounds(getEnclosingBounds(positions), MAX_BOUNDARY_MARGIN_METERS),
  );
  const parts = openArea ? [openArea] : [];
  if (!openArea || selectServiceAreas(zoneRules, bicycles).length === 0) {
    notes.push(
      `The feed has no service area, so the boundary is a hull ${HULL_MARGIN_METERS} m around its stations and bikes.`,
    );
    parts.push(createHull(positions, HULL_MARGIN_METERS));
  }
  const stationParts = partitionByGeofence(
    stations,
    uniteGeofences(parts),
  ).outside.flatMap(({position, polygon}) => [
    polygon,
    createCircle(position, OUTSIDE_STATION_MARGIN_METERS),
  ]);
  return simplifyGeofence(uniteGeofences([...parts, ...stationParts]));
}

function isStationBased(mainRule: Rule | null, bicycles: Bicycle[]): boolean {
  const parking = mainRule?.parking ?? 'allowed';
  const stationBicycles = bicycles.filter(
    ({vehicle, vehicleType: {return_constraint}}) =>
      return_constraint === null
        ? parking === 'allowed' && vehicle.station_id !== null
        : return_constraint.endsWith('_station'),
  );
  return (
    parking === 'stations' ||
    parking === 'forbidden' ||
    stationBicycles.length > bicycles.length / 2
  );
}

function createZones(
  areas: RuledArea[],
  fleetRule: FleetRule,
  boundary: Geofence,
  {skipReasons}: LoadReport,
) {
  return areas.flatMap((area, index) => {
    const kind = getZoneKind(area, fleetRule);
    if (!kind) {
      return [];
    }
    const overridingAreas = areas
      .slice(0, index)
      .filter(earlierArea => liftsRestriction(earlierArea, area, fleetRule));
    const polygon = getEffectivePolygon(area, overridingAreas, boundary);
    if (!polygon) {
      skipReasons.push(
        'zones that are outside the boundary or overridden by earlier zones',
      );
      return [];
    }
    const speedLimitKph = kind === 'slow' ? area.speedLimitKph : null;
    return {id: area.id, name: area.name, kind, speedLimitKph, polygon};
  });
}

/** In a fleet that requires stations, the areas whose rule has `station_parking: false`. */
function createFreeParkingAreas(areas: RuledArea[], boundary: Geofence) {
  const isFree = (rule: Rule) =>
    rule.allowsRiding && rule.parking === 'anywhere';
  return areas.flatMap((area, index) => {
    const overridingAreas = areas.slice(0, index).filter(rule => !isFree(rule));
    const polygon =
      isFree(area) && getEffectivePolygon(area, overridingAreas, boundary);
    return polygon ? {id: area.id, name: area.name, polygon} : [];
  });
}

function getZoneKind(rule: Rule, fleetRule: FleetRule): ZoneKind | null {
  const {allowsRiding, parking, speedLimitKph} = rule;
  if (!allowsRiding) {
    return 'no_riding';
  }
  // A parking area overrides a zone, so the stations in a no-parking zone stay usable.
  if (
    parking === 'forbidden' ||
    (parking === 'stations' && !fleetRule.requiresStations)
  ) {
    return 'no_parking';
  }
  return (speedLimitKph ?? Infinity) < (fleetRule.speedLimitKph ?? Infinity)
    ? 'slow'
    : null;
}

/** Precedence applies to each field, so a rule without a speed limit lifts none. */
function liftsRestriction(
  earlierRule: Rule,
  rule: Rule,
  fleetRule: FleetRule,
): boolean {
  const kind = getZoneKind(rule, fleetRule);
  if (kind === 'slow') {
    return (earlierRule.speedLimitKph ?? 0) > (rule.speedLimitKph ?? Infinity);
  }
  const earlierKind = getZoneKind(earlierRule, fleetRule);
  return earlierKind !== kind && earlierKind !== 'no_riding';
}

function getEffectivePolygon(
  {polygon, bounds}: RuledArea,
  overridingAreas: RuledArea[],
  boundary: Geofence,
): Geofence | null {
  if (!intersectBounds(bounds, getGeofenceBounds(boundary))) {
    return null;
  }
  const remainder = subtractGeofences(
    polygon,
    overridingAreas
      .filter(area => intersectBounds(area.bounds, bounds))
      .map(area => area.polygon),
  );
  return remainder && getAreaInCells(bounds) > MAX_UNCROPPED_CELL_COUNT
    ? intersectGeofences(remainder, boundary)
    : remainder;
}
