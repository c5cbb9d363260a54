import type {Firestore} from 'firebase-admin/firestore';
import {splitPayment} from '../../../domain/billing/checkout';
import {
  getWalletDebitCents,
  MAX_OPEN_RECEIPT_COUNT,
} from '../../../domain/billing/receipt';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit, countRemainingUses} from '../core/rateLimit';
import type {Transaction} from '../core/transaction';
import {getOutstandingReceiptsQuery, getPaymentRef} from '../data/payments';
import {updateReceipt} from './ledger';

/** The receipts that make up the user's `outstandingBalanceCents`. */
export async function loadDebts(
  transaction: Transaction,
  firestore: Firestore,
  {id, outstandingBalanceCents}: User,
): Promise<Receipt[]> {
  if (outstandingBalanceCents === 0) {
    return [];
  }
  const {docs} = await transaction.get(
    getOutstandingReceiptsQuery(firestore, id).limit(MAX_OPEN_RECEIPT_COUNT),
  );
  return docs.map(receipt => receipt.data());
}

/**
 * Splits each declined debt between the wallet and the card again, and returns the
 * updated `receipts`. Both arguments include the earlier writes of `transaction`.
 * A debt with a pending attempt keeps its amount, which may have been charged.
 */
export async function applyWalletToDebts(
  transaction: Transaction,
  dependencies: Dependencies,
  user: Pick<User, 'id' | 'walletBalanceCents'>,
  receipts: Receipt[],
): Promise<Receipt[]> {
  if (!receipts.some(isDeclinedDebt)) {
    return receipts;
  }
  const maxWaiverCount = await countRemainingUses(
    dependencies,
    'waivedCharges',
    user.id,
    transaction,
  );
  const updatedReceipts = [];
  let {walletBalanceCents} = user;
  let waiverCount = 0;

  for (const receipt of receipts) {
    if (!isDeclinedDebt(receipt)) {
      updatedReceipts.push(receipt);
      continue;
    }
    walletBalanceCents += getWalletDebitCents(receipt);
    const updatedReceipt = splitDebt(transaction, dependencies, receipt, {
      walletBalanceCents,
      canWaive: waiverCount < maxWaiverCount,
    });
    walletBalanceCents -= getWalletDebitCents(updatedReceipt);
    waiverCount += updatedReceipt.waivedCents > receipt.waivedCents ? 1 : 0;
    updatedReceipts.push(updatedReceipt);
  }
  if (waiverCount > 0) {
    await consumeRateLimit(
      transaction,
      dependencies,
      'waivedCharges',
      user.id,
      waiverCount,
    );
  }
  return updatedReceipts;
}

function isDeclinedDebt({isOutstanding, paymentState}: Receipt): boolean {
  return isOutstanding && paymentState === 'declined';
}

function splitDebt(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  sources: {walletBalanceCents: number; canWaive: boolean},
): Receipt {
  const {configuration, firestore} = dependencies;
  const split = splitPayment(receipt.totalCents - receipt.waivedCents, {
    ...sources,
    minimumChargeCents: configuration.MINIMUM_CHARGE_CENTS,
  });
  const amounts = {
    ...split,
    waivedCents: receipt.waivedCents + split.waivedCents,
  };
  if (split.cardCents > 0) {
    return updateReceipt(transaction, dependencies, receipt, amounts);
  }
  transaction.update(getPaymentRef(firestore, receipt.id), {
    state: 'cancelled',
  });
  return updateReceipt(transaction, dependencies, receipt, {
    ...amounts,
    paymentState: 'paid',
    paymentMethodLabel: null,
    declineReason: null,
    isOutstanding: false,
  });
}
