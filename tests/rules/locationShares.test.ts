import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();

const SHARE_PATH = 'locationShares/share-1';
const share = {
  userId: 'rider',
  viewerUserId: 'viewer',
  rideId: 'ride-1',
  active: true,
};
const position = {lastLat: 45.5, lastLng: -122.6, updatedAt: 1000};

function getShareDocument(userId: string | null) {
  return rules.connectClient(userId).doc(SHARE_PATH);
}

it('denies a rider the creation of a share', () =>
  assertFails(getShareDocument('rider').set({...share, ...position})));

describe('an active share', () => {
  beforeEach(() => rules.seedDocuments({[SHARE_PATH]: share}));

  it.each(['rider', 'viewer'])('allows a read by %s', userId =>
    assertSucceeds(getShareDocument(userId).get()),
  );

  it.each(['other', null])('denies a read by %s', userId =>
    assertFails(getShareDocument(userId).get()),
  );

  it("denies another user a query on the ride's shares", () =>
    assertFails(
      rules
        .connectClient('other')
        .collection('locationShares')
        .where('rideId', '==', 'ride-1')
        .where('active', '==', true)
        .get(),
    ));

  it('allows the rider to write the position', () =>
    assertSucceeds(getShareDocument('rider').update(position)));

  it.each(['viewer', 'other', null])('denies every write by %s', userId =>
    rules.assertWritesDenied(userId, SHARE_PATH, position),
  );

  it.each([
    {userId: 'other'},
    {viewerUserId: 'other'},
    {rideId: 'ride-2'},
    {active: false},
    {lastLat: 91},
    {lastLng: 'west'},
    {updatedAt: -1},
  ])('denies the rider a write of %j', changes =>
    assertFails(getShareDocument('rider').update({...position, ...changes})),
  );

  it('denies deletion by the rider', () =>
    assertFails(getShareDocument('rider').delete()));
});

describe('an ended share', () => {
  beforeEach(() =>
    rules.seedDocuments({[SHARE_PATH]: {...share, active: false}}),
  );

  it('denies a read by the viewer', () =>
    assertFails(getShareDocument('viewer').get()));

  it('denies the rider a write of the position', () =>
    assertFails(getShareDocument('rider').update(position)));
});
