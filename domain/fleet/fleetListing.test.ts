import {createRectangle} from '../../dev/seed/createGeofence';
import {buildFleet, buildOperator} from '../../tests/support/builders/fleet';
import {createBounds} from '../geo/bounds';
import {getCellCenter} from '../geo/cells';
import {createFleetListings, getFleetCells} from './fleetListing';

const CELL_CENTER = getCellCenter('u4pruy');

it('omits a fleet whose operator does not exist', () => {
  expect(
    createFleetListings(
      [buildFleet({operatorId: 'missing'})],
      [buildOperator()],
    ),
  ).toEqual([]);
});

it('returns no cells for a fleet outside the bounds', () => {
  const fleets = createFleetListings([buildFleet()], [buildOperator()]);

  expect(getFleetCells(fleets, createBounds(CELL_CENTER, 1000))).toEqual([]);
});

it('returns only the cells that a fleet covers', () => {
  const fleet = buildFleet({boundary: createRectangle(CELL_CENTER, 100)});
  const fleets = createFleetListings([fleet], [buildOperator()]);

  expect(getFleetCells(fleets, createBounds(CELL_CENTER, 1000))).toEqual([
    {fleetId: 'fleet-1', cell: 'u4pruy'},
  ]);
});
