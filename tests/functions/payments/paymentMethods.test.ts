import {PLATFORM_PAY_TEST_TOKEN} from '../../../dev/fakes/fakePlatformPay';
import {enterTestCard} from '../../../dev/seed/addTestCard';
import {MINUTE_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getBookingRef} from '../../../functions/src/data/bookings';
import {
  getPaymentMethodsRef,
  getPaymentsRef,
} from '../../../functions/src/data/payments';
import {getOpenRideRef} from '../../../functions/src/data/rides';
import {loadUser} from '../../../functions/src/data/users';
import {createCardSession} from '../../../functions/src/payments/cardEntry';
import {erasePayments} from '../../../functions/src/payments/erasePayments';
import {verifyDefaultPaymentMethod} from '../../../functions/src/payments/paymentMethods';
import {removePaymentMethod} from '../../../functions/src/payments/removePaymentMethod';
import {savePaymentMethod} from '../../../functions/src/payments/savePaymentMethod';
import {buildBooking} from '../../support/builders/booking';
import {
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

async function readMethods() {
  const {docs} = await getPaymentMethodsRef(server.firestore, 'rider').get();
  return docs.map(method => method.data());
}

async function readDefaultMethodId() {
  return (await loadUser(server.firestore, 'rider')).defaultPaymentMethodId;
}

function getProcessorCards() {
  return server.cardProcessor.getReport().savedCards.map(card => card.last4);
}

function removeMethod(paymentMethodId: string) {
  return removePaymentMethod(server.dependencies, 'rider', {paymentMethodId});
}

async function verifyMethod() {
  await verifyDefaultPaymentMethod(
    server.dependencies,
    await loadUser(server.firestore, 'rider'),
  );
}

it('refuses a 21st card session within an hour', async () => {
  const createSession = (index: number) =>
    createCardSession(server.dependencies, 'rider', {
      requestId: `request-${index}`,
    });
  for (let index = 0; index < 20; index += 1) {
    await createSession(index);
  }

  await expectRefusal(createSession(20), 'rate_limited');
});

describe('savePaymentMethod', () => {
  it('refuses a 21st token within an hour, refused ones included', async () => {
    const saveToken = (index: number) =>
      savePaymentMethod(server.dependencies, 'rider', {
        requestId: `request-${index}`,
        kind: 'card',
        token: 'unknown',
      });
    for (let index = 0; index < 20; index += 1) {
      await expectRefusal(saveToken(index), 'card_token_invalid');
    }

    await expectRefusal(saveToken(20), 'rate_limited');
  });

  it('succeeds when it is repeated after a stored server error', async () => {
    server.cardProcessor.setFault({
      operation: 'save',
      kind: 'server_error',
      count: 1,
    });
    const saveToken = () =>
      savePaymentMethod(server.dependencies, 'rider', {
        requestId: 'request-1',
        kind: 'google_pay',
        token: PLATFORM_PAY_TEST_TOKEN,
      });
    await expectRefusal(saveToken(), 'processor_timeout');

    await saveToken();

    expect(await readMethods()).toHaveLength(1);
  });

  it('deletes the earlier token of a card that is added twice', async () => {
    await seedCard(server, 'rider');
    await seedCard(server, 'rider');

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards()).toEqual(['4242']);
    expect(await settleAndChargeOrder(server)).toEqual({state: 'paid'});
  });

  it('stores the brand and last four digits, and no card number', async () => {
    const id = await seedCard(server, 'rider', TEST_CARDS.mastercard);

    const document = (
      await server.firestore.doc(`users/rider/paymentMethods/${id}`).get()
    ).data();
    expect(document).toMatchObject({brand: 'Mastercard', last4: '4444'});
    expect(JSON.stringify(document)).not.toMatch(/5555\W?5555\W?5555/);
  });

  it('makes the new method the default', async () => {
    await seedCard(server, 'rider');
    const secondId = await seedCard(server, 'rider', TEST_CARDS.mastercard);

    expect(await readDefaultMethodId()).toBe(secondId);
  });

  it('keeps one entry for a card that is added twice', async () => {
    await seedCard(server, 'rider', '4242424242424242');
    await seedCard(server, 'rider', '4242-4242-4242-4242');

    expect(await readMethods()).toHaveLength(1);
  });

  it('saves a Google Pay token as a method that can be charged later', async () => {
    await savePaymentMethod(server.dependencies, 'rider', {
      requestId: 'request-1',
      kind: 'google_pay',
      token: PLATFORM_PAY_TEST_TOKEN,
    });

    expect(await settleAndChargeOrder(server)).toEqual({state: 'paid'});
  });

  it('refuses a declined card with its reason', () =>
    expectRefusal(
      seedCard(server, 'rider', TEST_CARDS.reportedLost),
      'card_declined',
      {declineReason: 'It was reported lost.'},
    ));

  it("refuses another user's token", async () => {
    const token = await enterTestCard(
      server.dependencies,
      'other',
      TEST_CARDS.visa,
    );

    await expectRefusal(
      savePaymentMethod(server.dependencies, 'rider', {
        requestId: 'request-1',
        kind: 'card',
        token,
      }),
      'card_token_invalid',
    );
  });

  it('refuses an eleventh method', async () => {
    const methodsRef = getPaymentMethodsRef(server.firestore, 'rider');
    const method = await loadRequiredDocument(
      methodsRef.doc(await seedCard(server, 'rider')),
    );
    await Promise.all(Array.from({length: 9}, () => methodsRef.add(method)));

    await expectRefusal(
      seedCard(server, 'rider', TEST_CARDS.mastercard),
      'payment_method_limit_reached',
    );
  });
});

