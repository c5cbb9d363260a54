import {sumCents} from '../../domain/billing/money';
import {calculateExpectedTotal, getExpectedBills} from './expectedBills';
import type {FinalState} from './finalState';
import {WALLET_CREDIT_CENTS} from './seedSoakData';
import type {SoakContext} from './soakContext';

export function findDoubleCharges({charges}: FinalState): string[] {
  return findDuplicates(charges.map(getChargedReceiptId)).map(
    receiptId => `Receipt ${receiptId} has more than one charge`,
  );
}

/** Compares what each trip should cost with what the processor, the wallet and the debt hold for it. */
export function findWrongAmounts(
  context: SoakContext,
  state: FinalState,
): string[] {
  const bills = getExpectedBills(context, state);
  const receiptIds = new Set([
    ...bills.map(bill => bill.receiptId),
    ...state.receipts.map(receipt => receipt.id),
    ...state.charges.map(getChargedReceiptId),
  ]);
  return [...receiptIds].flatMap(receiptId => {
    const bill = bills.find(candidate => candidate.receiptId === receiptId);
    const receipt = getUnreversedReceipts(state).find(
      ({id}) => id === receiptId,
    );
    if (bill && receipt?.userId !== bill.userId) {
      return `No receipt ${receiptId} for userId ${bill.userId}`;
    }
    const couponCodes = receipt?.appliedCoupons.map(({code}) => code) ?? [];
    const expectedCents = bill ? calculateExpectedTotal(bill, couponCodes) : 0;
    const actualCents =
      getNetChargedCents(state, receiptId) +
      (receipt?.walletCents ?? 0) +
      (receipt?.waivedCents ?? 0) +
      (receipt?.isOutstanding ? receipt.cardCents : 0);
    return actualCents === expectedCents
      ? []
      : `Receipt ${receiptId} collects ${actualCents}, expected ${expectedCents}`;
  });
}

export function findWrongWalletBalances(state: FinalState): string[] {
  return state.users.flatMap(({id, walletBalanceCents}) => {
    const spentCents = sumCents(
      getUnreversedReceipts(state)
        .filter(receipt => receipt.userId === id)
        .map(receipt => receipt.walletCents),
    );
    const expectedCents = WALLET_CREDIT_CENTS - spentCents;
    return walletBalanceCents === expectedCents
      ? []
      : `userId ${id} has walletBalanceCents ${walletBalanceCents}, expected ${expectedCents}`;
  });
}

export function findReusedCoupons(state: FinalState): string[] {
  return findDuplicates(
    getUnreversedReceipts(state).flatMap(({userId, appliedCoupons}) =>
      appliedCoupons.map(({code}) => `userId ${userId} reused ${code}`),
    ),
  );
}

function getUnreversedReceipts({receipts}: FinalState) {
  return receipts.filter(receipt => receipt.reversedAt === null);
}

function getNetChargedCents({charges, refunds}: FinalState, receiptId: string) {
  return sumCents(
    charges
      .filter(charge => getChargedReceiptId(charge) === receiptId)
      .flatMap(charge => [
        charge.amountCents,
        ...refunds
          .filter(refund => refund.chargeId === charge.id)
          .map(refund => -refund.amountCents),
      ]),
  );
}

function getChargedReceiptId(charge: {idempotencyKey: string}): string {
  return charge.idempotencyKey.replace(/:.*/, '');
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
