import {compact, pick} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';
import {calculateCheckout} from '../../../domain/billing/checkout';
import {sumCents} from '../../../domain/billing/money';
import {formatMoney} from '../../../domain/localization/format';
import {
  getLateFeeBill,
  getRideBills,
  type RideBill,
} from '../../../domain/ride/rideBills';
import {getRideMeter} from '../../../domain/ride/rideMeter';
import {isFreeCancellation} from '../../../domain/ride/rideTimeline';
import {
  createRevision,
  isSettlementDue,
} from '../../../domain/ride/rideTimeouts';
import type {ReceiptLine} from '../../../domain/schemas/receiptLine';
import {
  type FinishedRide,
  finishedRideSchema,
  type Ride,
} from '../../../domain/schemas/ride';
import type {User} from '../../../domain/schemas/user';
import {applyRideCoverage} from '../bookings/coverage';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {
  getAdjustmentRef,
  getReceiptRef,
  getUserCouponsRef,
} from '../data/payments';
import {getRideRef} from '../data/rides';
import {getUserRef} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';
import {reverseSettlement} from '../payments/reversal';
import {writeSettlement} from '../payments/settlement';

/** Writes the receipt of a ride whose meter has stopped, once. A trigger then charges the card. */
export async function settleRide(
  dependencies: Dependencies,
  knownRide: Ride,
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  if (!isSettlementDue(knownRide, getCurrentTimeMs())) {
    return knownRide;
  }
  const rideRef = getRideRef(firestore, knownRide.id);
  return runTransaction(firestore, async transaction => {
    const storedRide = await loadRequiredDocument(rideRef, transaction);
    if (storedRide.state !== 'ending') {
      return storedRide;
    }
    const coverage = (
      await applyRideCoverage(transaction, dependencies, storedRide)
    ).map(interval => pick(interval, ['startsAt', 'endsAt']));
    const ride = finishedRideSchema.parse({...storedRide, coverage});
    const {riderBill, organizerBill} = getRideBills(ride);
    const [totalCents] = await Promise.all([
      settleBill(
        transaction,
        dependencies,
        ride,
        riderBill,
        organizerBill?.userId,
      ),
      organizerBill &&
        settleBill(transaction, dependencies, ride, organizerBill),
    ]);

    const endedRide = createRevision(
      {...storedRide, state: 'ended', coverage, totalCents},
      getCurrentTimeMs(),
    );
    transaction.set(rideRef, endedRide);
    return endedRide;
  });
}

/**
 * Applies a fact that arrives after the settlement. It can refund time or add the fee
 * that the rider confirmed; it never bills more time. Returns `nextRide` with its total.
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
  const {riderBill, organizerBill} = getRideBills(settledRide);
  // When the organizer has a bill, the rider's has no charge.
  const {receiptId} = organizerBill ?? riderBill;
  if (isFree(ride)) {
    await refundInFull(transaction, dependencies, receiptId, ride);
    return {...nextRide, totalCents: 0};
  }
  const excessCents = getTimeCents(settledRide) - getTimeCents(ride);
  if (excessCents > 0) {
    await refundExcess(transaction, dependencies, ride, {
      receiptId,
      excessCents,
    });
  }
  if (ride.chargedFeeCents <= settledRide.chargedFeeCents) {
    return nextRide;
  }
  const feeCents = await settleBill(
    transaction,
    dependencies,
    ride,
    getLateFeeBill(ride),
  );
  return ride.payerUserId === ride.userId
    ? {...nextRide, totalCents: ride.totalCents + feeCents}
    : nextRide;
}

/** Returns the total of the receipt. `otherUserId` is the other party of an invited rider's charge. */
async function settleBill(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: FinishedRide,
  bill: RideBill,
  otherUserId = ride.userId,
): Promise<number> {
  const {firestore} = dependencies;
  const {fleetName, timezone, bikeType, bikeCode, startedAt, endedAt} = ride;
  const user = (
    await transaction.get(getUserRef(firestore, bill.userId))
  ).data();
  // A failed ride does not prevent account deletion, and its log can arrive afterwards.
  if (!user) {
    return 0;
  }
  const otherUser =
    otherUserId === user.id
      ? undefined
      : (await getUserRef(firestore, otherUserId).get()).data();
  const isRider = user.id === ride.userId;
  const {totalCents} = await writeSettlement(transaction, dependencies, {
    ...bill,
    lines: otherUser
      ? [...bill.lines, createPersonLine(otherUser, isRider)]
      : bill.lines,
    rideId: ride.id,
    bookingId: ride.bookingId,
    operator: ride.operator,
    couponTimeMs: endedAt,
    trip: {fleetName, timezone, bikeType, bikeCode, startedAt, endedAt},
  });

  const total = formatMoney(totalCents, user.currency);
  queueNotification(transaction, dependencies, user, {
    id: deriveDocumentId('rideReceipt', bill.receiptId),
    category: 'ride',
    ...getReceiptText(ride, total, isRider, otherUser),
    ...(otherUser && {mentionedUserId: otherUser.id}),
    target: {kind: 'receipt', id: bill.receiptId},
  });
  return totalCents;
}

