import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {processEachDocument} from '../../../functions/src/core/jobs';
import {runTransaction} from '../../../functions/src/core/transaction';
import {
  getCardRefundsRef,
  getLedgerRef,
  getReceiptRef,
} from '../../../functions/src/data/payments';
import {getNotificationsRef} from '../../../functions/src/data/users';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {chargePayment} from '../../../functions/src/payments/chargePayment';
import {sendCardRefund} from '../../../functions/src/payments/sendCardRefund';
import {
  type SettlementRequest,
  writeSettlement,
} from '../../../functions/src/payments/settlement';
import {buildOperator} from '../builders/fleet';
import {buildReceipt, buildRideTimeLine} from '../builders/payment';
import type {TestBackend} from './backend';

interface Order extends Partial<SettlementRequest> {
  subtotalCents?: number;
}

/** Settles `ride-1` of `rider` for 400, without a ride document. */
export function settleOrder(
  {dependencies, firestore}: TestBackend,
  {receiptId = 'ride-1', subtotalCents = 400, ...overrides}: Order = {},
) {
  return runTransaction(firestore, transaction =>
    writeSettlement(transaction, dependencies, {
      receiptId,
      userId: 'rider',
      rideId: receiptId,
      bookingId: null,
      operator: buildOperator(),
      trip: buildReceipt().trip,
      lines: [buildRideTimeLine(subtotalCents)],
      couponTimeMs: dependencies.getCurrentTimeMs(),
      ...overrides,
    }),
  );
}

export async function settleAndChargeOrder(
  backend: TestBackend,
  order: Order = {},
) {
  await settleOrder(backend, order);
  return chargePayment(backend.dependencies, order.receiptId ?? 'ride-1');
}

/** Sends the receipt's card refunds without waiting for their trigger. */
export function sendPendingRefunds(
  dependencies: Dependencies,
  receiptId: string,
): Promise<void> {
  return processEachDocument(
    dependencies,
    getCardRefundsRef(dependencies.firestore).where(
      'receiptId',
      '==',
      receiptId,
    ),
    sendCardRefund,
  );
}

export function readReceipt(
  {firestore}: TestBackend,
  receiptId = 'ride-1',
): Promise<Receipt> {
  return loadRequiredDocument(getReceiptRef(firestore, receiptId));
}

/** Each entry as "type source amountCents", sorted. */
export async function readLedgerSummary(
  {firestore}: TestBackend,
  userId = 'rider',
): Promise<string[]> {
  const {docs} = await getLedgerRef(firestore, userId).get();
  return docs
    .map(entry => entry.data())
    .map(({type, source, amountCents}) => `${type} ${source} ${amountCents}`)
    .sort();
}

/** Asserts that the rider has exactly one notification and one mail with `title`, both with `body`. */
export async function expectNotificationAndMail(
  {dependencies, firestore, readMail}: TestBackend,
  title: string,
  body: string,
): Promise<void> {
  await retryPendingMail(dependencies);
  const {docs} = await getNotificationsRef(firestore, 'rider')
    .where('title', '==', title)
    .get();
  const messages = (await readMail()).filter(({subject}) => subject === title);

  expect(docs.map(notification => notification.data().body)).toEqual([body]);
  expect(messages).toMatchObject([{text: expect.stringContaining(body)}]);
}
