import {createRectangle} from '../../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {
  createBounds,
  getBoundsDistanceMeters,
  offsetPosition,
} from '../../../domain/geo/bounds';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {
  buildParkingArea,
  buildZone,
} from '../../../tests/support/builders/fleet';
import {createZoneSigns, findAreasAt, getAreaId} from './mapAreas';

const VIEW_BOUNDS = createBounds(DEMO_CITY_CENTER, 400);

function getPositionEast(eastMeters: number) {
  return offsetPosition(DEMO_CITY_CENTER, {eastMeters});
}

describe('createZoneSigns', () => {
  it('puts the sign in view when the centre of its zone is not', () => {
    const zone = buildZone({
      polygon: createRectangle(getPositionEast(1200), 2000),
    });

    const signs = createZoneSigns(DEFAULT_LOCALE, [zone], VIEW_BOUNDS);

    expect(
      signs.map(({position}) => getBoundsDistanceMeters(position, VIEW_BOUNDS)),
    ).toEqual([0]);
  });

  it('draws one sign for the same zone of two fleets', () => {
    const zones = [buildZone(), buildZone({fleetId: 'fleet-2'})];

    expect(createZoneSigns(DEFAULT_LOCALE, zones, VIEW_BOUNDS)).toHaveLength(1);
  });
});

describe('findAreasAt', () => {
  const areas = {
    parkingAreas: [buildParkingArea(), buildParkingArea({fleetId: 'fleet-2'})],
    zones: [buildZone()],
  };

  it.each([
    [
      'each fleet’s area within the tolerance',
      35,
      ['fleet-1/area-1', 'fleet-2/area-1'],
    ],
    ['the zone beyond the tolerance', 60, ['fleet-1/zone-1']],
    ['nothing outside the zone', 150, []],
  ])('finds %s', (_description, eastMeters, expectedIds) => {
    expect(
      findAreasAt(getPositionEast(eastMeters), areas, 30).map(getAreaId),
    ).toEqual(expectedIds);
  });
});
