import {PLATFORM_PAY_TEST_TOKEN} from '../../../dev/fakes/fakePlatformPay';
import {enterTestCard} from '../../../dev/seed/addTestCard';
import {MINUTE_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getPaymentMethodsRef} from '../../../functions/src/data/payments';
import {loadUser} from '../../../functions/src/data/users';
import {createCardSession} from '../../../functions/src/payments/cardEntry';
import {verifyDefaultPaymentMethod} from '../../../functions/src/payments/paymentMethods';
import {savePaymentMethod} from '../../../functions/src/payments/savePaymentMethod';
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
import {settleAndChargeOrder} from '../../support/server/settlement';

const server = setUpServer();

beforeEach(() => seedUser(server));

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

    expect(await readPaymentMethods(server)).toHaveLength(1);
  });

  it('deletes the earlier token of a card that is added twice', async () => {
    await seedCard(server, 'rider');
    await seedCard(server, 'rider');

    await reconcilePaymentsAfter(server, MINUTE_MS);

    expect(getProcessorCards(server)).toEqual(['4242']);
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

    expect(await readDefaultMethodId(server)).toBe(secondId);
  });

  it('keeps one entry for a card that is added twice', async () => {
    await seedCard(server, 'rider', '4242424242424242');
    await seedCard(server, 'rider', '4242-4242-4242-4242');

    expect(await readPaymentMethods(server)).toHaveLength(1);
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

describe('verifyDefaultPaymentMethod', () => {
  it('requires a method', () =>
    expectRefusal(verifyMethod(), 'payment_method_required'));

  it('reports a decline with its reason', async () => {
    await seedCard(server, 'rider', TEST_CARDS.frozen);

    await expectRefusal(verifyMethod(), 'card_declined', {
      declineReason: 'The bank has frozen it.',
    });
  });

  it('refuses with processor_timeout after a server error', async () => {
    await seedCard(server, 'rider');
    server.cardProcessor.setFault({operation: 'verify', kind: 'server_error'});

    await expectRefusal(verifyMethod(), 'processor_timeout');
  });
});
