import {buildBike, buildFleet} from '../../tests/support/builders/fleet';
import {buildUser} from '../../tests/support/builders/user';
import {getStartBlocker, getStartStep} from './startRequirements';

const conditions = {
  user: buildUser(),
  fleet: buildFleet(),
  bike: buildBike(),
  isBooked: true,
  nowMs: 1000,
};

it('requires a payment method only for an on-demand ride', () => {
  expect(getStartBlocker(conditions)).toBeNull();
  expect(getStartBlocker({...conditions, isBooked: false})).toBe(
    'payment_method_required',
  );
});

it.each([
  ['none', 'id_required'],
  ['pending', 'id_required'],
  ['rejected', 'id_required'],
  ['verified', null],
] as const)(
  'maps idStatus %s to the blocker %s when requiresId is true',
  (idStatus, expected) => {
    const blocker = getStartBlocker({
      ...conditions,
      user: buildUser({idStatus}),
      fleet: buildFleet({requiresId: true}),
    });

    expect(blocker).toBe(expected);
  },
);

it('returns bike_unavailable before payment_method_required', () => {
  const bike = buildBike({status: 'in_use'});

  expect(getStartBlocker({...conditions, bike, isBooked: false})).toBe(
    'bike_unavailable',
  );
});

it.each([
  ['photo', {}],
  ['unlock', {isScanned: true}],
  ['unlock', {isScanned: true, distanceMeters: null}],
  ['photo', {isScanned: true, requiresPhotos: true}],
  ['unlock', {isReservedByUser: true, distanceMeters: 100}],
  ['photo', {isReservedByUser: true, distanceMeters: 101}],
  ['photo', {isReservedByUser: true, requiresPhotos: true}],
  ['confirm_far', {distanceMeters: 111}],
  ['confirm_far', {isScanned: true, distanceMeters: 1500}],
  ['confirm_unknown', {distanceMeters: null}],
  ['confirm_unknown', {isReservedByUser: true, distanceMeters: null}],
  ['confirm_unknown', {distanceMeters: 1500, accuracyMeters: 3000}],
])('returns the start step %s for %j', (expectedStep, overrides) => {
  const step = getStartStep({
    distanceMeters: 5,
    accuracyMeters: 10,
    isScanned: false,
    isReservedByUser: false,
    requiresPhotos: false,
    ...overrides,
  });

  expect(step).toBe(expectedStep);
});
