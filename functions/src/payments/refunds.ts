import type {Receipt, RefundAmounts} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getCardRefundsRef} from '../data/payments';
import {getAttemptKey, getReconciliationTime} from './attempts';
import {updateReceipt, writeReceiptEntry} from './ledger';
import {applyWalletToDebts, loadDebts} from './outstandingBalance';

interface RefundTarget {
  receipt: Receipt;
  /** Null when the card has not been charged. `cardCents` is then 0. */
  chargeId: string | null;
}

/** Credits the wallet at once, and queues the card amount. Returns the updated receipt. */
export function writeRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  {receipt, chargeId}: RefundTarget,
  amounts: RefundAmounts,
): Receipt {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {id, walletCents, cardCents, debtCents} = amounts;
  if (walletCents + cardCents + debtCents === 0) {
    return receipt;
  }
  const createdAt = getCurrentTimeMs();
  const isPending = chargeId !== null && cardCents > 0;

  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'refund',
    source: 'wallet',
    sourceLabel: null,
    amountCents: walletCents,
  });
  if (isPending) {
    transaction.create(getCardRefundsRef(firestore).doc(id), {
      ...createRefundAttempt(id, 1, createdAt),
      id,
      userId: receipt.userId,
      receiptId: receipt.id,
      chargeId,
      amountCents: cardCents,
      createdAt,
    });
  }
  return updateReceipt(transaction, dependencies, receipt, {
    cardCents: receipt.cardCents - debtCents,
    waivedCents: receipt.waivedCents + debtCents,
    refunds: [
      ...receipt.refunds,
      {...amounts, isPending, hasFailed: false, createdAt},
    ],
  });
}

export function createRefundAttempt(
  id: string,
  attemptNumber: number,
  nowMs: number,
) {
  return {
    attemptNumber,
    attemptStartedAt: nowMs,
    acceptedAt: null,
    reference: getAttemptKey({id, attemptNumber}),
    reconcileAt: getReconciliationTime(nowMs),
  };
}

/** Pays the user's debts after `transaction` has updated `receipt` and credited `walletCents`. */
export async function applyRefundToDebts(
  transaction: Transaction,
  dependencies: Dependencies,
  {user, receipt}: {user: User; receipt: Receipt},
  walletCents: number,
): Promise<void> {
  const debts = await loadDebts(transaction, dependencies.firestore, user);
  await applyWalletToDebts(
    transaction,
    dependencies,
    {id: user.id, walletBalanceCents: user.walletBalanceCents + walletCents},
    debts.map(debt => (debt.id === receipt.id ? receipt : debt)),
  );
}
