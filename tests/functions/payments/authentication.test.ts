import {submitAuthenticationForm} from '../../../dev/cardProcessor/submitCardForm';
import {MINUTE_MS} from '../../../domain/time';
import {finishPaymentAuthentication} from '../../../functions/src/bookings/finishPaymentAuthentication';
import {retryDeclinedPayment} from '../../../functions/src/payments/chargePayment';
import {payOutstandingBalance} from '../../../functions/src/payments/payOutstandingBalance';
import {
  expectMoneyInvariants,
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
} from '../../support/server/settlement';

const server = setUpServer();

function payBalance() {
  return payOutstandingBalance(server.dependencies, 'rider');
}

async function expectRidePaid() {
  expect((await readReceipt(server)).paymentState).toBe('paid');
  await expectMoneyInvariants(server);
}

describe('a card that needs 3-D Secure', () => {
  beforeEach(async () => {
    await seedUser(server);
    await seedCard(server, 'rider', TEST_CARDS.threeDSecure);
    await settleAndChargeOrder(server);
  });

  /** Presses Pay, and returns the URL of the page that its refusal names. */
  function requestPageUrl(): Promise<string> {
    return payBalance().catch(error => error.details.authentication.url);
  }

  function finishAuthentication() {
    return finishPaymentAuthentication(server.dependencies, 'rider', {
      receiptId: 'ride-1',
    });
  }

  it('leaves a ride unpaid, because the rider is not present', async () => {
    expect(await readReceipt(server)).toMatchObject({
      isOutstanding: true,
      declineReason: 'Your bank needs you to confirm this payment.',
    });
  });

  it('is charged once the rider has confirmed on the page', async () => {
    await submitAuthenticationForm(await requestPageUrl(), 'confirm');

    await finishAuthentication();

    expect(server.cardProcessor.getReport().charges).toMatchObject([
      {amountCents: 400},
    ]);
    await expectRidePaid();
  });

  it('is recorded by the job when the app closes after the confirmation', async () => {
    await submitAuthenticationForm(await requestPageUrl(), 'confirm');

    await reconcilePaymentsAfter(server, MINUTE_MS);

    await expectRidePaid();
  });

  it('is declined when the rider fails the challenge', async () => {
    await submitAuthenticationForm(await requestPageUrl(), 'reject');

    await expectRefusal(finishAuthentication(), 'card_declined', {
      declineReason: 'Your bank couldn’t confirm that it was you.',
    });
  });

  it('cannot be charged from a page that the rider has left', async () => {
    const pageUrl = await requestPageUrl();
    await expectRefusal(finishAuthentication(), 'card_declined');
    await seedCard(server, 'rider', TEST_CARDS.mastercard);
    await payBalance();

    await submitAuthenticationForm(pageUrl, 'confirm');

    expect(server.cardProcessor.getReport().charges).toMatchObject([
      {last4: '4444'},
    ]);
  });

  it('gets the same page when Pay is repeated', async () => {
    expect(await requestPageUrl()).toBe(await requestPageUrl());
  });

  it.each([
    [14, 'pending'],
    [15, 'declined'],
  ])(
    'has, %i minutes into an abandoned challenge, a payment that is %s',
    async (minuteCount, expectedState) => {
      await requestPageUrl();

      await reconcilePaymentsAfter(server, minuteCount * MINUTE_MS);

      expect((await readReceipt(server)).paymentState).toBe(expectedState);
    },
  );

  it('does not reveal its page to a caller who is not the payer', async () => {
    await requestPageUrl();

    expect(await retryDeclinedPayment(server.dependencies, 'ride-1')).toEqual({
      state: 'pending',
    });
  });
});
