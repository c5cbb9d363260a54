import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();

const FLEET_PATH_SUFFIXES = [
  '',
  '/bikes/bike-1',
  '/parkingAreas/area-1',
  '/pricing/ebike',
  '/zones/zone-1',
];
const publicPaths = FLEET_PATH_SUFFIXES.map(suffix => `fleets/public${suffix}`);
const privatePaths = FLEET_PATH_SUFFIXES.map(
  suffix => `fleets/private${suffix}`,
);

beforeEach(() =>
  rules.seedDocuments({
    ...Object.fromEntries(publicPaths.map(path => [path, {private: false}])),
    ...Object.fromEntries(privatePaths.map(path => [path, {private: true}])),
    'operators/operator-1': {name: 'Operator'},
    'users/member/fleetAccess/private': {fleetId: 'private'},
  }),
);

describe.each([...publicPaths, 'operators/operator-1'])('%s', path => {
  it('allows a read by any signed-in user', () =>
    assertSucceeds(rules.connectClient('other').doc(path).get()));

  it('denies a read by a signed-out client', () =>
    assertFails(rules.connectClient(null).doc(path).get()));

  it('denies a read by an account from another Auth provider', () =>
    assertFails(rules.connectClient('other', 'password').doc(path).get()));

  it.each(['other', null])('denies every write by %s', userId =>
    rules.assertWritesDenied(userId, path, {private: false}),
  );
});

describe.each(privatePaths)('%s', path => {
  it('allows a read by a user with FleetAccess', () =>
    assertSucceeds(rules.connectClient('member').doc(path).get()));

  it.each(['other', null])('denies a read by %s', userId =>
    assertFails(rules.connectClient(userId).doc(path).get()),
  );

  it('denies every write by a user with FleetAccess', () =>
    rules.assertWritesDenied('member', path, {private: false}));
});

describe.each([{private: null}, {private: 'false'}, {private: 0}, {}])(
  'a fleet with %j',
  fleet => {
    beforeEach(() => rules.seedDocuments({'fleets/private': fleet}));

    it('denies a read of its bikes by a user without FleetAccess', () =>
      assertFails(
        rules.connectClient('other').collection('fleets/private/bikes').get(),
      ));

    it('allows a read of its bikes by a user with FleetAccess', () =>
      assertSucceeds(
        rules.connectClient('member').collection('fleets/private/bikes').get(),
      ));
  },
);

describe('queries by a user without FleetAccess', () => {
  it('allows listing the public fleets', () =>
    assertSucceeds(
      rules
        .connectClient('other')
        .collection('fleets')
        .where('private', '==', false)
        .get(),
    ));

  it('denies listing all fleets', () =>
    assertFails(rules.connectClient('other').collection('fleets').get()));

  it("denies listing a private fleet's bikes", () =>
    assertFails(
      rules.connectClient('other').collection('fleets/private/bikes').get(),
    ));

  it('denies a collection-group query on bikes', () =>
    assertFails(rules.connectClient('other').collectionGroup('bikes').get()));
});
