import {formatMoney} from '../../../domain/localization/format';
import {getEarliestSettlementTime} from '../../../domain/ride/faultWaiver';
import {getRideBills, type RideBill} from '../../../domain/ride/rideBills';
import {isSettlementDue} from '../../../domain/ride/rideState';
import {
  type FinishedRide,
  finishedRideSchema,
  type Ride,
} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getRideRef} from '../data/rides';
import {loadUser} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';
import {writeSettlement} from '../payments/settlement';
import {createRevision} from './updateRide';

/** Writes the receipt of a ride whose meter has stopped, once. A trigger then charges the card. */
export async function settleRide(
  dependencies: Dependencies,
  knownRide: Ride,
  {isPhoneSynced = false} = {},
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const isAwaitingPhone =
    !isPhoneSynced && getCurrentTimeMs() < getEarliestSettlementTime(knownRide);
  if (!isSettlementDue(knownRide) || isAwaitingPhone) {
    return knownRide;
  }
  const rideRef = getRideRef(firestore, knownRide.id);
  return runTransaction(firestore, async transaction => {
    const storedRide = await loadRequiredDocument(rideRef, transaction);
    if (!isSettlementDue(storedRide)) {
      return storedRide;
    }
    const ride = finishedRideSchema.parse(storedRide);
    const {riderBill, organizerBill} = getRideBills(ride);
    const [totalCents] = await Promise.all([
      settleBill(transaction, dependencies, ride, riderBill),
      organizerBill &&
        settleBill(transaction, dependencies, ride, organizerBill),
    ]);

    const endedRide = createRevision(
      {...ride, state: 'ended', totalCents},
      getCurrentTimeMs(),
    );
    transaction.set(rideRef, endedRide);
    return endedRide;
  });
}

/** Returns the total of the receipt. */
async function settleBill(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: FinishedRide,
  bill: RideBill,
): Promise<number> {
  const {fleetName, timezone, bikeType, bikeCode, startedAt, endedAt} = ride;
  const [user, checkout] = await Promise.all([
    loadUser(dependencies.firestore, bill.userId, transaction),
    writeSettlement(transaction, dependencies, {
      ...bill,
      rideId: ride.id,
      bookingId: ride.bookingId,
      operator: ride.operator,
      couponTimeMs: endedAt,
      trip: {fleetName, timezone, bikeType, bikeCode, startedAt, endedAt},
    }),
  ]);
  const total = formatMoney(checkout.totalCents, user.currency);

  queueNotification(transaction, dependencies, user, {
    id: deriveDocumentId('rideReceipt', bill.receiptId),
    category: 'ride',
    title:
      user.id === ride.userId
        ? 'Your receipt is ready'
        : 'Extra charge on your booking',
    body: `${fleetName}, bike ${bikeCode}: ${total}.`,
    target: {kind: 'receipt', id: bill.receiptId},
  });
  return checkout.totalCents;
}
