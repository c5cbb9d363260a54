import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {setUpRules} from '../support/server/rules';

const rules = setUpRules();

const BOOKING_PATH = 'bookings/booking-1';
const RIDER_PATH = `${BOOKING_PATH}/riders/first`;
const booking = {
  organizerId: 'organizer',
  riderUserIds: ['first', 'second'],
  declinedUserIds: ['declined'],
};

beforeEach(() =>
  rules.seedDocuments({
    [BOOKING_PATH]: booking,
    [RIDER_PATH]: {userId: 'first'},
  }),
);

describe('bookings/{bookingId}', () => {
  it.each(['organizer', 'first', 'declined'])('allows a read by %s', userId =>
    assertSucceeds(rules.connectClient(userId).doc(BOOKING_PATH).get()),
  );

  it.each(['other', null])('denies a read by %s', userId =>
    assertFails(rules.connectClient(userId).doc(BOOKING_PATH).get()),
  );

  it.each(['organizer', 'first', 'declined', 'other', null])(
    'denies every write by %s',
    userId => rules.assertWritesDenied(userId, BOOKING_PATH, booking),
  );

  function queryBookingsOfFirstRider(userId: string) {
    return rules
      .connectClient(userId)
      .collection('bookings')
      .where('riderUserIds', 'array-contains', 'first')
      .get();
  }

  it('allows a rider to list their own bookings', () =>
    assertSucceeds(queryBookingsOfFirstRider('first')));

  it("denies listing another rider's bookings", () =>
    assertFails(queryBookingsOfFirstRider('other')));
});

describe('bookings/{bookingId}/riders', () => {
  it.each(['organizer', 'first'])(
    "allows %s to read the first rider's document",
    userId => assertSucceeds(rules.connectClient(userId).doc(RIDER_PATH).get()),
  );

  it.each(['second', 'other', null])(
    "denies %s the first rider's document",
    userId => assertFails(rules.connectClient(userId).doc(RIDER_PATH).get()),
  );

  it('allows the organizer to list the riders', () =>
    assertSucceeds(
      rules
        .connectClient('organizer')
        .collection(`${BOOKING_PATH}/riders`)
        .get(),
    ));

  it('denies a rider the list of riders', () =>
    assertFails(
      rules.connectClient('first').collection(`${BOOKING_PATH}/riders`).get(),
    ));

  it.each(['organizer', 'first', 'other', null])(
    'denies every write by %s',
    userId =>
      rules.assertWritesDenied(userId, RIDER_PATH, {
        userId,
        inviteState: 'accepted',
      }),
  );
});
