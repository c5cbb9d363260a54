import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../../domain/time';
import {refundReceiptInFull} from '../../../functions/src/payments/refundReceipt';
import {fillField, pressButton, pressTab} from '../../support/app/app';
import {
  enterCard,
  expectText,
  launchAppAtTabs,
} from '../../support/app/walletScreens';
import {buildReceipt} from '../../support/builders/payment';
import {setUpBackend} from '../../support/server/backend';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {
  publishCoupon,
  readProcessorState,
  seedCard,
  seedCoupon,
  TEST_CARDS,
} from '../../support/server/payments';
import {seedUser} from '../../support/server/seed';
import {
  settleAndChargeOrder,
  settleOrder,
} from '../../support/server/settlement';

const backend = setUpBackend();

beforeEach(() => seedUser(backend));

async function saveCode(code: string) {
  await fillField('Promo code', code);
  await pressButton('Save code');
}

it('applies only the 500 coupon to a subtotal of 2,000 when the operator disallows stacking', async () => {
  await seedCard(backend, 'rider');
  await seedCoupon(backend, 'rider', {code: 'TEN', percentOff: 10});
  await seedCoupon(backend, 'rider', {code: 'FIVE', amountOffCents: 500});
  await settleOrder(backend, {subtotalCents: 2000});
  await launchAppAtTabs(backend, 'Wallet', 'Promotions');
  await expectText(/Valid until/);

  await pressButton(/FIVE/);

  await expectText('Paid');
  expect(screen.getByRole('listitem', {name: /Coupon/})).toHaveTextContent(
    'Coupon FIVE−$5.00',
  );
  expect((await readProcessorState(backend)).charges).toMatchObject([
    {amountCents: 1500},
  ]);
});

it('saves "#spring10" as SPRING10', async () => {
  await publishCoupon(backend, {code: 'SPRING10', percentOff: 10});
  await launchAppAtTabs(backend, 'Wallet', 'Promotions');

  await saveCode('#spring10');

  await expectText('SPRING10 is saved.');
  await expectText('10% off');
});

it('refuses a code that is already saved', async () => {
  await seedCoupon(backend, 'rider', {code: 'SPRING10', percentOff: 10});
  await launchAppAtTabs(backend, 'Wallet', 'Promotions');

  await saveCode('SPRING10');

  await expectText('You’ve already saved this code.');
});

it('shows goodwill from the operator in the balance and the ledger', async () => {
  await launchAppAtTabs(backend, 'Wallet');
  await expectText('No activity yet');

  await submitOperatorAction(backend, 'credit/grantGoodwill', {
    requestId: 'request-1',
    userId: 'rider',
    operatorId: '',
    amount: '$2.30',
    description: 'Sorry about the flat tyre',
  });

  await expectText('$2.30');
  await expectText('+$2.30');
  await expectText(/Sorry about the flat tyre/);
});

it('pays a declined ride with another card', async () => {
  await seedCard(backend, 'rider', TEST_CARDS.insufficientFunds);
  await settleAndChargeOrder(backend);
  await launchAppAtTabs(backend, 'Wallet');
  await expectText(/Visa •••• 9995 was declined. Insufficient funds./);

  await pressButton('Use another card');
  await pressButton('Add payment method');
  await enterCard(TEST_CARDS.mastercard);
  await screen.findByRole('radio', {name: /Mastercard/, checked: true});
  await pressButton('Back');
  await pressButton('Pay $4.00');

  await expectText('Paid. You’re ready to ride.');
  expect((await readProcessorState(backend)).charges).toMatchObject([
    {amountCents: 400, last4: '4444'},
  ]);
});

describe('an unpaid balance', () => {
  async function launchWithDebt(defaultCardNumber: string) {
    await settleAndChargeOrder(backend);
    await seedCard(backend, 'rider', defaultCardNumber);
    await launchAppAtTabs(backend, 'Wallet');
  }

  it('names the attempt that is still open after another card is chosen', async () => {
    await launchWithDebt(TEST_CARDS.visa);
    backend.cardProcessor.setFault({
      operation: 'charge',
      kind: 'lost_reply',
      count: 1,
    });
    await pressButton('Pay $4.00');
    await expectText('The card processor didn’t answer. Try again.');

    await seedCard(backend, 'rider', TEST_CARDS.mastercard);

    await expectText('Mastercard •••• 4444');
    await expectText(/\$4.00 with Visa •••• 4242 is still open/);
    expect(screen.queryByText('Pay with')).not.toBeOnTheScreen();
    await pressButton('Finish this payment');
    await expectText('Paid. You’re ready to ride.');
  });

  it('is paid after 3-D Secure on the processor’s page', async () => {
    await launchWithDebt(TEST_CARDS.threeDSecure);

    await pressButton('Pay $4.00');
    await pressButton('Confirm payment');

    await expectText('Paid. You’re ready to ride.');
    expect((await readProcessorState(backend)).charges).toMatchObject([
      {amountCents: 400},
    ]);
  });

  it('can be paid again after 3-D Secure is abandoned', async () => {
    await launchWithDebt(TEST_CARDS.threeDSecure);
    await pressButton('Pay $4.00');

    await pressButton('Cancel payment');

    await expectText(/wasn’t confirmed with your bank. Pay to ride again./);
    expect(
      await screen.findByRole('button', {name: 'Pay $4.00', disabled: false}),
    ).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  async function expectRowOpensReceipt(rowName: RegExp) {
    await launchAppAtTabs(backend, 'Wallet');
    await pressButton(rowName);
    await expectText('Operated by Test Operator');
  }

  it('links a pending charge to its receipt', async () => {
    await seedCard(backend, 'rider');
    backend.cardProcessor.setFault({operation: 'charge', kind: 'unavailable'});
    await settleOrder(backend);

    await expectRowOpensReceipt(/Processing/);
  });

  it('links a debt to its receipt', async () => {
    await seedCard(backend, 'rider', TEST_CARDS.insufficientFunds);
    await settleOrder(backend);

    await expectRowOpensReceipt(/Unpaid ride/);
  });

  it('links a pending refund to its receipt', async () => {
    await seedCard(backend, 'rider', TEST_CARDS.pendingRefund);
    await settleAndChargeOrder(backend, {isPayerPresent: true});
    await refundReceiptInFull(backend.dependencies, 'ride-1');

    await expectRowOpensReceipt(/Refund on its way/);
  });

  it('shows a used and a returned coupon without a signed amount', async () => {
    await seedCoupon(backend, 'rider', {code: 'BIG20', amountOffCents: 2000});
    await settleOrder(backend, {subtotalCents: 2000});
    await refundReceiptInFull(backend.dependencies, 'ride-1');

    await launchAppAtTabs(backend, 'Wallet');

    await expectText(/BIG20 took \$20.00 off/);
    await expectText(/BIG20 is back in Promotions/);
    expect(screen.queryByText(/[+−]\$20.00/)).not.toBeOnTheScreen();
  });

  it('dates a ride as History does, by its start in fleet time', async () => {
    await seedCard(backend, 'rider');
    backend.clock.advanceTime(DAY_MS);
    await settleOrder(backend, {
      trip: {...buildReceipt().trip, timezone: 'Pacific/Honolulu'},
    });

    await launchAppAtTabs(backend, 'Wallet');

    expect(
      await screen.findByRole('button', {name: /−\$4.00/}),
    ).toHaveTextContent(/ 9 May 2027/);
    await pressTab('Trips');
    await pressTab('History');
    await expectText(/^9 May 2027, 21:00/);
  });
});
