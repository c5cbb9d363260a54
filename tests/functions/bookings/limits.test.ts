import {range} from 'es-toolkit';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {
  bookBikes,
  buildBikeList,
  readBooking,
  seedBookingFixture,
} from '../../support/server/bookings';
import {setProcessorFault} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedBookingFixture(server, {bikes: buildBikeList(80)}));

it('refuses 21 bikes', () =>
  expectRefusal(bookBikes(server, {quantity: 21}), 'invalid_input', {
    field: 'quantity',
  }));

it('refuses 31 days', () =>
  expectRefusal(
    bookBikes(server, {
      period: {
        kind: 'multi_day',
        startDate: '2027-06-01',
        endDate: '2027-07-01',
      },
    }),
    'booking_day_count_invalid',
  ));

it('refuses a start 181 days ahead', () =>
  expectRefusal(
    bookBikes(server, {period: {kind: 'full_day', startDate: '2027-11-07'}}),
    'booking_too_far_ahead',
  ));

it('refuses a date that does not exist', () =>
  expectRefusal(
    bookBikes(server, {period: {kind: 'full_day', startDate: '2027-06-31'}}),
    'invalid_input',
  ));

it('refuses a bike type without pricing', () =>
  expectRefusal(
    bookBikes(server, {bikeType: 'cargo'}),
    'booking_type_not_offered',
  ));

it('counts the organizer towards quantity', () =>
  expectRefusal(
    bookBikes(server, {quantity: 1, riderEmails: ['one@example.com']}),
    'invite_limit_reached',
  ));

it('refuses the booking whose invites would exceed 60 emails an hour', async () => {
  const draft = {
    quantity: 20,
    riderEmails: range(19).map(index => `rider${index}@example.com`),
  };
  for (let index = 0; index < 3; index += 1) {
    await bookBikes(server, draft);
  }

  await expectRefusal(bookBikes(server, draft), 'rate_limited');
});

it('refuses a third booking while two prepayments are pending', async () => {
  await setProcessorFault(server, {operation: 'charge', kind: 'server_error'});
  await bookBikes(server);
  await bookBikes(server);

  await expectRefusal(bookBikes(server), 'pending_booking_limit_reached');
});

describe('with two unpaid bookings', () => {
  const UNPAID = {payMode: 'at_unlock'} as const;
  let bookingId: string;

  beforeEach(async () => {
    await bookBikes(server, UNPAID);
    bookingId = await bookBikes(server, UNPAID);
  });

  it('refuses a third', () =>
    expectRefusal(bookBikes(server, UNPAID), 'unpaid_booking_limit_reached'));

  it('accepts a prepaid booking', async () => {
    expect(await readBooking(server, await bookBikes(server))).toMatchObject({
      state: 'confirmed',
    });
  });

  it('accepts another after a cancellation', async () => {
    await cancelBooking(server.dependencies, 'organizer', {bookingId});

    expect(
      await readBooking(server, await bookBikes(server, UNPAID)),
    ).toMatchObject({state: 'confirmed'});
  });
});
