import {range, sum} from 'es-toolkit';
import {createRandom} from '../../../dev/seed/createRandom';
import type {RefusalReason} from '../../../domain/callables/refusals';
import {
  completeFinishedBookings,
  finishPendingPrepayments,
} from '../../../functions/src/bookings/bookingJobs';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {getBookingsRef} from '../../../functions/src/data/bookings';
import {buildStart, HALF_DAY_PERIOD} from '../../support/server/bookedRides';
import {
  bookBikes,
  buildBikeList,
  readMoneyState,
  seedBookingFixture,
} from '../../support/server/bookings';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  seedCoupon,
  seedWalletCredit,
} from '../../support/server/payments';
import {getRefusalReason} from '../../support/server/refusals';
import {endRide, startActiveRide} from '../../support/server/rides';
import {seedRiderWithCard, setMinute} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const USER_IDS = range(8).map(index => `user-${index}`);
const FAULT_KINDS = ['decline', 'server_error', 'lost_reply'] as const;
const START_REFUSAL_REASONS = {
  prepaid: ['booking_payment_pending', 'booking_not_found'],
  at_unlock: ['card_declined', 'processor_timeout'],
} as const;
/** The price of 1,200, less a coupon of 500 and wallet credit of 300. */
const CARD_CENTS = 400;

const server = setUpServer();

async function seedPayer(userId: string) {
  await seedRiderWithCard(server, userId);
  await seedCoupon(server, userId, {amountOffCents: 500, percentOff: null});
  await seedWalletCredit(server, userId, 300);
}

/** Half of the charges and refunds fail, until the returned function is called. */
function injectFaults(seed: number): () => void {
  const getRandom = createRandom(seed);
  server.cardProcessor.setFaultSelector(({operation}) => {
    const kind = FAULT_KINDS[Math.floor(getRandom() * FAULT_KINDS.length * 2)];
    return kind && operation !== 'verify' ? {kind} : null;
  });
  return () => server.cardProcessor.setFaultSelector(() => null);
}

/** Resolves with null after one of `expectedReasons`, and rejects after any other error. */
async function allowRefusal<Result>(
  request: Promise<Result>,
  ...expectedReasons: RefusalReason[]
): Promise<Result | null> {
  return request.catch(error => {
    expect(expectedReasons).toContain(getRefusalReason(error));
    return null;
  });
}

/** Users alternate between the pay modes, and every third cancels. */
async function runBooking(userId: string, index: number) {
  setMinute(server, 0);
  const payMode = index % 2 === 0 ? 'prepaid' : 'at_unlock';
  const bookingId = await allowRefusal(
    bookBikes(server, {period: HALF_DAY_PERIOD, payMode}, userId),
    'card_declined',
  );
  if (bookingId === null) {
    return;
  }
  if (index % 3 === 0) {
    await cancelBooking(server.dependencies, userId, {bookingId});
    return;
  }
  await finishPendingPrepayments(server.dependencies);
  setMinute(server, 120);
  const ride = await allowRefusal(
    startActiveRide(server, userId, buildStart(index + 1, bookingId)),
    ...START_REFUSAL_REASONS[payMode],
  );
  if (ride) {
    await endRide(server, ride);
  }
}

it.each([1, 2])(
  'keeps only the charges that are due under processor faults, seed %i',
  async seed => {
    await seedBookingFixture(server, {bikes: buildBikeList(USER_IDS.length)});
    for (const userId of USER_IDS) {
      await seedPayer(userId);
    }
    const stopFaults = injectFaults(seed);

    for (const [index, userId] of USER_IDS.entries()) {
      await runBooking(userId, index);
    }
    setMinute(server, 360);
    await finishPendingPrepayments(server.dependencies);
    await completeFinishedBookings(server.dependencies);
    await finishPendingPayments(server);
    stopFaults();
    setMinute(server, 10_000);
    await finishPendingPayments(server);

    await expectMoneyInvariants(server);
    const chargeableBookings = (
      await getBookingsRef(server.firestore).get()
    ).docs
      .map(booking => booking.data())
      .filter(
        ({state, payMode, endedRideCount}) =>
          state === 'completed' &&
          (payMode === 'prepaid' || endedRideCount > 0),
      );
    expect(chargeableBookings).not.toEqual([]);
    const {charges, refunds} = await readMoneyState(server);
    expect(sum(charges) - sum(refunds)).toBe(
      chargeableBookings.length * CARD_CENTS,
    );
  },
);
