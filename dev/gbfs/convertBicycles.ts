import {inRange, range} from 'es-toolkit';
import {createBounds} from '../../domain/geo/bounds';
import {encodeCell} from '../../domain/geo/cells';
import type {Position} from '../../domain/schemas/common';
import {
  type Bike,
  bikeSchema,
  type BikeStatus,
  type BikeType,
} from '../../domain/schemas/fleet';
import {getPosition, type Station} from './convertStations';
import {
  type Vehicle,
  vehicleSchema,
  type VehicleType,
  vehicleTypeSchema,
} from './feedSchemas';
import {type Feed, type LoadReport, skipDuplicates} from './readFeed';

/** A station with more is a placeholder that counts a whole free-floating fleet. */
const MAX_STATION_VEHICLE_COUNT = 500;
/** A station's count is taken to include the listed vehicles within this distance. */
const STATION_RADIUS_METERS = 30;

export interface Bicycle {
  id: string;
  vehicle: Vehicle;
  vehicleType: VehicleType;
  bikeType: BikeType;
  position: Position;
  status: BikeStatus;
}

/** The feed's vehicles that are bicycles and have a position. */
export function convertBicycles(
  feed: Feed,
  stations: Station[],
  report: LoadReport,
): Bicycle[] {
  const {skipReasons} = report;
  const stationsById = new Map(
    stations.map(station => [station.station_id, station]),
  );
  const vehicles = [...feed.vehicles, ...getUnlistedVehicles(feed, stations)];
  const bicycles = vehicles.flatMap((vehicle, index) => {
    const vehicleType = findVehicleType(feed, vehicle);
    const bikeType = vehicleType && getBikeType(vehicleType);
    if (!vehicleType || !bikeType) {
      skipReasons.push(
        `vehicles with form_factor ${vehicleType?.form_factor ?? 'unknown'}`,
      );
      return [];
    }
    const station = stationsById.get(vehicle.station_id ?? '');
    const position = getPosition(vehicle) ?? station?.position;
    if (!position) {
      skipReasons.push('bicycles without a position');
      return [];
    }
    const id =
      vehicle.vehicle_id ?? vehicle.bike_id ?? `unlisted-vehicle-${index + 1}`;
    return {
      id,
      vehicle,
      vehicleType,
      bikeType,
      position,
      status: getStatus(vehicle, station),
    };
  });
  return skipDuplicates(bicycles, ({id}) => id, report);
}

export function createBike(
  bicycle: Bicycle,
  identity: Pick<Bike, 'id' | 'fleetId' | 'qrCode'>,
): Bike {
  const {vehicle, vehicleType, bikeType, position, status} = bicycle;
  const hasMotor = vehicleType.propulsion_type !== 'human';
  return bikeSchema.parse({
    ...identity,
    ...position,
    type: bikeType,
    geohash: encodeCell(position),
    batteryPct: hasMotor ? getBatteryPct(bicycle) : null,
    rangeMeters: hasMotor ? vehicle.current_range_meters : null,
    lockState: 'locked',
    status,
    bleId: `AS-${identity.qrCode}`,
  });
}

/**
 * Docked systems publish only counts. A feed that lists any vehicle at a station lists
 * them all, and the vehicles at a virtual station are listed as free-floating.
 */
function getUnlistedVehicles({vehicles}: Feed, stations: Station[]): Vehicle[] {
  if (vehicles.some(vehicle => vehicle.station_id !== null)) {
    return [];
  }
  return stations
    .filter(
      station =>
        vehicles.length === 0 ||
        !(station.is_virtual_station || station.station_area),
    )
    .flatMap(station =>
      createStationVehicles(station).slice(
        countListedVehicles(station, vehicles),
      ),
    );
}

function countListedVehicles(station: Station, vehicles: Vehicle[]): number {
  const {south, west, north, east} = createBounds(
    station.position,
    STATION_RADIUS_METERS,
  );
  return vehicles.filter(
    ({lat, lon}) =>
      inRange(lat ?? NaN, south, north) && inRange(lon ?? NaN, west, east),
  ).length;
}

function createStationVehicles(station: Station): Vehicle[] {
  const {station_id, vehicle_types_available} = station;
  const totalCount =
    station.num_vehicles_available ?? station.num_bikes_available;
  const typeCounts =
    vehicle_types_available.length > 0
      ? vehicle_types_available
      : [{vehicle_type_id: null, count: totalCount ?? 0}];
  return typeCounts
    .filter(
      ({count}) =>
        Number.isInteger(count) && count <= MAX_STATION_VEHICLE_COUNT,
    )
    .flatMap(({vehicle_type_id, count}) =>
      range(count).map(() =>
        vehicleSchema.parse({station_id, vehicle_type_id}),
      ),
    );
}

/** GBFS specifies that without vehicle types each vehicle is an unpowered bicycle. */
function findVehicleType(
  {vehicleTypes}: Feed,
  {vehicle_type_id}: Vehicle,
): VehicleType | undefined {
  if (vehicleTypes.length === 0) {
    return vehicleTypeSchema.parse({
      vehicle_type_id: vehicle_type_id ?? 'bicycle',
      form_factor: 'bicycle',
    });
  }
  return vehicle_type_id === null && vehicleTypes.length === 1
    ? vehicleTypes[0]
    : vehicleTypes.find(type => type.vehicle_type_id === vehicle_type_id);
}

export function getBikeType({
  form_factor,
  propulsion_type,
}: VehicleType): BikeType | null {
  if (form_factor === 'bicycle') {
    return propulsion_type === 'human' ? 'bike' : 'ebike';
  }
  return form_factor === 'cargo_bicycle' ? 'cargo' : null;
}

function getStatus(vehicle: Vehicle, station: Station | undefined): BikeStatus {
  if (vehicle.is_disabled || station?.is_renting === false) {
    return 'maintenance';
  }
  return vehicle.is_reserved ? 'reserved' : 'available';
}

/** GBFS specifies a fraction, and some feeds publish a percentage. */
function getBatteryPct({vehicle, vehicleType}: Bicycle): number | null {
  const {current_fuel_percent: charge, current_range_meters: rangeMeters} =
    vehicle;
  if (charge !== null) {
    return Math.round(charge > 1 ? charge : charge * 100);
  }
  const maxRangeMeters = vehicleType.max_range_meters;
  return rangeMeters !== null && maxRangeMeters
    ? Math.min(100, Math.round((100 * rangeMeters) / maxRangeMeters))
    : null;
}
