import {FieldValue} from 'firebase-admin/firestore';
import type {LedgerEntry} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getLedgerRef} from '../data/payments';
import {getUserRef} from '../data/users';

/** Rejects an adjustment. The trigger retries after any other error. */
export class AdjustmentError extends Error {}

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
  const {userId, rideId, bookingId, operatorId} = receipt;
  writeLedgerEntry(transaction, dependencies, {
    ...entry,
    id: getLedgerRef(dependencies.firestore, userId).doc().id,
    userId,
    description: receipt.trip.fleetName,
    receiptId: receipt.id,
    rideId,
    bookingId,
    operatorId,
  });
}