describe('removePaymentMethod', () => {
  it('clears the default with the last method', async () => {
    const paymentMethodId = await seedCard(server, 'rider');

    await removeMethod(paymentMethodId);

    expect(await readDefaultMethodId()).toBeNull();
    expect(await readMethods()).toEqual([]);
  });

  it('deletes the method at the processor, and retries after a failure', async () => {
    server.cardProcessor.setFault({
      operation: 'delete',
      kind: 'server_error',
      count: 1,
    });
    await removeMethod(await seedCard(server, 'rider'));
    await reconcilePaymentsAfter(server, MINUTE_MS);
    expect(getProcessorCards()).toEqual(['4242']);

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards()).toEqual([]);
  });

  it('keeps the token at the processor while a payment on it is pending', async () => {
    const paymentMethodId = await seedCard(server, 'rider');
    server.cardProcessor.setFault({operation: 'charge', kind: 'unavailable'});
    await settleOrder(server);
    await removeMethod(paymentMethodId);

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards()).toEqual(['4242']);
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

      expect(await readDefaultMethodId()).toBe(firstId);
    });
  });
});

describe('verifyDefaultPaymentMethod', () => {
  it('requires a method', () =>
    expectRefusal(verifyMethod(), 'payment_method_required'));

  it('reports a decline with its reason', async () => {
    await seedCard(server, 'rider', TEST_CARDS.frozen);

    await expectRefusal(verifyMethod(), 'card_declined', {
      declineReason: 'The bank has frozen it.',
    });
  });

  it('reports a processor that gives no valid answer', async () => {
    await seedCard(server, 'rider');
    server.cardProcessor.setFault({operation: 'verify', kind: 'server_error'});

    await expectRefusal(verifyMethod(), 'processor_timeout');
  });
});

describe('erasePayments', () => {
  beforeEach(() => seedCard(server, 'rider'));

  it('erases every card token and keeps the payments', async () => {
    await settleAndChargeOrder(server);

    await erasePayments(server.dependencies, 'rider');

    expect(await readMethods()).toEqual([]);
    expect(
      await loadRequiredDocument(
        getPaymentsRef(server.firestore).doc('ride-1'),
      ),
    ).toMatchObject({amountCents: 400, method: null});
  });

  it('deletes the methods at the processor', async () => {
    await erasePayments(server.dependencies, 'rider');

    expect(getProcessorCards()).toEqual([]);
  });

  it('leaves a failed deletion at the processor to the job', async () => {
    server.cardProcessor.setFault({
      operation: 'delete',
      kind: 'server_error',
      count: 1,
    });
    await erasePayments(server.dependencies, 'rider');
    expect(getProcessorCards()).toEqual(['4242']);

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards()).toEqual([]);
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
