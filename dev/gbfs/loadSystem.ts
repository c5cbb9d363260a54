import {countBy, median, sortBy} from 'es-toolkit';
import {getDistance} from 'geolib';
import {convertToCents} from '../../domain/billing/money';
import {parseBikeCode} from '../../domain/fleet/bikeCode';
import {encodeCell, getParkingAreaCells} from '../../domain/geo/cells';
import {classifyEndLocation} from '../../domain/geo/geofence';
import {externalIdSchema, type Position} from '../../domain/schemas/common';
import {
  fleetSchema,
  type Geofence,
  operatorSchema,
  parkingAreaSchema,
  zoneSchema,
} from '../../domain/schemas/fleet';
import {deriveDocumentId} from '../../functions/src/core/firestore';
import type {FleetDocuments} from '../seed/writeDocuments';
import {type Bicycle, convertBicycles, createBike} from './convertBicycles';
import {convertGeofencing} from './convertGeofencing';
import {convertHours} from './convertHours';
import {convertPricing} from './convertPricing';
import {convertStations} from './convertStations';
import {simplifyGeofence, splitIntoTiles} from './polygons';
import {type Feed, type LoadReport, readFeed} from './readFeed';
import {getZoneRules} from './zoneRules';

const DEFAULT_STATION_FEE_CENTS = 500;
const FIRST_BIKE_CODE = 1001;
/** A longer `vehicle_id` is a random one, not the number on the bike. */
const MAX_ID_AS_CODE_LENGTH = 10;

/** Null selects the default. */
export interface GbfsOptions {
  directory: string;
  taxRatePct: number | null;
  taxLabel: string | null;
  /** In units of the feed's currency, not in cents. */
  outOfAreaFee: number | null;
  planId: string | null;
}

export type GbfsSystem = ReturnType<typeof loadSystem>;

/** Converts the feed in `options.directory` to one operator and fleet. Throws one line for an unusable feed. */
export function loadSystem(options: GbfsOptions, nowMs: number) {
  const report: LoadReport = {skipReasons: [], notes: []};
  const feed = readFeed(options.directory, report);
  const fleetId = convertId(feed.system.system_id);
  const stations = convertStations(feed, report);
  const feedBicycles = convertBicycles(feed, stations, report);
  if (feedBicycles.length === 0) {
    const skips = formatSkips(report).join(', ');
    const cause = skips
      ? `Skipped: ${skips}`
      : 'It lists no vehicle and counts none at a station';
    throw new Error(`The feed has no bicycles. ${cause}.`);
  }
  const {bicycles, pricing, currency, isTaxAdded} = convertPricing(
    feed,
    feedBicycles,
    {...options, fleetId},
    report,
  );
  const zoneRules = getZoneRules(feed, bicycles, nowMs, report);
  const geofencing = convertGeofencing(zoneRules, bicycles, stations, report);

  const stationAreas = stations
    .filter(station => station.is_returning)
    .map(({station_id, name, polygon}) => ({id: station_id, name, polygon}));
  const parkingAreas = parkingAreaSchema
    .array()
    .parse(
      createAreaDocuments(fleetId, [
        ...stationAreas,
        ...geofencing.freeParkingAreas,
      ]),
    );
  const zones = zoneSchema
    .array()
    .parse(createAreaDocuments(fleetId, geofencing.zones));
  const defaultFeeCents =
    geofencing.requiresStations && parkingAreas.length > 0
      ? DEFAULT_STATION_FEE_CENTS
      : 0;
  const fleet = fleetSchema.parse({
    id: fleetId,
    operatorId: fleetId,
    name: feed.system.name,
    private: false,
    requiresId: false,
    boundary: geofencing.boundary,
    hours: convertHours(feed, report),
    timezone: feed.system.timezone,
    outOfAreaFeeCents:
      options.outOfAreaFee === null
        ? defaultFeeCents
        : convertToCents(options.outOfAreaFee, currency),
  });

  const codedBicycles = assignCodes(bicycles);
  const startBicycle = chooseStartBicycle(codedBicycles, {
    fleet,
    parkingAreas,
    zones,
  });
  const bikes = codedBicycles.map(bicycle =>
    createBike(bicycle, {
      id: convertId(bicycle.id),
      fleetId,
      qrCode: bicycle.qrCode,
    }),
  );
  return {
    operator: createOperator(fleetId, feed, options, isTaxAdded),
    documents: {fleet, pricing, parkingAreas, zones, bikes},
    currency,
    startPosition: startBicycle.position,
    startBikeCode: startBicycle.qrCode,
    report,
  };
}

