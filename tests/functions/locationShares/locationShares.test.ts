import type {Ride} from '../../../domain/schemas/ride';
import {parseCallableInput} from '../../../functions/src/core/callable';
import {getOutgoingMailRef} from '../../../functions/src/data/mail';
import {
  getLocationSharesRef,
  getRideRef,
} from '../../../functions/src/data/rides';
import {createLocationShare} from '../../../functions/src/rides/locationShares/createLocationShare';
import {eraseLocationShares} from '../../../functions/src/rides/locationShares/locationShares';
import {revokeLocationShare} from '../../../functions/src/rides/locationShares/revokeLocationShare';
import {buildRide} from '../../support/builders/ride';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(async () => {
  await seedUser(server, {
    id: 'rider',
    name: 'Test Rider',
    email: 'rider@example.com',
  });
  await seedViewer('viewer');
  await seedRide('active');
});

function seedViewer(id: string) {
  return seedUser(server, {id, email: `${id}@example.com`});
}

function seedRide(state: Ride['state']) {
  return getRideRef(server.firestore, 'ride-1').set(buildRide({state}));
}

async function createShare({
  userId = 'rider',
  requestId = 'request-1',
  email = 'viewer@example.com',
} = {}) {
  const input = parseCallableInput('createLocationShare', {
    requestId,
    rideId: 'ride-1',
    email,
  });
  return (await createLocationShare(server.dependencies, userId, input))
    .shareId;
}

async function loadShares() {
  const {docs} = await getLocationSharesRef(server.firestore).get();
  return docs.map(snapshot => snapshot.data());
}

describe('createLocationShare', () => {
  it('finds the viewer by an email as typed', async () => {
    await createShare({email: ' Viewer@Example.com '});

    expect(await loadShares()).toMatchObject([
      {userId: 'rider', viewerUserId: 'viewer', active: true},
    ]);
  });

  it('sends the viewer a notification that opens the share', async () => {
    const shareId = await createShare();

    const notificationRef = server.firestore.doc(
      `users/viewer/notifications/${shareId}`,
    );
    expect((await notificationRef.get()).data()).toMatchObject({
      title: 'Test Rider is sharing a ride with you',
      mentionedUserId: 'rider',
      target: {kind: 'share', id: shareId},
    });
  });

  it('emails the viewer a link to the share', async () => {
    const shareId = await createShare();

    const mailRef = getOutgoingMailRef(server.firestore).doc(shareId);
    expect((await mailRef.get()).data()?.message).toMatchObject({
      to: 'viewer@example.com',
      link: {url: expect.stringContaining(`/share/${shareId}`)},
    });
  });

  it('keeps one share for concurrent requests that name one viewer', async () => {
    await Promise.all([
      createShare({requestId: 'request-1'}),
      createShare({requestId: 'request-2'}),
    ]);

    expect(await loadShares()).toHaveLength(1);
  });

  it('does not reactivate a revoked share when its request is repeated', async () => {
    const shareId = await createShare();
    await revokeLocationShare(server.dependencies, 'rider', {shareId});

    await createShare();

    expect(await loadShares()).toMatchObject([{active: false}]);
  });

  it.each([
    ['nobody@example.com', 'share_viewer_not_found'],
    ['rider@example.com', 'share_viewer_is_rider'],
  ] as const)('refuses %s with %s', async (email, reason) => {
    await expectRefusal(createShare({email}), reason);
  });

  it.each(['unlocking', 'ending', 'ended', 'failed'] as const)(
    'refuses a ride in state %s',
    async state => {
      await seedRide(state);

      await expectRefusal(createShare(), 'share_ride_not_underway');
    },
  );

  it("refuses another user's ride, also with its owner's requestId", async () => {
    await createShare();

    await expectRefusal(createShare({userId: 'viewer'}), 'ride_not_found');
  });

  it('refuses a sixth viewer', async () => {
    for (const id of ['a', 'b', 'c', 'd', 'e']) {
      const {email} = await seedViewer(id);
      await createShare({requestId: id, email});
    }

    await expectRefusal(createShare(), 'share_viewer_limit_reached');
  });

  it('refuses the 21st request in an hour, counting unknown addresses', async () => {
    for (let index = 0; index < 20; index += 1) {
      await expectRefusal(
        createShare({email: `guess-${index}@example.com`}),
        'share_viewer_not_found',
      );
    }

    await expectRefusal(createShare(), 'rate_limited');
  });
});

describe('revokeLocationShare', () => {
  it('ends the share and clears its position', async () => {
    const shareId = await createShare();
    await getLocationSharesRef(server.firestore)
      .doc(shareId)
      .update({lastLat: 45.5, lastLng: -122.6});

    await revokeLocationShare(server.dependencies, 'rider', {shareId});

    expect(await loadShares()).toMatchObject([
      {active: false, lastLat: null, lastLng: null},
    ]);
  });

  it('refuses the viewer', async () => {
    const shareId = await createShare();

    await expectRefusal(
      revokeLocationShare(server.dependencies, 'viewer', {shareId}),
      'share_not_found',
    );
  });
});

it.each(['rider', 'viewer'])(
  'erases a share with the account of its %s',
  async userId => {
    await createShare();

    await eraseLocationShares(server.dependencies, userId);

    expect(await loadShares()).toEqual([]);
  },
);
