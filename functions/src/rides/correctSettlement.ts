import {compact, sumBy} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';
import {calculateCheckout} from '../../../domain/billing/checkout';
import {
  getLateFeeBill,
  getOrganizerReceiptId,
} from '../../../domain/ride/rideBills';
import {getRideMeter} from '../../../domain/ride/rideMeter';
import {isFreeCancellation} from '../../../domain/ride/rideTimeline';
import type {ReceiptLine} from '../../../domain/schemas/receiptLine';
import {
  type FinishedRide,
  finishedRideSchema,
  type Ride,
} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {
  getAdjustmentRef,
  getReceiptRef,
  getUserCouponsRef,
} from '../data/payments';
import {reverseSettlement} from '../payments/reversal';
import {settleBill} from './settleRide';

/**
 * Applies a fact that arrives after the settlement. It can refund time or add the fee
 * that the rider confirmed; it never bills more time. Returns `nextRide` with its amounts.
 */
export async function correctSettlement(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  nextRide: Ride,
): Promise<Ride> {
  if (previousRide.state !== 'ended' || isFree(previousRide)) {
    return nextRide;
  }
  const settledRide = finishedRideSchema.parse(previousRide);
  const ride = finishedRideSchema.parse(nextRide);
  if (isFree(ride)) {
    await refundInFull(transaction, dependencies, ride);
    return {...nextRide, totalCents: 0};
  }
  const {chargedFeeCents} = settledRide;
  let {correctedCents, totalCents} = ride;
  if (getTimeCents(ride) < getTimeCents(settledRide)) {
    correctedCents += await refundExcess(transaction, dependencies, {
      ...ride,
      chargedFeeCents,
    });
  }
  if (ride.chargedFeeCents > chargedFeeCents) {
    const bill = getLateFeeBill(ride);
    const feeCents = await settleBill(transaction, dependencies, ride, bill);
    totalCents += bill.userId === ride.userId ? feeCents : 0;
  }
  return {...nextRide, correctedCents, totalCents};
}

function isFree(ride: Ride): boolean {
  return ride.faultWaiver === 'granted' || isFreeCancellation(ride);
}

function getTimeCents(ride: FinishedRide): number {
  return getRideMeter(ride, ride.endedAt).costCents;
}

/** `receipt` is the organizer's if that exists, because the rider's then has no charge. */
async function loadReceipts(
  transaction: Transaction,
  {firestore}: Dependencies,
  ride: FinishedRide,
) {
  const [riderSnapshot, organizerSnapshot, feeSnapshot] =
    await transaction.getAll(
      getReceiptRef(firestore, ride.id),
      getReceiptRef(firestore, getOrganizerReceiptId(ride.id)),
      getReceiptRef(firestore, getLateFeeBill(ride).receiptId),
    );
  return {
    receipt: organizerSnapshot?.data() ?? riderSnapshot?.data(),
    feeReceipt: feeSnapshot?.data(),
  };
}

async function refundInFull(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: FinishedRide,
): Promise<void> {
  const {firestore} = dependencies;
  const {receipt, feeReceipt} = await loadReceipts(
    transaction,
    dependencies,
    ride,
  );
  // A second reversal in this transaction would read the user's balances from before the first.
  if (feeReceipt) {
    const id = deriveDocumentId('rideCorrection', feeReceipt.id);
    transaction.set(getAdjustmentRef(firestore, id), {
      type: 'full_refund',
      receiptId: feeReceipt.id,
    });
  }
  if (!receipt) {
    return;
  }
  await reverseSettlement(transaction, dependencies, receipt.id);
  if (ride.faultWaiver === 'granted') {
    const line: ReceiptLine = {kind: 'late_fault_waiver', cents: 0};
    transaction.update(getReceiptRef(firestore, receipt.id), {
      lines: FieldValue.arrayUnion(line),
    });
  }
}

/** Refunds and returns what was paid above the price of `ride` with the receipt's coupons. */
async function refundExcess(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: FinishedRide,
): Promise<number> {
  const {firestore} = dependencies;
  const {receipt, feeReceipt} = await loadReceipts(
    transaction,
    dependencies,
    ride,
  );
  if (!receipt) {
    return 0;
  }
  const couponsRef = getUserCouponsRef(firestore, receipt.userId);
  const couponSnapshots = await Promise.all(
    receipt.appliedCoupons.map(({code}) => couponsRef.doc(code).get()),
  );
  const {totalCents} = calculateCheckout({
    subtotalCents: getTimeCents(ride) + (feeReceipt ? 0 : ride.chargedFeeCents),
    operator: ride.operator,
    // A coupon stays used, so it applies below its `minSpendCents` too.
    coupons: compact(couponSnapshots.map(snapshot => snapshot.data())).map(
      coupon => ({...coupon, minSpendCents: null}),
    ),
    walletBalanceCents: 0,
    nowMs: ride.endedAt,
  });
  // `writeRefund` adds each `debtCents` to `waivedCents`.
  const waivedCents =
    receipt.waivedCents - sumBy(receipt.refunds, refund => refund.debtCents);
  const amountCents =
    receipt.totalCents - waivedCents - ride.correctedCents - totalCents;
  if (amountCents <= 0) {
    return 0;
  }
  const id = deriveDocumentId('rideCorrection', receipt.id, `${ride.revision}`);
  transaction.set(getAdjustmentRef(firestore, id), {
    type: 'partial_refund',
    receiptId: receipt.id,
    amountCents,
  });
  return amountCents;
}
