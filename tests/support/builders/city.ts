import {createRectangle} from '../../../dev/seed/createGeofence';
import {createRandom} from '../../../dev/seed/createRandom';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import type {FleetDocuments} from '../../../dev/seed/writeDocuments';
import {offsetPosition} from '../../../domain/geo/bounds';
import {buildBike, buildFleet, buildParkingArea} from './fleet';

const BIKES_PER_PARKING_AREA = 25;

export type City = Omit<FleetDocuments, 'pricing'>;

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
