import {submitAuthenticationForm} from '../../../dev/cardProcessor/submitCardForm';
import {DAY_MS} from '../../../domain/time';
import {completeFinishedBookings} from '../../../functions/src/bookings/bookingJobs';
import {
  bookHalfDayForGroup,
  buildStart,
  cancelUnlock,
} from '../../support/server/bookedRides';
import {
  bookBikes,
  quoteBooking,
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
import {loadRide, requestRide, submitEvent} from '../../support/server/rides';
import {
  collectChargedCents,
  operateOverBluetooth,
  reconcileAtMinute,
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

it('charges once when two riders unlock concurrently', async () => {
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
    state: 'cancelled',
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

it('bills on demand a ride whose unlock is reported after the refund', async () => {
  const session = await requestBookedRide('organizer');
  const lock = server.lockGateway.getLock(session.ride.bleId);
  operateOverBluetooth(server, session, 'unlock');
  lock.configure({fault: 'unreachable'});
  await submitEvent(server, session.ride, {
    kind: 'cancellation',
    reportedAt: null,
  });
  lock.configure({fault: null});
  setMinute(server, 130);
  operateOverBluetooth(server, session, 'end');
  await completeBooking();

  await reconcileAtMinute(server, 400);

  expect((await loadRide(server, session.ride.id)).totalCents).toBe(400);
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

describe('a card that needs 3-D Secure', () => {
  beforeEach(() => seedCard(server, 'organizer', TEST_CARDS.threeDSecure));

  it("is declined at an invitee's start", () =>
    expectRefusal(requestBookedRide('invitee'), 'organizer_payment_failed'));

  it("is charged once after the challenge at the organizer's start", async () => {
    const url = await requestBookedRide('organizer').catch(
      error => error.details.authentication.url,
    );
    await submitAuthenticationForm(url, 'confirm');

    await requestBookedRide('organizer');

    expect(await collectChargedCents(server)).toEqual([2400]);
  });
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
      'Your booking is confirmed',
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

describe('a multi-day booking that nobody unlocks', () => {
  const DEADLINE_MS = Date.parse('2027-05-16T00:00:00Z');
  const LATER_PERIOD = {kind: 'full_day', startDate: '2027-07-01'} as const;
  let multiDayBookingId: string;

  beforeEach(async () => {
    multiDayBookingId = await bookBikes(server, {
      period: {
        kind: 'multi_day',
        startDate: '2027-05-15',
        endDate: '2027-05-20',
      },
      payMode: 'at_unlock',
    });
  });

  function runJobAt(instantMs: number) {
    server.clock.setTime(instantMs);
    return completeFinishedBookings(server.dependencies);
  }

  it.each([
    [-1, 'confirmed'],
    [0, 'cancelled'],
  ])('is, at windowStart + 24 h + %i ms, %s', async (offsetMs, state) => {
    await runJobAt(DEADLINE_MS + offsetMs);

    expect(await readBooking(server, multiDayBookingId)).toMatchObject({state});
  });

  it('releases its capacity', async () => {
    await runJobAt(DEADLINE_MS);

    expect(
      await quoteBooking(server, {
        period: {kind: 'full_day', startDate: '2027-05-18'},
      }),
    ).toMatchObject({remainingCount: 4});
  });

  it('is reported to the organizer by mail', async () => {
    await runJobAt(DEADLINE_MS);

    expect(await readQueuedSubjects(server, 'organizer@example.com')).toContain(
      'Your booking was cancelled',
    );
  });

  it('as the second no-show, blocks payMode at_unlock', async () => {
    await completeBooking();
    await runJobAt(DEADLINE_MS);

    await expectRefusal(
      bookBikes(server, {period: LATER_PERIOD, payMode: 'at_unlock'}),
      'no_show_limit_reached',
    );
  });

  it.each([
    ['prepaid', 0],
    ['at_unlock', 30],
  ] as const)(
    'as the second no-show, allows payMode %s after %i days',
    async (payMode, dayCount) => {
      await completeBooking();
      await runJobAt(DEADLINE_MS);
      server.clock.advanceTime(dayCount * DAY_MS);

      const laterBookingId = await bookBikes(server, {
        period: LATER_PERIOD,
        payMode,
      });

      expect(await readBooking(server, laterBookingId)).toMatchObject({
        state: 'confirmed',
      });
    },
  );
});
