import type {Query} from 'firebase-admin/firestore';
import {OPEN_BOOKING_STATES} from '../../domain/schemas/booking';
import {expectMoneyInvariants} from '../support/server/moneyInvariants';
import {
  findDoubleCharges,
  findReusedCoupons,
  findWrongBookingCharges,
  findWrongPayers,
} from './chargeInvariants';
import type {FinalState} from './finalState';
import {
  findExcessFreeRides,
  findLateSettlements,
  findOverpayments,
  findUnneededAllowanceUses,
  findUnsafeLocks,
} from './rideInvariants';
import {evaluateRide} from './rideOracle';
import {getLockLog, type RideScenario, type SoakContext} from './soakContext';

const MAINTENANCE_SCENARIOS: RideScenario[] = [
  'jam_at_unlock',
  'jam_at_end',
  'unresponsive_lock',
  'faulty_bike',
  'false_stuck_lock',
];

/** Returns the violations of each invariant, by its name. */
export async function checkInvariants(
  context: SoakContext,
  state: FinalState,
): Promise<Record<string, string[]>> {
  const {server} = context;
  const getGroup = (name: string) => server.firestore.collectionGroup(name);
  const rides = context.rides.map(ride => evaluateRide(context, state, ride));
  return {
    'No rider overpays': findOverpayments(rides),
    'No confirmed report uses the allowance': findUnneededAllowanceUses(
      rides,
      state,
    ),
    'No free ride beyond the allowances': findExcessFreeRides(rides, state),
    'Every ride settles within 24 hours': findLateSettlements(rides, state),
    'No lock left open or closed in motion': findUnsafeLocks(rides),
    'No double charge': findDoubleCharges(state),
    'No wrong booking charge': findWrongBookingCharges(context, state, rides),
    'No wrong payer': findWrongPayers(context, state, rides),
    'No coupon used twice': findReusedCoupons(state),
    'Every ledger balances': await expectMoneyInvariants(server).then(
      () => [],
      (error: Error) => [error.message],
    ),
    'No stuck ride': await findPaths(
      getGroup('rides').where('state', 'not-in', ['ended', 'failed']),
      getGroup('rides').where('reconcileAt', '>', 0),
      getGroup('openRides'),
    ),
    'No stuck bike': [
      ...findUnreleasedLocks(context),
      ...findStuckBikes(context, state),
    ],
    'No stuck booking': [
      ...(await findLeakedCapacity(context, state)),
      ...(await findPaths(
        getGroup('bookings').where('state', 'in', OPEN_BOOKING_STATES),
      )),
    ],
    'No stuck payment or refund': await findPaths(
      getGroup('payments').where('state', '==', 'pending'),
      getGroup('cardRefunds').where('reconcileAt', '>', 0),
      getGroup('adjustments').where('state', '!=', 'applied'),
    ),
    'No stuck or lost mail': [
      ...findMailCountMismatch(context, state),
      ...(await findPaths(
        getGroup('outgoingMail').where('nextAttemptAt', '>', 0),
      )),
    ],
  };
}

async function findPaths(...queries: Query[]): Promise<string[]> {
  const snapshots = await Promise.all(queries.map(query => query.get()));
  const paths = snapshots.flatMap(({docs}) => docs.map(({ref}) => ref.path));
  return [...new Set(paths)];
}

function findUnreleasedLocks(context: SoakContext): string[] {
  return context.rides.flatMap(ride => {
    const lastAction = getLockLog(context, ride).at(-1)?.action;
    return lastAction === 'end' || lastAction === 'cancel'
      ? []
      : `The last action of lock ${ride.bleId} for ride ${ride.id} is ${lastAction}`;
  });
}

/** Only its last ride can leave a bike in maintenance, or without a position. */
function findStuckBikes({rides}: SoakContext, {bikes}: FinalState): string[] {
  return bikes.flatMap(({bleId, status, reservedUntil, geohash}) => {
    const ride = rides.filter(record => record.bleId === bleId).at(-1);
    if (!ride) {
      return [];
    }
    const {id, scenario, lockPositionFault: fault} = ride;
    const isExpected =
      status === 'maintenance'
        ? MAINTENANCE_SCENARIOS.includes(scenario)
        : (status === 'available' || reservedUntil !== null) &&
          (geohash !== null || fault === 'missing' || fault === 'zero');
    return isExpected
      ? []
      : `Bike ${bleId} has status ${status} and geohash ${geohash} after ride ${id}`;
  });
}

/** Each stored window total must equal the sum of its bookings that were not cancelled. */
async function findLeakedCapacity(
  {server}: SoakContext,
  {bookings}: FinalState,
): Promise<string[]> {
  const {docs} = await server.firestore.collectionGroup('bookedWeeks').get();
  return docs.flatMap(week => {
    const windows: Record<string, {quantity: number; openRideCount: number}> =
      week.get('windows');
    return Object.entries(windows).flatMap(([key, totals]) => {
      const expectedQuantity = bookings
        .filter(
          ({fleetId, windowStart, windowEnd, state}) =>
            fleetId === week.ref.parent.parent?.id &&
            key === `${windowStart}_${windowEnd}` &&
            state !== 'cancelled',
        )
        .reduce((total, {quantity}) => total + quantity, 0);
      return totals.quantity === expectedQuantity && totals.openRideCount === 0
        ? []
        : `${week.ref.path} holds ${JSON.stringify(totals)}, expected quantity ${expectedQuantity}`;
    });
  });
}

/** SMTP has no idempotency key, so each lost reply causes exactly one duplicate. */
function findMailCountMismatch(
  {server, countsByGroup}: SoakContext,
  {outgoingMail}: FinalState,
): string[] {
  const actualCount = server.smtp.messages.length;
  const expectedCount =
    outgoingMail.length + (countsByGroup['SMTP faults']?.lost_reply ?? 0);
  return actualCount === expectedCount
    ? []
    : [`SMTP received ${actualCount} messages, expected ${expectedCount}`];
}
