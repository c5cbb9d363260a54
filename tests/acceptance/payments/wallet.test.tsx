import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../support/app/app';
import {
  enterCard,
  expectText,
  launchAppAtTabs,
} from '../../support/app/walletScreens';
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

it('saves " spring10 " and then refuses "SPRING10" as a duplicate', async () => {
  await publishCoupon(backend, {code: 'SPRING10', percentOff: 10});
  await launchAppAtTabs(backend, 'Wallet', 'Promotions');

  await saveCode(' spring10 ');
  await expectText('SPRING10 is saved.');
  await saveCode('SPRING10');

  await expectText('You’ve already saved this code.');
  await expectText('10% off');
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

it('shows the decline reason of an unpaid balance and pays it with another card', async () => {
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
