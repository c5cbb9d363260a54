import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {
  loadRequiredDocument,
  processEachDocument,
} from '../../../functions/src/core/firestore';
import {
  getCardRefundsRef,
  getLedgerRef,
  getReceiptRef,
} from '../../../functions/src/data/payments';
import {chargePayment} from '../../../functions/src/payments/chargePayment';
import {sendCardRefund} from '../../../functions/src/payments/refunds';
import {
  prepareSettlement,
  type SettlementRequest,
} from '../../../functions/src/payments/settlement';
import {buildOperator} from '../builders/fleet';
import {buildReceipt} from '../builders/payment';
import type {TestBackend} from './backend';

interface Order extends Partial<SettlementRequest> {
  subtotalCents?: number;
}

/** Settles `ride-1` of `rider` for 400, without a ride document. */
export function settleOrder(
  {dependencies, firestore}: TestBackend,
  {receiptId = 'ride-1', subtotalCents = 400, ...overrides}: Order = {},
) {
  return firestore.runTransaction(async transaction => {
    const {checkout, writeSettlement} = await prepareSettlement(
      transaction,
      dependencies,
      {
        receiptId,
        userId: 'rider',
        rideId: receiptId,
        bookingId: null,
        operator: buildOperator(),
        trip: buildReceipt().trip,
        lines: [{label: 'Ride time', cents: subtotalCents}],
        couponTimeMs: dependencies.getCurrentTimeMs(),
        ...overrides,
      },
    );
    writeSettlement();
    return checkout;
  });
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
    getCardRefundsRef(dependencies.firestore).where(
      'receiptId',
      '==',
      receiptId,
    ),
    refundId => sendCardRefund(dependencies, refundId),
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
