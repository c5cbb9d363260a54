import type {LockFault} from '../../../dev/lockGateway/lockSettings';
import type {Ride} from '../../../domain/schemas/ride';
import {completeFinishedBookings} from '../../../functions/src/bookings/bookingJobs';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {
  bookHalfDayForGroup,
  buildStart,
} from '../../support/server/bookedRides';
import {
  readMoneyState,
  seedBookingFixture,
} from '../../support/server/bookings';
import {finishPendingPayments} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  requestRide,
  sendCommand,
  submitEvent,
} from '../../support/server/rides';
import {setMinute} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
let bookingId: string;
let ride: Ride;

beforeEach(async () => {
  await seedBookingFixture(server);
  bookingId = await bookHalfDayForGroup(server);
  setMinute(server, 120);
  ({ride} = await requestRide(server, 'invitee', buildStart(1, bookingId)));
});

function setLockFault(fault: LockFault | null) {
  server.lockGateway.getLock(ride.bleId).configure({fault});
}

function cancelRide() {
  return submitEvent(server, ride, {kind: 'cancellation', reportedAt: null});
}

/** Returns the amount of each refund at the processor. */
async function cancelAndCollectRefunds(): Promise<number[]> {
  await cancelBooking(server.dependencies, 'organizer', {bookingId});
  await finishPendingPayments(server);
  return (await readMoneyState(server)).refunds;
}

describe('a prepaid booking is refunded', () => {
  it('when the lock refused to open', async () => {
    setLockFault('will_not_open');
    await sendCommand(server, ride, 'unlock');

    expect(await cancelAndCollectRefunds()).toEqual([2400]);
  });

  it('when the lock was unreachable at the unlock only', async () => {
    setLockFault('unreachable');
    await expectRefusal(
      sendCommand(server, ride, 'unlock'),
      'lock_unreachable',
    );
    setLockFault(null);
    await cancelRide();

    expect(await cancelAndCollectRefunds()).toEqual([2400]);
  });

  it('when no unlock command arrived and the lock is unreachable', async () => {
    setLockFault('unreachable');
    await cancelRide();

    expect(await cancelAndCollectRefunds()).toEqual([2400]);
  });

  it('after its window, when the lock refused to open', async () => {
    setLockFault('will_not_open');
    await sendCommand(server, ride, 'unlock');
    setMinute(server, 360);
    await completeFinishedBookings(server.dependencies);

    expect(await cancelAndCollectRefunds()).toEqual([2400]);
  });
});

describe('a prepaid booking is not refunded', () => {
  it('when the rider cancels the unlock of a working lock', async () => {
    await cancelRide();

    await expectRefusal(cancelAndCollectRefunds(), 'booking_not_cancellable');
  });

  it('when the rider cancels after the lock opened', async () => {
    await sendCommand(server, ride, 'unlock');
    await cancelRide();

    await expectRefusal(cancelAndCollectRefunds(), 'booking_not_cancellable');
  });

  it('when the unlock token expires unused', async () => {
    setMinute(server, 126);
    await reconcileRides(server.dependencies);

    await expectRefusal(cancelAndCollectRefunds(), 'booking_not_cancellable');
  });
});
