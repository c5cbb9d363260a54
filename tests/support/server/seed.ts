import {
  writeFleet,
  writeOperator,
  writeUser,
} from '../../../dev/seed/writeDocuments';
import type {
  Bike,
  Fleet,
  Operator,
  ParkingArea,
  Zone,
} from '../../../domain/schemas/fleet';
import type {Pricing} from '../../../domain/schemas/pricing';
import type {User} from '../../../domain/schemas/user';
import {getFleetAccessRef} from '../../../functions/src/data/users';
import {
  buildBike,
  buildFleet,
  buildOperator,
  buildParkingArea,
  buildPricing,
  buildZone,
} from '../builders/fleet';
import {buildUser} from '../builders/user';
import type {TestBackend} from './backend';

interface FleetOverrides {
  operator?: Partial<Operator>;
  fleet?: Partial<Fleet>;
  /** Applies to every bike type. */
  pricing?: Partial<Pricing>;
  parkingAreas?: Partial<ParkingArea>[];
  zones?: Partial<Zone>[];
  bikes?: Partial<Bike>[];
}

/** Writes an operator and a fleet, by default with one parking area and one bike. */
export async function seedFleet(
  {firestore, addresses}: TestBackend,
  overrides: FleetOverrides = {},
) {
  const operator = buildOperator(overrides.operator);
  const fleet = buildFleet({operatorId: operator.id, ...overrides.fleet});
  const fleetId = fleet.id;
  const bikes = (overrides.bikes ?? [{}]).map(bike =>
    buildBike({fleetId, ...bike}),
  );
  const parkingAreas = (overrides.parkingAreas ?? [{}]).map(area =>
    buildParkingArea({fleetId, ...area}),
  );
  const zones = (overrides.zones ?? []).map(zone =>
    buildZone({fleetId, ...zone}),
  );
  const pricing = [...new Set(bikes.map(bike => bike.type))].map(bikeType =>
    buildPricing({fleetId, bikeType, ...overrides.pricing}),
  );
  await writeOperator(firestore, operator, addresses.lockGatewayUrl);
  await writeFleet(firestore, {fleet, pricing, parkingAreas, zones, bikes});
  return {operator, fleet, bikes, parkingAreas, zones};
}

export async function seedUser(
  {firestore}: TestBackend,
  overrides: Partial<User> = {},
): Promise<User> {
  const user = buildUser(overrides);
  await writeUser(firestore, user);
  return user;
}

export async function seedFleetAccess(
  {firestore}: TestBackend,
  userId: string,
  fleetId: string,
): Promise<void> {
  await getFleetAccessRef(firestore, userId, fleetId).set({
    userId,
    fleetId,
    grantedAt: 0,
  });
}
