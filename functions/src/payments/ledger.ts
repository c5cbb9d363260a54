import {FieldValue} from 'firebase-admin/firestore';
import {getWalletDebitCents} from '../../../domain/billing/receipt';
import type {LedgerEntry} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getLedgerRef, getReceiptRef} from '../data/payments';
import {getUserRef} from '../data/users';

/** Rejects an adjustment. The trigger retries after any other error. */
export class AdjustmentError extends Error {}

/** Defers an adjustment until the charge of its receipt has an outcome. */
export class PendingChargeError extends Error {}

/** The only writer of `walletBalanceCents`, which therefore equals the sum of the wallet entries. */
export function writeLedgerEntry(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  entry: Omit<LedgerEntry, 'createdAt'>,
): void {
  transaction.create(getLedgerRef(firestore, entry.userId).doc(entry.id), {
    ...entry,
    createdAt: getCurrentTimeMs(),
  });
  if (entry.source === 'wallet') {
    transaction.update(getUserRef(firestore, entry.userId), {
      walletBalanceCents: FieldValue.increment(entry.amountCents),
    });
  }
}

/** Writes an entry that links to `receipt`, unless `amountCents` is 0. */
export function writeReceiptEntry(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  entry: Pick<LedgerEntry, 'type' | 'source' | 'sourceLabel' | 'amountCents'>,
): void {
  if (entry.amountCents === 0) {
    return;
  }
  const {userId, rideId, bookingId, operatorId, trip} = receipt;
  writeLedgerEntry(transaction, dependencies, {
    ...entry,
    id: getLedgerRef(dependencies.firestore, userId).doc().id,
    userId,
    description: trip.fleetName,
    receiptId: receipt.id,
    rideId,
    bookingId,
    operatorId,
    trip: {startedAt: trip.startedAt, timezone: trip.timezone},
  });
}

/**
 * Applies `changes` and returns the updated receipt. The only writer of
 * `outstandingBalanceCents`; it also charges the wallet for any change of its share.
 */
export function updateReceipt(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  changes: Partial<Receipt>,
): Receipt {
  const {firestore} = dependencies;
  const {refunds = receipt.refunds} = changes;
  const fields = {
    ...changes,
    hasPendingRefund: refunds.some(refund => refund.isPending),
  };
  const updatedReceipt = {...receipt, ...fields};
  const debtChangeCents = getDebtCents(updatedReceipt) - getDebtCents(receipt);

  transaction.update(getReceiptRef(firestore, receipt.id), fields);
  if (debtChangeCents !== 0) {
    transaction.update(getUserRef(firestore, receipt.userId), {
      outstandingBalanceCents: FieldValue.increment(debtChangeCents),
    });
  }
  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'charge',
    source: 'wallet',
    sourceLabel: null,
    amountCents:
      getWalletDebitCents(receipt) - getWalletDebitCents(updatedReceipt),
  });
  return updatedReceipt;
}

function getDebtCents({isOutstanding, cardCents}: Receipt): number {
  return isOutstanding ? cardCents : 0;
}
