import {DAY_MS, HOUR_MS} from '../../domain/time';
import {type FinalState, getWaivedCents} from './finalState';
import type {Allowance, RideEvaluation} from './rideOracle';

const WAIVED_CHARGE_ALLOWANCE = {maxCount: 4, windowMs: 30 * DAY_MS};

/** The server's longest backoff, 6 hours, plus the longest step between two job runs. */
const MAX_CLOSE_DELAY_MS = 12 * HOUR_MS;

interface AllowanceUse {
  userId: string;
  createdAt: number;
}

export function findOverpayments(rides: RideEvaluation[]): string[] {
  return rides
    .filter(({paidCents, maxCents}) => paidCents > maxCents)
    .map(
      ride =>
        `${formatRide(ride)} paid ${ride.paidCents} with confirmedFeeCents ${ride.confirmedFeeCents}, expected at most ${ride.maxCents}`,
    );
}

/** Such a ride is billed correctly, but leaves its rider's next true report without an allowance. */
export function findUnneededAllowanceUses(
  rides: RideEvaluation[],
  state: FinalState,
): string[] {
  const usedRideIds = state.rides
    .filter(({reportAllowance}) => reportAllowance === 'used')
    .map(({id}) => id);
  return rides
    .filter(({id, allowance}) => !allowance && usedRideIds.includes(id))
    .map(ride => `${formatRide(ride)} used the report allowance`);
}

/** Each underpaid ride needs an allowance, and so does each waived card amount. */
export function findExcessFreeRides(
  rides: RideEvaluation[],
  {receipts}: FinalState,
): string[] {
  const underpaidRides = rides.filter(
    ride => ride.paidCents + ride.waivedCents < ride.minCents,
  );
  const excessRides = underpaidRides.filter(
    ride =>
      !ride.allowance ||
      exceedsAllowance(
        ride,
        underpaidRides.filter(({allowance}) => allowance === ride.allowance),
        ride.allowance,
      ),
  );
  const excessReceipts = receipts
    .filter(receipt => getWaivedCents(receipt) > 0)
    .filter((receipt, _, waivedReceipts) =>
      exceedsAllowance(receipt, waivedReceipts, WAIVED_CHARGE_ALLOWANCE),
    );
  return [
    ...excessRides.map(
      ride =>
        `${formatRide(ride)} paid ${ride.paidCents}, expected at least ${ride.minCents}`,
    ),
    ...excessReceipts.map(
      ({id, userId}) => `Receipt ${id} exceeds the waivers of userId ${userId}`,
    ),
  ];
}

/** The 24 hours start no earlier than the server can reach the phone or the lock. */
export function findLateSettlements(
  rides: RideEvaluation[],
  state: FinalState,
): string[] {
  return rides.flatMap(ride => {
    const {settledAt, meterStoppedAt, syncedAt, reachableAt} = ride;
    const hasFailed =
      settledAt === Infinity &&
      state.rides.find(({id}) => id === ride.id)?.state === 'failed';
    const delayMs =
      settledAt - Math.max(meterStoppedAt, Math.min(syncedAt, reachableAt));
    return hasFailed || delayMs <= DAY_MS
      ? []
      : `${formatRide(ride)} settled ${formatHours(delayMs)} after its meter stopped`;
  });
}

export function findUnsafeLocks(rides: RideEvaluation[]): string[] {
  return rides.flatMap(ride => {
    const {log, unusedAt, closableAt, reachableAt, lastGatewayFaultAt} = ride;
    if (ride.wasClosedInMotion) {
      return `${formatRide(ride)} had its lock closed in motion`;
    }
    const closings = log.filter((_, index) => log[index - 1]?.isOpening);
    const delayMs =
      (closings.at(-1)?.timeMs ?? 0) -
      Math.max(unusedAt, closableAt, reachableAt, lastGatewayFaultAt);
    return delayMs <= MAX_CLOSE_DELAY_MS
      ? []
      : `${formatRide(ride)} left a closable lock open for ${formatHours(delayMs)}`;
  });
}

/** True when too many of the user's `uses` lie in the window that ends with `use`. */
function exceedsAllowance(
  use: AllowanceUse,
  uses: AllowanceUse[],
  {maxCount, windowMs}: Allowance,
): boolean {
  const recentUses = uses.filter(
    ({userId, createdAt}) =>
      userId === use.userId &&
      createdAt <= use.createdAt &&
      createdAt > use.createdAt - windowMs,
  );
  return recentUses.length > maxCount;
}

function formatRide({id, scenario}: RideEvaluation): string {
  return `Ride ${id} (${scenario})`;
}

function formatHours(durationMs: number): string {
  return `${(durationMs / HOUR_MS).toFixed(1)} h`;
}
