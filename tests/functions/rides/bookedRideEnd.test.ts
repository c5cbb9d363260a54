import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {
  getNotificationsRef,
  getUserRef,
} from '../../../functions/src/data/users';
import {
  bookHalfDayForGroup,
  buildStart,
} from '../../support/server/bookedRides';
import {seedBookingFixture} from '../../support/server/bookings';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  loadRide,
  requestRide,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  operateOverBluetooth,
  reconcileAtMinute,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';
import {readReceipt} from '../../support/server/settlement';

const server = setUpServer();
let bookingId: string;

beforeEach(async () => {
  await seedBookingFixture(server);
  bookingId = await bookHalfDayForGroup(server);
  setMinute(server, 120);
});

it.each([
  [
    'organizer',
    '-organizer',
    'invited_rider',
    'Test Invitee',
    /^Test Invitee’s ride .* \$3\.00 extra\.$/,
  ],
  [
    'invitee',
    '',
    'paid_by_organizer',
    'Test Organizer',
    /^Test Organizer paid the extra charges/,
  ],
])(
  "names the other person to the %s after an invitee's late time",
  async (userId, suffix, kind, name, body) => {
    await getUserRef(server.firestore, 'invitee').update({
      name: 'Test Invitee',
    });
    await getUserRef(server.firestore, 'organizer').update({
      name: 'Test Organizer',
    });
    const ride = await startActiveRide(
      server,
      'invitee',
      buildStart(1, bookingId),
    );
    setMinute(server, 370);

    await endRide(server, ride);

    const {lines} = await readReceipt(server, ride.id + suffix);
    const {docs} = await getNotificationsRef(server.firestore, userId)
      .where('category', '==', 'ride')
      .get();
    expect(lines.at(-1)).toMatchObject({kind, person: {name}});
    expect(docs[0]?.data().body).toMatch(body);
  },
);

describe('a booked ride that is cancelled while its open lock is unreachable', () => {
  async function cancelOpenedRide() {
    const session = await requestRide(
      server,
      'organizer',
      buildStart(1, bookingId),
    );
    const lock = server.lockGateway.getLock(session.ride.bleId);
    operateOverBluetooth(server, session, 'unlock');
    lock.configure({fault: 'unreachable'});
    await submitEvent(server, session.ride, {
      kind: 'cancellation',
      reportedAt: null,
    });
    lock.configure({fault: null});
    return session;
  }

  it('counts as a use of the booking once the log is read', async () => {
    await cancelOpenedRide();

    await reconcileAtMinute(server, 130);

    await expectRefusal(
      cancelBooking(server.dependencies, 'organizer', {bookingId}),
      'booking_not_cancellable',
    );
  });

  it('is billed on demand when the booking was refunded before that', async () => {
    const session = await cancelOpenedRide();
    await cancelBooking(server.dependencies, 'organizer', {bookingId});
    setMinute(server, 130);
    operateOverBluetooth(server, session, 'end');

    await reconcileAtMinute(server, 130);

    expect((await loadRide(server, session.ride.id)).totalCents).toBe(400);
  });
});
