import {
  createGeofence,
  createRectangle,
  type Offset,
} from '../../../dev/seed/createGeofence';
import {createRandom} from '../../../dev/seed/createRandom';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import type {FleetDocuments} from '../../../dev/seed/writeDocuments';
import {offsetPosition} from '../../../domain/geo/bounds';
import type {Position} from '../../../domain/schemas/common';
import {buildBike, buildFleet, buildParkingArea} from './fleet';

const BIKES_PER_PARKING_AREA = 25;

export type City = Omit<FleetDocuments, 'pricing'>;

/** A boundary with a radius of 2 km. */
export function createCircle(center: Position, vertexCount: number) {
  return createGeofence(
    center,
    Array.from({length: vertexCount}, (_, index): Offset => {
      const angle = (2 * Math.PI * index) / vertexCount;
      return [2000 * Math.cos(angle), 2000 * Math.sin(angle)];
    }),
  );
}

/** One fleet whose bikes and parking areas are spread evenly over a square. */
export function buildCity(bikeCount: number, widthMeters: number): City {
  const getRandom = createRandom(bikeCount);
  const getRandomPosition = () =>
    offsetPosition(DEMO_CITY_CENTER, {
      eastMeters: (getRandom() - 0.5) * widthMeters,
      northMeters: (getRandom() - 0.5) * widthMeters,
    });

  return {
    fleet: buildFleet({
      boundary: createRectangle(DEMO_CITY_CENTER, widthMeters),
    }),
    bikes: Array.from({length: bikeCount}, (_, index) =>
      buildBike({
        qrCode: String(index).padStart(5, '0'),
        ...getRandomPosition(),
      }),
    ),
    parkingAreas: Array.from(
      {length: bikeCount / BIKES_PER_PARKING_AREA},
      (_, index) =>
        buildParkingArea({
          id: `area-${index}`,
          polygon: createRectangle(getRandomPosition(), 10),
        }),
    ),
  };
}
