import {DAY_MS} from '../../../domain/time';
import {deleteAccount} from '../../../functions/src/account/deleteAccount';
import {completeFinishedBookings} from '../../../functions/src/bookings/bookingJobs';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {findUserIdByEmail, loadUser} from '../../../functions/src/data/users';
import {bookBikes} from '../../support/server/bookings';
import {
  finishPendingPayments,
  seedCard,
  TEST_CARDS,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {endRide, startActiveRide} from '../../support/server/rides';
import {seedRideScenario} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedRideScenario(server));

function requestDeletion() {
  return deleteAccount(server.dependencies, 'rider');
}

it('deletes the user document', async () => {
  await requestDeletion();

  await expectRefusal(loadUser(server.firestore, 'rider'), 'account_not_found');
});

it('deletes the email mapping', async () => {
  await requestDeletion();

  expect(
    await findUserIdByEmail(server.firestore, 'rider@example.com'),
  ).toBeNull();
});

it('is idempotent', async () => {
  await requestDeletion();

  await expect(requestDeletion()).resolves.toBeUndefined();
});

it('is refused during a ride', async () => {
  await startActiveRide(server);

  await expectRefusal(requestDeletion(), 'ride_in_progress');
});

it('is refused with an upcoming booking', async () => {
  await bookBikes(server, {}, 'rider');

  await expectRefusal(requestDeletion(), 'deletion_booking_open');
});

it('is accepted once the booking has been completed', async () => {
  await bookBikes(server, {}, 'rider');
  server.clock.advanceTime(30 * DAY_MS);
  await completeFinishedBookings(server.dependencies);

  await expect(requestDeletion()).resolves.toBeUndefined();
});

it('is refused while a charge is pending', async () => {
  await endRide(server, await startActiveRide(server));

  await expectRefusal(requestDeletion(), 'deletion_payment_pending');
});

it('is refused while a refund is pending', async () => {
  const bookingId = await bookBikes(server, {payMode: 'prepaid'}, 'rider');
  server.cardProcessor.setFault({operation: 'refund', kind: 'timeout'});
  await cancelBooking(server.dependencies, 'rider', {bookingId});

  await expectRefusal(requestDeletion(), 'deletion_payment_pending');
});

it('is refused after a declined charge', async () => {
  await seedCard(server, 'rider', TEST_CARDS.insufficientFunds);
  await endRide(server, await startActiveRide(server));
  await finishPendingPayments(server);

  await expectRefusal(requestDeletion(), 'deletion_balance_unpaid');
});

it.each([
  ['start', () => startActiveRide(server)],
  ['booking', () => bookBikes(server, {payMode: 'at_unlock'}, 'rider')],
])(
  'lets only one of a deletion and a simultaneous %s succeed',
  async (_name, sendRequest) => {
    const results = await Promise.allSettled([
      requestDeletion(),
      sendRequest(),
    ]);

    expect(results.map(({status}) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  },
);
