import {buildBike, buildFleet} from '../../tests/support/builders/fleet';
import {buildUser} from '../../tests/support/builders/user';
import {getStartBlocker} from './startRequirements';

const conditions = {
  user: buildUser(),
  fleet: buildFleet(),
  bike: buildBike(),
  isBooked: true,
  nowMs: 1000,
};

it('needs a payment method only for an on-demand ride', () => {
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
  'answers idStatus %s at a fleet that requires an ID with %s',
  (idStatus, expected) => {
    const blocker = getStartBlocker({
      ...conditions,
      user: buildUser({idStatus}),
      fleet: buildFleet({requiresId: true}),
    });

    expect(blocker).toBe(expected);
  },
);

it('names an unavailable bike before a step that the rider could take', () => {
  const bike = buildBike({status: 'in_use'});

  expect(getStartBlocker({...conditions, bike, isBooked: false})).toBe(
    'bike_unavailable',
  );
});
