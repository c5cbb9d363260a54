import {DAY_MS} from '../../../domain/time';
import {loadUser} from '../../../functions/src/data/users';
import {refundReceiptInFull} from '../../../functions/src/payments/refundReceipt';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  getRefundedAmounts,
  reconcilePaymentsAfter,
  seedCard,
  seedCoupon,
  seedWalletCredit,
} from '../../support/server/payments';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  expectNotificationAndMail,
  readLedgerSummary,
  readReceipt,
  sendPendingRefunds,
  settleAndChargeOrder,
  settleOrder,
} from '../../support/server/settlement';

const server = setUpServer();

// The order of 400 is paid by a coupon of 50, a wallet of 100 and a card amount of 250.
beforeEach(async () => {
  await seedUser(server);
  await seedCard(server, 'rider');
  await seedCoupon(server, 'rider', {amountOffCents: 50});
  await seedWalletCredit(server, 'rider', 100);
});

function reverseOrder() {
  return refundReceiptInFull(server.dependencies, 'ride-1');
}

it('returns card, wallet and coupon once, however often it is sent', async () => {
  await settleAndChargeOrder(server);

  await Promise.all([reverseOrder(), reverseOrder()]);
  await finishPendingPayments(server);
  await reverseOrder();

  expect(await readLedgerSummary(server)).toEqual([
    'charge card -250',
    'charge wallet -100',
    'coupon coupon -50',
    'coupon coupon 50',
    'promo_credit wallet 100',
    'refund card 250',
    'refund wallet 100',
  ]);
  await expectMoneyInvariants(server);
});

it('sends a notification and a mail', async () => {
  await settleAndChargeOrder(server);

  await reverseOrder();

  await expectNotificationAndMail(
    server,
    'Refund from Test Fleet',
    '$2.50 is on its way to Visa •••• 4242. Your bank can take a few days to show it. $1.00 is back in your wallet.',
  );
});

it('makes no new attempt for a charge that was never applied', async () => {
  await settleOrder(server);
  await reverseOrder();

  await reconcilePaymentsAfter(server, DAY_MS);

  expect(server.cardProcessor.getReport().charges).toEqual([]);
  await expectMoneyInvariants(server);
});

it('lets the next checkout use the coupon', async () => {
  await settleAndChargeOrder(server);
  await reverseOrder();

  expect((await settleOrder(server, {receiptId: 'ride-2'})).discountCents).toBe(
    50,
  );
});

it('refunds a charge that is confirmed afterwards', async () => {
  server.cardProcessor.setFault({
    operation: 'charge',
    kind: 'lost_reply',
    count: 1,
  });
  await settleAndChargeOrder(server);

  await reverseOrder();
  await finishPendingPayments(server);

  expect(getRefundedAmounts(server)).toEqual([250]);
  await expectMoneyInvariants(server);
});

it('leaves no debt when the charge is declined afterwards', async () => {
  server.cardProcessor.setFault({operation: 'charge', kind: 'decline'});
  await settleOrder(server);

  await reverseOrder();
  await finishPendingPayments(server);

  expect(await readReceipt(server)).toMatchObject({
    paymentState: 'cancelled',
    isOutstanding: false,
  });
});

it('cancels an unpaid balance', async () => {
  server.cardProcessor.setFault({operation: 'charge', kind: 'decline'});
  await settleAndChargeOrder(server);

  await reverseOrder();

  expect(await loadUser(server.firestore, 'rider')).toMatchObject({
    outstandingBalanceCents: 0,
    walletBalanceCents: 100,
  });
});

it('refunds the card once when the reply to the refund is lost', async () => {
  await settleAndChargeOrder(server);
  server.cardProcessor.setFault({
    operation: 'refund',
    kind: 'lost_reply',
    count: 1,
  });
  await reverseOrder();
  await sendPendingRefunds(server.dependencies, 'ride-1');

  await finishPendingPayments(server);

  expect(getRefundedAmounts(server)).toEqual([250]);
  await expectMoneyInvariants(server);
});

it('makes a new attempt after the processor declines the refund', async () => {
  await settleAndChargeOrder(server);
  server.cardProcessor.setFault({
    operation: 'refund',
    kind: 'decline',
    count: 1,
  });
  await reverseOrder();
  await sendPendingRefunds(server.dependencies, 'ride-1');

  await finishPendingPayments(server);

  expect(getRefundedAmounts(server)).toEqual([250]);
});
