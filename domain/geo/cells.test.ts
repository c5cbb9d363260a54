import fc from 'fast-check';
import {createRectangle} from '../../dev/seed/createGeofence';
import {createBounds, offsetPosition} from './bounds';
import {
  encodeCell,
  getAreaInCells,
  getCellsInBounds,
  getParkingAreaCells,
  groupConsecutiveCells,
} from './cells';

it('encodes a position as a 6-character geohash', () => {
  expect(encodeCell({lat: 57.64911, lng: 10.40744})).toBe('u4pruy');
});

it('covers every position in the bounds', () => {
  const centerArbitrary = fc.record({
    lat: fc.integer({min: -7e5, max: 7e5}).map(value => value / 1e4),
    lng: fc.integer({min: -179e4, max: 179e4}).map(value => value / 1e4),
  });
  const offsetArbitrary = fc.record({
    eastMeters: fc.integer({min: -999, max: 999}),
    northMeters: fc.integer({min: -999, max: 999}),
  });

  fc.assert(
    fc.property(centerArbitrary, offsetArbitrary, (center, offset) =>
      getCellsInBounds(createBounds(center, 1000)).includes(
        encodeCell(offsetPosition(center, offset)),
      ),
    ),
  );
});

it('measures the whole world as 32 to the power of 6 cells', () => {
  expect(getAreaInCells({south: -90, west: -180, north: 90, east: 180})).toBe(
    1_073_741_824,
  );
});

it('lists a parking area in a neighbouring cell that is within the geofence tolerance', () => {
  const center = offsetPosition(
    {lat: 0, lng: 0},
    {eastMeters: 15, northMeters: 300},
  );

  expect(getParkingAreaCells(createRectangle(center, 10))).toEqual([
    'ebpbpb',
    's00000',
  ]);
});

describe('groupConsecutiveCells', () => {
  it('joins cells across a carry and across the letters that geohashes omit', () => {
    expect(
      groupConsecutiveCells(['u4pruz', 'u4prv0', 'u4pru9', 'u4prub']),
    ).toEqual([
      ['u4pruz', 'u4prv0'],
      ['u4pru9', 'u4prub'],
    ]);
  });

  it('ends a range at a missing cell', () => {
    expect(groupConsecutiveCells(['u4pru3', 'u4pru1', 'u4pru0'])).toEqual([
      ['u4pru3'],
      ['u4pru0', 'u4pru1'],
    ]);
  });
});
