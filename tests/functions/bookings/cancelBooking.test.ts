import {MINUTE_MS} from '../../../domain/time';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {
  bookBikes,
  bookForGroup,
  buildBikeList,
  quoteBooking,
  readBooking,
  readMoneyState,
  readQueuedSubjects,
  seedBookingFixture,
  seedCouponAndCredit,
} from '../../support/server/bookings';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  setProcessorFault,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {seedFleet} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const WINDOW_START = Date.parse('2027-05-15T00:00:00Z');
const server = setUpServer();

beforeEach(() => seedBookingFixture(server));

async function cancelAndRefundBooking(bookingId: string, userId = 'organizer') {
  await cancelBooking(server.dependencies, userId, {bookingId});
  await finishPendingPayments(server);
}

it('reverses a booking once for repeated requests', async () => {
  await seedCouponAndCredit(server);
  const bookingId = await bookBikes(server);
  await bookBikes(server, {payMode: 'at_unlock'});

  await Promise.all([
    cancelAndRefundBooking(bookingId),
    cancelAndRefundBooking(bookingId),
  ]);
  await cancelAndRefundBooking(bookingId);

  expect(await readMoneyState(server)).toEqual({
    charges: [1700],
    refunds: [1700],
    walletBalanceCents: 300,
    savedCoupons: ['SAVE5'],
  });
  expect(await quoteBooking(server)).toMatchObject({remainingCount: 3});
  await expectMoneyInvariants(server);
});

it('refunds a charge that is approved after the cancellation', async () => {
  await setProcessorFault(server, {
    operation: 'charge',
    kind: 'lost_reply',
    count: 1,
  });
  const bookingId = await bookBikes(server);

  await cancelAndRefundBooking(bookingId);

  expect(await readBooking(server, bookingId)).toMatchObject({
    state: 'cancelled',
  });
  expect(await readMoneyState(server)).toMatchObject({
    charges: [2500],
    refunds: [2500],
  });
});

it('mails the invitees', async () => {
  await cancelAndRefundBooking(await bookForGroup(server));

  expect(await readQueuedSubjects(server, 'invitee@example.com')).toContain(
    'Your group ride was cancelled',
  );
});

it('refuses an invitee', async () => {
  const bookingId = await bookForGroup(server);

  await expectRefusal(
    cancelAndRefundBooking(bookingId, 'invitee'),
    'booking_not_found',
  );
});

it('refuses from windowStart while a bike is available', async () => {
  const bookingId = await bookBikes(server);
  server.clock.setTime(WINDOW_START);

  await expectRefusal(
    cancelAndRefundBooking(bookingId),
    'booking_not_cancellable',
  );
});

it('refunds inside the window when no bike is available', async () => {
  const bookingId = await bookBikes(server);
  server.clock.setTime(WINDOW_START);
  await seedFleet(server, {
    bikes: buildBikeList(4).map(bike => ({...bike, status: 'in_use'})),
  });

  await cancelAndRefundBooking(bookingId);

  expect(await readMoneyState(server)).toMatchObject({refunds: [2500]});
});

it('mails the organizer a confirmation and a cancellation', async () => {
  await cancelAndRefundBooking(await bookBikes(server));

  expect(await readQueuedSubjects(server, 'organizer@example.com')).toEqual(
    expect.arrayContaining([
      'Your booking is confirmed',
      'Your booking was cancelled',
    ]),
  );
});

describe('a booking made inside its window', () => {
  let bookingId: string;

  beforeEach(async () => {
    server.clock.setTime(WINDOW_START);
    bookingId = await bookBikes(server);
  });

  it('is refunded within 10 minutes', async () => {
    server.clock.advanceTime(10 * MINUTE_MS - 1);

    await cancelAndRefundBooking(bookingId);

    expect(await readMoneyState(server)).toMatchObject({refunds: [2500]});
  });

  it('is not cancellable after 10 minutes', async () => {
    server.clock.advanceTime(10 * MINUTE_MS);

    await expectRefusal(
      cancelAndRefundBooking(bookingId),
      'booking_not_cancellable',
    );
  });
});
