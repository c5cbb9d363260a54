import {DAY_MS, SECOND_MS} from '../../../domain/time';
import {runTransaction} from '../../../functions/src/core/transaction';
import {hasOpenPayment} from '../../../functions/src/data/payments';
import {loadUser} from '../../../functions/src/data/users';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {payOutstandingBalance} from '../../../functions/src/payments/payOutstandingBalance';
import {reconcilePayments} from '../../../functions/src/payments/reconcilePayments';
import {
  expectMoneyInvariants,
  seedCard,
  TEST_CARDS,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {settleAndChargeOrder} from '../../support/server/settlement';

const server = setUpServer();

beforeEach(async () => {
  await seedUser(server);
  await seedCard(server, 'rider', TEST_CARDS.insufficientFunds);
});

async function readOutstandingCents() {
  return (await loadUser(server.firestore, 'rider')).outstandingBalanceCents;
}

function payBalance() {
  return payOutstandingBalance(server.dependencies, 'rider');
}

it('neither counts nor emails a declined booking payment', async () => {
  await settleAndChargeOrder(server, {
    receiptId: 'booking-1',
    rideId: null,
    bookingId: 'booking-1',
  });
  await retryPendingMail(server.dependencies);

  expect(await readOutstandingCents()).toBe(0);
  expect(server.smtp.messages).toEqual([]);
});

describe('a declined ride', () => {
  beforeEach(() => settleAndChargeOrder(server));

  it('becomes the unpaid balance', async () => {
    expect(await readOutstandingCents()).toBe(400);
  });

  it('counts as an open payment', async () => {
    const {firestore} = server;

    expect(
      await runTransaction(firestore, transaction =>
        hasOpenPayment(transaction, firestore, 'rider'),
      ),
    ).toBe(true);
  });

  it('is emailed and alerted with its reason', async () => {
    const expectedText =
      'We couldn’t charge $4.00 for a ride with Test Fleet. Insufficient funds.';

    await retryPendingMail(server.dependencies);
    const notifications = await server.firestore
      .collection('users/rider/notifications')
      .get();

    expect(server.smtp.messages).toMatchObject([
      {text: expect.stringContaining(expectedText)},
    ]);
    expect(
      notifications.docs.map(notification => notification.get('body')),
    ).toEqual([expectedText]);
  });

  it('is counted once when it is declined again', async () => {
    await expectRefusal(payBalance(), 'card_declined', {
      declineReason: 'Insufficient funds.',
    });

    expect(await readOutstandingCents()).toBe(400);
  });

  it('is paid with the new default card, together with other declined rides', async () => {
    await settleAndChargeOrder(server, {
      receiptId: 'ride-2',
      subtotalCents: 700,
    });
    await seedCard(server, 'rider', TEST_CARDS.mastercard);

    await payBalance();

    expect(await readOutstandingCents()).toBe(0);
    expect(server.cardProcessor.getReport().charges).toMatchObject([
      {amountCents: 400, last4: '4444'},
      {amountCents: 700, last4: '4444'},
    ]);
  });

  it('is cleared 30 seconds after a lost reply to Pay, however old the ride is', async () => {
    server.clock.advanceTime(DAY_MS);
    await seedCard(server, 'rider');
    server.cardProcessor.setFault({
      operation: 'charge',
      kind: 'lost_reply',
      count: 1,
    });
    await expectRefusal(payBalance(), 'processor_timeout');

    server.clock.advanceTime(30 * SECOND_MS);
    await reconcilePayments(server.dependencies);

    expect(await readOutstandingCents()).toBe(0);
    await expectMoneyInvariants(server);
  });
});
