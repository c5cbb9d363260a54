import {sum, sumBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';
import assert from 'node:assert/strict';
import type {ProcessorReport} from '../../../dev/cardProcessor/simulator';
import {createSimulatorClient} from '../../../dev/cardProcessor/simulatorClient';
import {DEFAULT_MINIMUM_CHARGE_CENTS} from '../../../domain/billing/checkout';
import type {LedgerEntry} from '../../../domain/schemas/payment';
import type {Receipt, ReceiptRefund} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import {
  getLedgerRef,
  getReceiptsRef,
  getUserCouponsRef,
} from '../../../functions/src/data/payments';
import {getUsersRef} from '../../../functions/src/data/users';
import type {TestBackend} from './backend';

/**
 * Throws unless every user's balances match their ledger and no charge or refund is
 * pending. It uses node:assert, so that scripts can call it outside Jest.
 */
export async function expectMoneyInvariants({
  firestore,
  addresses,
}: TestBackend): Promise<void> {
  const report = await createSimulatorClient(
    addresses.cardProcessorUrl,
  ).getReport();
  // userSchema rejects a negative balance.
  const users = (await getUsersRef(firestore).get()).docs.map(user =>
    user.data(),
  );
  await Promise.all(
    users.map(user => assertUserInvariants(firestore, user, report)),
  );
}

async function assertUserInvariants(
  firestore: Firestore,
  user: User,
  {charges, refunds}: ProcessorReport,
): Promise<void> {
  const [ledger, receiptSnapshot, usedCoupons] = await Promise.all([
    getLedgerRef(firestore, user.id).get(),
    getReceiptsRef(firestore).where('userId', '==', user.id).get(),
    getUserCouponsRef(firestore, user.id).where('state', '==', 'used').get(),
  ]);
  const entries = ledger.docs.map(entry => entry.data());
  const receipts = receiptSnapshot.docs.map(receipt => receipt.data());
  const sumUserAmounts = (items: {customerId: string; amountCents: number}[]) =>
    sum(
      items
        .filter(item => item.customerId === user.id)
        .map(item => item.amountCents),
    );

  assertEqualPairs(`user ${user.id}`, {
    'processor charges less refunds equal the card entries': [
      sumUserAmounts(refunds) - sumUserAmounts(charges),
      sumEntries(entries, 'card'),
    ],
    'walletBalanceCents equals the wallet entries': [
      user.walletBalanceCents,
      sumEntries(entries, 'wallet'),
    ],
    'outstandingBalanceCents equals the declined rides': [
      user.outstandingBalanceCents,
      sum(
        receipts
          .filter(
            ({rideId, paymentState}) => rideId && paymentState === 'declined',
          )
          .map(receipt => receipt.cardCents),
      ),
    ],
    'each used coupon is on exactly one receipt that is not reversed': [
      usedCoupons.docs
        .map(coupon => coupon.id)
        .sort()
        .join(),
      receipts
        .filter(receipt => receipt.reversedAt === null)
        .flatMap(receipt => receipt.appliedCoupons.map(coupon => coupon.code))
        .sort()
        .join(),
    ],
  });
  for (const receipt of receipts) {
    assertReceiptInvariants(
      receipt,
      entries.filter(entry => entry.receiptId === receipt.id),
      charges.filter(charge => charge.reference.startsWith(`${receipt.id}:`)),
    );
  }
}

function assertReceiptInvariants(
  receipt: Receipt,
  entries: LedgerEntry[],
  charges: ProcessorReport['charges'],
): void {
  const {totalCents, discountCents, paymentState, reversedAt} = receipt;
  const isPaid = paymentState === 'paid';
  const walletEntryCents = sumEntries(entries, 'wallet');
  const cardEntryCents = sumEntries(entries, 'card');
  const sumRefunds = (getCents: (refund: ReceiptRefund) => number) =>
    sumBy(receipt.refunds, getCents);
  const failedCents = sumRefunds(refund =>
    refund.hasFailed ? refund.cardCents : 0,
  );

  assertEqualPairs(`receipt ${receipt.id}`, {
    'no charge or refund is pending': [
      paymentState === 'pending' ||
        receipt.refunds.some(refund => refund.isPending),
      false,
    ],
    'lines less discount plus added tax equal totalCents': [
      sumBy(receipt.lines, line => line.cents) -
        discountCents +
        (receipt.isTaxIncluded ? 0 : receipt.taxCents),
      totalCents,
    ],
    'walletCents, cardCents and waivedCents sum to totalCents': [
      receipt.walletCents + receipt.cardCents + receipt.waivedCents,
      totalCents,
    ],
    'the wallet entries offset walletCents less refunds, with a top-up only once paid':
      [
        walletEntryCents +
          receipt.walletCents +
          (isPaid ? 0 : receipt.topUpCents),
        sumRefunds(refund => refund.walletCents) + failedCents,
      ],
    'the card entries offset the charge less refunds': [
      cardEntryCents + (isPaid ? receipt.cardCents : 0),
      sumRefunds(refund => refund.cardCents) - failedCents,
    ],
    'the processor has one charge for a paid card amount, and otherwise none': [
      charges.length,
      isPaid && receipt.cardCents > 0 ? 1 : 0,
    ],
    'only a cancelled debt or an amount below the minimum is waived': [
      receipt.waivedCents - sumRefunds(refund => refund.debtCents) <
        DEFAULT_MINIMUM_CHARGE_CENTS,
      true,
    ],
    'the coupon entries equal the discount': [
      sumEntries(entries, 'coupon'),
      reversedAt === null ? discountCents : 0,
    ],
    'a reversal returns everything': [
      reversedAt === null ? 0 : walletEntryCents + cardEntryCents,
      0,
    ],
  });
}

function sumEntries(
  entries: LedgerEntry[],
  source: LedgerEntry['source'],
): number {
  return sum(
    entries
      .filter(entry => entry.source === source)
      .map(entry => entry.amountCents),
  );
}

function assertEqualPairs(
  subject: string,
  pairsByInvariant: Record<string, [actual: unknown, expected: unknown]>,
): void {
  for (const [invariant, [actual, expected]] of Object.entries(
    pairsByInvariant,
  )) {
    assert.equal(
      actual,
      expected,
      `Invariant "${invariant}" fails for ${subject}: ${actual} !== ${expected}`,
    );
  }
}
