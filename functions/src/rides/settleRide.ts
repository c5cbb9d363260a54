import {pick} from 'es-toolkit';
import {formatMoney} from '../../../domain/localization/format';
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
import {getRideBills, type RideBill} from '../../../domain/ride/rideBills';
import {deriveTimeline} from '../../../domain/ride/rideTimeline';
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
import {getRideRef} from '../data/rides';
import {getUserRef} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';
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
    // Release 1.0.0 stored the lock's times without bounds.
    const storedRide = deriveTimeline(
      await loadRequiredDocument(rideRef, transaction),
    );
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

/** Returns the total of the receipt. `otherUserId` is the other party of an invited rider's charge. */
export async function settleBill(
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

  const locale = getUserLocale(user);
  const total = formatMoney(locale, totalCents, user.currency);
  queueNotification(transaction, dependencies, user, {
    id: deriveDocumentId('rideReceipt', bill.receiptId),
    category: 'ride',
    ...getReceiptText(locale, ride, total, isRider, otherUser),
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
  {t}: Locale,
  {fleetName, bikeCode}: FinishedRide,
  total: string,
  isRiderBill: boolean,
  otherUser: User | undefined,
) {
  const title = isRiderBill
    ? t('messages.rideReceipt.title')
    : t('messages.rideReceipt.organizerTitle');
  if (!otherUser) {
    return {
      title,
      body: t('messages.rideReceipt.body', {fleetName, bikeCode, total}),
    };
  }
  const body = isRiderBill
    ? t('messages.rideReceipt.inviteeBody', {
        name: otherUser.name,
        fleetName,
        bikeCode,
      })
    : t('messages.rideReceipt.organizerBody', {
        name: otherUser.name,
        fleetName,
        bikeCode,
        total,
      });
  return {title, body};
}
