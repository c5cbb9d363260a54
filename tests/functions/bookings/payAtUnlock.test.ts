import {completeFinishedBookings} from '../../../functions/src/bookings/bookingJobs';
import {
  bookHalfDayForGroup,
  buildStart,
  cancelUnlock,
} from '../../support/server/bookedRides';
import {
  readBooking,
  readMoneyState,
  readQueuedSubjects,
  seedBookingFixture,
  seedCouponAndCredit,
} from '../../support/server/bookings';
import {
  finishPendingPayments,
  seedCard,
  setProcessorFault,
  TEST_CARDS,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {requestRide} from '../../support/server/rides';
import {
  collectChargedCents,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
let bookingId: string;

beforeEach(async () => {
  await seedBookingFixture(server);
  bookingId = await bookHalfDayForGroup(server, {payMode: 'at_unlock'});
  setMinute(server, 120);
});

function requestBookedRide(userId: string, bikeNumber = 1) {
  return requestRide(server, userId, buildStart(bikeNumber, bookingId));
}

async function completeBooking() {
  setMinute(server, 360);
  await completeFinishedBookings(server.dependencies);
  await finishPendingPayments(server);
}

it('charges once when two riders unlock together', async () => {
  await Promise.all([
    requestBookedRide('organizer', 1),
    requestBookedRide('invitee', 2),
  ]);

  expect(await collectChargedCents(server)).toEqual([2400]);
});

it('charges the price and the tax rate of the time of booking', async () => {
  await seedFleet(server, {
    operator: {taxRatePct: 20},
    pricing: {halfDayCents: 9000},
  });

  await requestBookedRide('organizer');

  expect(await collectChargedCents(server)).toEqual([2400]);
});

it('never charges an unused booking', async () => {
  await completeBooking();

  expect(await readBooking(server, bookingId)).toMatchObject({
    state: 'completed',
  });
  expect(await collectChargedCents(server)).toEqual([]);
});

it('refunds a booking whose only unlock failed', async () => {
  await cancelUnlock(server, (await requestBookedRide('organizer')).ride);

  await completeBooking();

  expect(await readMoneyState(server)).toMatchObject({
    charges: [2400],
    refunds: [2400],
  });
});

it('charges once when the reply is lost and the rider tries again', async () => {
  await setProcessorFault(server, {
    operation: 'charge',
    kind: 'lost_reply',
    count: 1,
  });
  await expectRefusal(requestBookedRide('organizer'), 'processor_timeout');

  await requestBookedRide('organizer');

  expect(await collectChargedCents(server)).toEqual([2400]);
});

describe('a declined card', () => {
  beforeEach(() => seedCard(server, 'organizer', TEST_CARDS.insufficientFunds));

  it.each([
    ['organizer', 'card_declined'],
    ['invitee', 'organizer_payment_failed'],
  ] as const)(
    'blocks the %s with %s and the decline reason',
    async (userId, reason) => {
      await expectRefusal(requestBookedRide(userId), reason, {
        declineReason: 'Insufficient funds.',
      });

      expect(await readBooking(server, bookingId)).toMatchObject({
        isPaid: false,
        openRideIds: [],
      });
    },
  );

  it('is reported to the organizer once, by email and notification', async () => {
    await Promise.allSettled([
      requestBookedRide('invitee'),
      requestBookedRide('organizer', 2),
    ]);

    const title = 'Your booking payment was declined';
    const notifications = await server.firestore
      .collection('users/organizer/notifications')
      .where('title', '==', title)
      .get();
    expect(notifications.size).toBe(1);
    expect(await readQueuedSubjects(server, 'organizer@example.com')).toEqual([
      title,
    ]);
  });

  it("is replaced by the organizer's new card at the next unlock", async () => {
    await expectRefusal(requestBookedRide('organizer'), 'card_declined');
    await seedCard(server, 'organizer', TEST_CARDS.mastercard);

    await requestBookedRide('invitee');

    expect(await collectChargedCents(server)).toEqual([2400]);
  });

  it('leaves wallet and coupon unspent when the window passes', async () => {
    await seedCouponAndCredit(server);
    await expectRefusal(requestBookedRide('organizer'), 'card_declined');

    await completeBooking();

    expect(await readMoneyState(server)).toMatchObject({
      walletBalanceCents: 300,
      savedCoupons: ['SAVE5'],
    });
  });
});
