import {parseCallableInput} from '../../../functions/src/core/callable';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {forwardPendingReports} from '../../../functions/src/support/forwardProblemReport';
import {submitFeedback} from '../../../functions/src/support/submitFeedback';
import {waitForMail} from '../../support/server/inbox';
import {expectRefusal} from '../../support/server/refusals';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  OPERATOR_EMAIL,
  readFeedback,
  readReports,
  seedEndedRide,
} from '../../support/server/supportRequests';

const server = setUpServer();

beforeEach(() => Promise.all([seedUser(server), seedEndedRide(server)]));

async function sendFeedback(overrides: object = {}, userId = 'rider') {
  const request = {
    rideId: 'ride-1',
    stars: 4,
    tags: [],
    note: '',
    ...overrides,
  };
  await submitFeedback(
    server.dependencies,
    userId,
    parseCallableInput('submitFeedback', request),
  );
}

it('stores the rating and the trimmed note with the bike', async () => {
  await sendFeedback({note: ' Smooth ride. '});

  expect(await readFeedback(server)).toMatchObject([
    {rideId: 'ride-1', bikeId: 'bike-04217', stars: 4, note: 'Smooth ride.'},
  ]);
});

it('reports nothing to the operator without tags or a note', async () => {
  await sendFeedback({stars: 1});

  expect(await readReports(server)).toEqual([]);
});

it('mails a note without tags to the operator', async () => {
  await seedFleet(server);
  await sendFeedback({note: 'The bell is loose.'});

  await forwardPendingReports(server.dependencies);
  await retryPendingMail(server.dependencies);

  expect(await waitForMail(server, OPERATOR_EMAIL)).toMatchObject({
    subject: 'Note about bike 04217',
    text: expect.stringContaining(
      'Written after a ride rated 4 of 5.\n\nThe bell is loose.',
    ),
  });
});

it('reports every distinct tag and the note in one problem report', async () => {
  await sendFeedback({
    stars: 2,
    tags: ['brakes', 'lights', 'brakes'],
    note: 'Squeaks.',
  });

  expect(await readReports(server)).toMatchObject([
    {
      operatorId: 'operator-1',
      rideId: 'ride-1',
      state: 'sent',
      category: 'brakes',
      text: 'Flagged after a ride rated 2 of 5: Brakes, Lights.\n\nSqueaks.',
    },
  ]);
});

it('keeps the first feedback when the request is repeated', async () => {
  await sendFeedback({stars: 2});
  await sendFeedback({stars: 5});

  expect(await readFeedback(server)).toMatchObject([{stars: 2}]);
});

it("refuses another user's ride", async () => {
  await seedUser(server, {id: 'other'});

  await expectRefusal(sendFeedback({}, 'other'), 'ride_not_found');
});

it('refuses a ride that is still open', async () => {
  await seedEndedRide(server, {state: 'paused', endedAt: null});

  await expectRefusal(sendFeedback(), 'ride_not_ended');
});

it.each([0, 6, 2.5])('refuses %d stars', async stars => {
  await expectRefusal(sendFeedback({stars}), 'invalid_input', {field: 'stars'});
});

it('refuses an unknown tag', async () => {
  await expectRefusal(sendFeedback({tags: ['bell']}), 'invalid_input', {
    field: 'tags.0',
  });
});

it('refuses a note of 2,001 characters', async () => {
  await expectRefusal(sendFeedback({note: 'a'.repeat(2001)}), 'invalid_input', {
    field: 'note',
  });
});