function createPersonLine({id, name}: User, isRiderBill: boolean): ReceiptLine {
  return {
    kind: isRiderBill ? 'paid_by_organizer' : 'invited_rider',
    person: {userId: id, name},
    cents: 0,
  };
}

function getReceiptText(
  {fleetName, bikeCode}: FinishedRide,
  total: string,
  isRiderBill: boolean,
  otherUser: User | undefined,
) {
  const title = isRiderBill
    ? 'Your receipt is ready'
    : 'Extra charge on your booking';
  if (!otherUser) {
    return {title, body: `${fleetName}, bike ${bikeCode}: ${total}.`};
  }
  const body = isRiderBill
    ? `${otherUser.name} paid the extra charges of your ride on ${fleetName} bike ${bikeCode}.`
    : `${otherUser.name}’s ride on ${fleetName} bike ${bikeCode} cost ${total} extra.`;
  return {title, body};
}

function isFree(ride: Ride): boolean {
  return ride.faultWaiver === 'granted' || isFreeCancellation(ride);
}

function getTimeCents(ride: FinishedRide): number {
  return getRideMeter(ride, ride.endedAt).costCents;
}

async function refundInFull(
  transaction: Transaction,
  dependencies: Dependencies,
  receiptId: string,
  ride: FinishedRide,
): Promise<void> {
  const {firestore} = dependencies;
  await reverseSettlement(transaction, dependencies, receiptId);
  // A second reversal in this transaction would read the user's balances from before the first.
  const feeReceiptId = getLateFeeBill(ride).receiptId;
  if ((await transaction.get(getReceiptRef(firestore, feeReceiptId))).exists) {
    const id = deriveDocumentId('rideCorrection', feeReceiptId);
    transaction.set(getAdjustmentRef(firestore, id), {
      type: 'full_refund',
      receiptId: feeReceiptId,
    });
  }
  if (ride.faultWaiver === 'granted') {
    const line: ReceiptLine = {kind: 'late_fault_waiver', cents: 0};
    transaction.update(getReceiptRef(firestore, receiptId), {
      lines: FieldValue.arrayUnion(line),
    });
  }
}

/** Refunds what was paid above the receipt's total without `excessCents`, with the same coupons. */
async function refundExcess(
  transaction: Transaction,
  {firestore}: Dependencies,
  {operator, endedAt}: FinishedRide,
  {receiptId, excessCents}: {receiptId: string; excessCents: number},
): Promise<void> {
  const receipt = (
    await transaction.get(getReceiptRef(firestore, receiptId))
  ).data();
  if (!receipt) {
    return;
  }
  const couponsRef = getUserCouponsRef(firestore, receipt.userId);
  const couponSnapshots = await Promise.all(
    receipt.appliedCoupons.map(({code}) => couponsRef.doc(code).get()),
  );
  const {totalCents} = calculateCheckout({
    subtotalCents:
      sumCents(receipt.lines.map(line => line.cents)) - excessCents,
    operator,
    // A coupon stays used, so it applies below its `minSpendCents` too.
    coupons: compact(couponSnapshots.map(snapshot => snapshot.data())).map(
      coupon => ({...coupon, minSpendCents: null}),
    ),
    walletBalanceCents: 0,
    nowMs: endedAt,
  });
  const amountCents = receipt.totalCents - receipt.waivedCents - totalCents;
  if (amountCents > 0) {
    const id = deriveDocumentId('rideCorrection', receiptId, `${excessCents}`);
    transaction.set(getAdjustmentRef(firestore, id), {
      type: 'partial_refund',
      receiptId,
      amountCents,
    });
  }
}
