import {MINUTE_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getBookingRef} from '../../../functions/src/data/bookings';
import {getPaymentsRef} from '../../../functions/src/data/payments';
import {getOpenRideRef} from '../../../functions/src/data/rides';
import {erasePayments} from '../../../functions/src/payments/erasePayments';
import {removePaymentMethod} from '../../../functions/src/payments/removePaymentMethod';
import {buildBooking} from '../../support/builders/booking';
import {
  getProcessorCards,
  readDefaultMethodId,
  readPaymentMethods,
  reconcilePaymentsAfter,
  seedCard,
  TEST_CARDS,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  readReceipt,
  settleAndChargeOrder,
  settleOrder,
} from '../../support/server/settlement';

const server = setUpServer();

beforeEach(() => seedUser(server));

function removeMethod(paymentMethodId: string) {
  return removePaymentMethod(server.dependencies, 'rider', {paymentMethodId});
}

describe('removePaymentMethod', () => {
  it('clears the default with the last method', async () => {
    const paymentMethodId = await seedCard(server, 'rider');

    await removeMethod(paymentMethodId);

    expect(await readDefaultMethodId(server)).toBeNull();
    expect(await readPaymentMethods(server)).toEqual([]);
  });

  it('deletes the method at the processor, and retries after a failure', async () => {
    server.cardProcessor.setFault({
      operation: 'delete',
      kind: 'server_error',
      count: 1,
    });
    await removeMethod(await seedCard(server, 'rider'));
    await reconcilePaymentsAfter(server, MINUTE_MS);
    expect(getProcessorCards(server)).toEqual(['4242']);

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards(server)).toEqual([]);
  });

  it('keeps the token at the processor while a payment on it is pending', async () => {
    const paymentMethodId = await seedCard(server, 'rider');
    server.cardProcessor.setFault({operation: 'charge', kind: 'unavailable'});
    await settleOrder(server);
    await removeMethod(paymentMethodId);

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards(server)).toEqual(['4242']);
  });

  it('refuses the last method while a booking is open', async () => {
    const booking = buildBooking({organizerId: 'rider', state: 'confirmed'});
    await getBookingRef(server.firestore, booking.id).set(booking);

    await expectRefusal(
      removeMethod(await seedCard(server, 'rider')),
      'payment_method_needed_by_booking',
    );
  });

  describe('during a ride', () => {
    beforeEach(() =>
      getOpenRideRef(server.firestore, 'rider').set({rideId: 'ride-1'}),
    );

    it('refuses the last method', async () => {
      await expectRefusal(
        removeMethod(await seedCard(server, 'rider')),
        'ride_in_progress',
      );
    });

    it('passes the default to a remaining method', async () => {
      const firstId = await seedCard(server, 'rider');

      await removeMethod(
        await seedCard(server, 'rider', TEST_CARDS.mastercard),
      );

      expect(await readDefaultMethodId(server)).toBe(firstId);
    });
  });
});

describe('erasePayments', () => {
  beforeEach(() => seedCard(server, 'rider'));

  it('erases every card token and keeps the payments', async () => {
    await settleAndChargeOrder(server);

    await erasePayments(server.dependencies, 'rider');

    expect(await readPaymentMethods(server)).toEqual([]);
    expect(
      await loadRequiredDocument(
        getPaymentsRef(server.firestore).doc('ride-1'),
      ),
    ).toMatchObject({amountCents: 400, method: null});
  });

  it('deletes the methods at the processor', async () => {
    await erasePayments(server.dependencies, 'rider');

    expect(getProcessorCards(server)).toEqual([]);
  });

  it('leaves a failed token deletion to reconcilePayments', async () => {
    server.cardProcessor.setFault({
      operation: 'delete',
      kind: 'server_error',
      count: 1,
    });
    await erasePayments(server.dependencies, 'rider');
    expect(getProcessorCards(server)).toEqual(['4242']);

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards(server)).toEqual([]);
  });

  it("removes the user's name from another user's receipt", async () => {
    const person = {userId: 'friend', name: 'Test Friend'};
    await settleOrder(server, {
      lines: [{kind: 'invited_rider', person, cents: 0}],
    });

    await erasePayments(server.dependencies, 'friend');

    expect((await readReceipt(server)).lines).toEqual([
      {kind: 'invited_rider', person: null, cents: 0},
    ]);
  });
});
