import {createRectangle} from '../../dev/seed/createGeofence';
import {buildFleet} from '../../tests/support/builders/fleet';
import {createBounds, offsetPosition} from '../geo/bounds';
import {getCellCenter} from '../geo/cells';
import {getCellKeys, getFleetsInBounds} from './fleetListing';
import {createFleetSummary} from './fleetSummary';

const CELL_CENTER = getCellCenter('u4pruy');
const VIEW_BOUNDS = createBounds(CELL_CENTER, 1000);

/** A fleet with a 100 m square at each offset from `CELL_CENTER`. */
function buildSummary(...eastOffsetsMeters: number[]) {
  const polygons = eastOffsetsMeters.flatMap(
    eastMeters =>
      createRectangle(offsetPosition(CELL_CENTER, {eastMeters}), 100).polygons,
  );
  return createFleetSummary(buildFleet({boundary: {polygons}}));
}

it('returns no cells for a fleet outside the bounds', () => {
  expect(getCellKeys([buildSummary(5000)], VIEW_BOUNDS)).toEqual([]);
});

it('returns only the cells that a fleet covers', () => {
  expect(getCellKeys([buildSummary(0)], VIEW_BOUNDS)).toEqual([
    'fleet-1/u4pruy',
  ]);
});

it('omits a fleet from bounds that lie between its districts', () => {
  expect(getFleetsInBounds([buildSummary(-5000, 5000)], VIEW_BOUNDS)).toEqual(
    [],
  );
});
