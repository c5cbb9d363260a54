import type {Receipt} from '../../domain/schemas/receipt';
import {loadRequiredDocument} from '../../functions/src/core/firestore';
import {chargePayment} from '../../functions/src/payments/chargePayment';
import {
  getLedgerRef,
  getReceiptRef,
} from '../../functions/src/payments/references';
import {
  prepareSettlement,
  type SettlementRequest,
} from '../../functions/src/payments/settlement';
import type {TestBackend} from './backend';
import {buildOperator} from './builders/fleet';
import {buildReceipt} from './builders/payment';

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
