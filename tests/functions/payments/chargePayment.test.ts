import {MINUTE_MS} from '../../../domain/time';
import {createCardProcessor} from '../../../functions/src/clients/cardProcessor';
import {
  chargePayment,
  retryDeclinedPayment,
} from '../../../functions/src/payments/chargePayment';
import {reconcilePayments} from '../../../functions/src/payments/reconcilePayments';
import {removePaymentMethod} from '../../../functions/src/payments/removePaymentMethod';
import {
  expectMoneyInvariants,
  seedCard,
  TEST_CARDS,
} from '../../support/server/payments';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  readLedgerSummary,
  settleAndChargeOrder,
  settleOrder,
} from '../../support/server/settlement';

const SHORT_TIMEOUT_MS = 50;

const server = setUpServer();
let paymentMethodId: string;

beforeEach(async () => {
  await seedUser(server);
  paymentMethodId = await seedCard(server, 'rider');
});

function getCharges() {
  return server.cardProcessor.getReport().charges;
}

it('charges once when the trigger is delivered three times at once', async () => {
  await settleOrder(server);

  await Promise.all(
    [1, 2, 3].map(() => chargePayment(server.dependencies, 'ride-1')),
  );

  expect(getCharges()).toMatchObject([
    {idempotencyKey: 'ride-1:1', amountCents: 400},
  ]);
  expect(await readLedgerSummary(server)).toEqual(['charge card -400']);
});

it('leaves the payment pending when the processor times out', async () => {
  await settleOrder(server);
  server.cardProcessor.setFault({operation: 'charge', kind: 'timeout'});
  const cardProcessor = createCardProcessor(
    server.dependencies.configuration,
    SHORT_TIMEOUT_MS,
  );

  const outcome = await chargePayment(
    {...server.dependencies, cardProcessor},
    'ride-1',
  );

  expect(outcome).toEqual({state: 'pending'});
});

it.each(['server_error', 'lost_reply'] as const)(
  'reconciles to one charge after a %s',
  async kind => {
    server.cardProcessor.setFault({operation: 'charge', kind, count: 1});
    expect(await settleAndChargeOrder(server)).toEqual({state: 'pending'});

    server.clock.advanceTime(MINUTE_MS);
    await reconcilePayments(server.dependencies);

    expect(getCharges()).toMatchObject([{idempotencyKey: 'ride-1:1'}]);
    await expectMoneyInvariants(server);
  },
);

it('does not charge a second card while the first outcome is unknown', async () => {
  server.cardProcessor.setFault({
    operation: 'charge',
    kind: 'lost_reply',
    count: 1,
  });
  await settleAndChargeOrder(server);
  await seedCard(server, 'rider', TEST_CARDS.mastercard);

  await retryDeclinedPayment(server.dependencies, 'ride-1');

  expect(getCharges()).toMatchObject([{last4: '4242'}]);
});

it('charges a pending payment after its card was removed', async () => {
  await settleOrder(server);
  await removePaymentMethod(server.dependencies, 'rider', {paymentMethodId});

  expect(await chargePayment(server.dependencies, 'ride-1')).toEqual({
    state: 'paid',
  });
});

it('declines a payment that has no payment method', async () => {
  await removePaymentMethod(server.dependencies, 'rider', {paymentMethodId});

  expect(await settleAndChargeOrder(server)).toEqual({
    state: 'declined',
    declineReason: 'No payment method is saved.',
  });
});

describe('after a decline', () => {
  beforeEach(async () => {
    server.cardProcessor.setFault({
      operation: 'charge',
      kind: 'decline',
      declineReason: 'Over the limit.',
      count: 1,
    });
    await settleAndChargeOrder(server);
  });

  it('reports the decline again without a new attempt', async () => {
    expect(await chargePayment(server.dependencies, 'ride-1')).toEqual({
      state: 'declined',
      declineReason: 'Over the limit.',
    });
  });

  it('charges once, as attempt 2, when two retries run at once', async () => {
    await Promise.all(
      [1, 2].map(() => retryDeclinedPayment(server.dependencies, 'ride-1')),
    );

    expect(getCharges()).toMatchObject([{idempotencyKey: 'ride-1:2'}]);
    await expectMoneyInvariants(server);
  });
});