/** "vehicles with form_factor scooter (3)", for each reason. */
export function formatSkips({skipReasons}: LoadReport): string[] {
  return Object.entries(countBy(skipReasons, reason => reason)).map(
    ([reason, count]) => `${reason} (${count})`,
  );
}

/** Hashes an id that Firestore does not allow. */
function convertId(feedId: string): string {
  return externalIdSchema.safeParse(feedId).data ?? deriveDocumentId(feedId);
}

function createOperator(
  id: string,
  {system}: Feed,
  {taxLabel, taxRatePct}: GbfsOptions,
  isTaxAdded: boolean,
) {
  return operatorSchema.parse({
    id,
    name: system.name,
    taxLabel,
    taxRatePct: taxRatePct ?? 0,
    pricesIncludeTax: !isTaxAdded,
    legalName: system.operator,
    supportPhone: system.phone_number,
  });
}

/** One document for each area, or for each tile of a large one. */
function createAreaDocuments<Area extends {id: string; polygon: Geofence}>(
  fleetId: string,
  areas: Area[],
) {
  return areas.flatMap(area =>
    splitIntoTiles(area.polygon).map((tile, index) => ({
      ...area,
      id: convertId(index === 0 ? area.id : `${area.id}-tile-${index + 1}`),
      fleetId,
      polygon: simplifyGeofence(tile),
      cells: getParkingAreaCells(tile),
    })),
  );
}

/** GBFS has no sticker codes. Uses the vehicles' ids if all are short codes, and else numbers the bikes. */
function assignCodes<Item extends Bicycle>(bicycles: Item[]) {
  const areIdsCodes = bicycles.every(
    ({id}) =>
      id.length <= MAX_ID_AS_CODE_LENGTH &&
      parseBikeCode(id) === id.toUpperCase(),
  );
  return bicycles.map((bicycle, index) => ({
    ...bicycle,
    qrCode: areIdsCodes
      ? bicycle.id.toUpperCase()
      : String(FIRST_BIKE_CODE + index).padStart(5, '0'),
  }));
}

/** The most central available bicycle, if possible one that can be returned where it stands. */
function chooseStartBicycle<Item extends Bicycle>(
  bicycles: Item[],
  geometry: Pick<FleetDocuments, 'fleet' | 'parkingAreas' | 'zones'>,
): Item {
  const center = {
    lat: median(bicycles.map(({position}) => position.lat)),
    lng: median(bicycles.map(({position}) => position.lng)),
  };
  const candidates = sortBy(
    bicycles.filter(({status}) => status === 'available'),
    [({position}) => getDistance(position, center)],
  );
  const bicycle =
    candidates.find(({position}) => canEndWithoutFee(position, geometry)) ??
    candidates[0];
  if (!bicycle) {
    throw new Error(
      `The feed has no available bicycle: all ${bicycles.length} are disabled, reserved or at stations that are not renting.`,
    );
  }
  return bicycle;
}

function canEndWithoutFee(
  position: Position,
  {
    fleet,
    parkingAreas,
    zones = [],
  }: Pick<FleetDocuments, 'fleet' | 'parkingAreas' | 'zones'>,
): boolean {
  const cell = encodeCell(position);
  const {kind} = classifyEndLocation(
    position,
    fleet.boundary,
    parkingAreas.filter(({cells}) => cells.includes(cell)),
    zones.filter(({cells}) => cells.includes(cell)),
  );
  return (
    kind === 'parking_area' ||
    (kind === 'out_of_area' && fleet.outOfAreaFeeCents === 0)
  );
}
