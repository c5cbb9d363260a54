// Derives what a ride may cost from what really happened. It imports no ride rule or limit, and
// reads no ride document. The rule numbers are those of docs/rides.md.
import {partition, sumBy} from 'es-toolkit';
import type {BookingWindow} from '../../domain/schemas/booking';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {calculateRideCents, calculateTotalCents} from './expectedPrices';
import {type FinalState, getPaidCents, getWaivedCents} from './finalState';
import {
  getLockLog,
  type RideRecord,
  type RideScenario,
  type SoakContext,
} from './soakContext';

const IDLE_DELAY_MS = 30 * MINUTE_MS;
const TIMEOUT_MS = DAY_MS;
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

export interface Allowance {
  maxCount: number;
  windowMs: number;
}

const REPORT_ALLOWANCE = {maxCount: 2, windowMs: 30 * DAY_MS};
const ALLOWANCES: Partial<Record<RideScenario, Allowance>> = {
  unresponsive_lock: REPORT_ALLOWANCE,
  lost_unlock_reply: REPORT_ALLOWANCE,
  false_cancellation: REPORT_ALLOWANCE,
  false_stuck_lock: REPORT_ALLOWANCE,
  faulty_bike: {maxCount: 2, windowMs: DAY_MS},
};

type RideFacts = ReturnType<typeof collectFacts>;
export type RideEvaluation = ReturnType<typeof evaluateRide>;

/** `minCents` is what the ride costs without an allowance, so it can exceed `maxCents`. */
export function evaluateRide(
  context: SoakContext,
  state: FinalState,
  record: RideRecord,
) {
  const ride = collectFacts(context, state, record);
  const {id, operator, scenario, isWithinAllowance} = ride;
  const receipts = state.receipts.filter(({rideId}) => rideId === id);
  // A fee that syncs after the settlement has its own receipt.
  const [feeReceipts, timeReceipts] = partition(
    receipts,
    receipt => receipt.id === `${id}-fee`,
  );
  const settledAt = timeReceipts[0]?.createdAt ?? Infinity;
  const pricing = isInWindow(ride.createdAt, ride.freeWindows)
    ? {...ride.pricing, unlockFeeCents: 0}
    : ride.pricing;

  function calculateCents(billedMs: number, feeCents: number): number {
    const timeCents = calculateRideCents(pricing, billedMs);
    return feeReceipts.length > 0
      ? calculateTotalCents(timeCents, operator, timeReceipts) +
          calculateTotalCents(feeCents, operator, feeReceipts)
      : calculateTotalCents(timeCents + feeCents, operator, timeReceipts);
  }

  const isFree =
    !ride.hasOpened ||
    (isWithinAllowance &&
      (scenario === 'lost_unlock_reply' || scenario === 'faulty_bike'));
  return {
    ...ride,
    settledAt,
    paidCents: sumBy(receipts, receipt => getPaidCents(state, receipt)),
    waivedCents: sumBy(receipts, getWaivedCents),
    minCents: ride.hasOpened
      ? calculateCents(getMinBilledMs(ride), getMinFeeCents(ride))
      : 0,
    maxCents: isFree
      ? 0
      : calculateCents(getMaxBilledMs(ride, settledAt), getMaxFeeCents(ride)),
  };
}

function collectFacts(
  context: SoakContext,
  state: FinalState,
  ride: RideRecord,
) {
  const log = getLockLog(context, ride);
  const freeWindows = getFreeWindows(state, ride).filter(
    ({windowStart, windowEnd}) =>
      windowEnd > ride.createdAt && windowStart <= (log.at(-1)?.timeMs ?? 0),
  );
  const allowance = getAllowance(ride);
  const isWithinAllowance =
    !allowance ||
    context.rides.filter(
      other =>
        other.userId === ride.userId &&
        getAllowance(other) === allowance &&
        Math.abs(other.createdAt - ride.createdAt) < allowance.windowMs,
    ).length <= allowance.maxCount;
  const isEndedByRider = hasRiderEnded(ride.scenario, isWithinAllowance);
  // Rule 5 ends every other ride, and does not apply in booked time.
  const unusedAt = isEndedByRider
    ? ride.leftAt
    : Math.max(
        ride.leftAt + IDLE_DELAY_MS,
        ...freeWindows.map(({windowEnd}) => windowEnd),
      );
  return {
    ...ride,
    log,
    hasOpened: log.some(({isOpening}) => isOpening),
    freeWindows,
    allowance,
    isWithinAllowance,
    isEndedByRider,
    unusedAt,
    meterStoppedAt: unusedAt + (isEndedByRider ? 0 : TIMEOUT_MS),
  };
}

function getAllowance({scenario, clockStep, leftAt, syncedAt}: RideRecord) {
  // Rules 2 and 3: only the rider's report gives the time of such a jam.
  const isJamTimeUnknown =
    scenario === 'jam_at_end' &&
    syncedAt > leftAt &&
    (clockStep?.durationMs ?? 0) > MAX_CLOCK_LEAD_MS;
  return isJamTimeUnknown ? REPORT_ALLOWANCE : ALLOWANCES[scenario];
}

function hasRiderEnded(scenario: RideScenario, isWithinAllowance: boolean) {
  switch (scenario) {
    case 'dead_phone':
    case 'false_cancellation':
    case 'false_stuck_lock':
      return false;
    case 'unresponsive_lock':
    case 'lost_unlock_reply':
      return isWithinAllowance;
    default:
      return true;
  }
}

function getMaxBilledMs(ride: RideFacts, settledAt: number): number {
  const {createdAt, leftAt, clockOffsetMs, clockStep, freeWindows} = ride;
  // Rules 2 and 5: a lock that is left open costs until the server can tell that it is idle.
  const idleMs = ride.hasMotionSensor ? IDLE_DELAY_MS : Infinity;
  const openMs = getOpenMs(ride, leftAt + (ride.isEndedByRider ? 0 : idleMs));
  // Rule 3: a fast clock keeps the durations, but can shift them out of a booking's window.
  const shiftMs = freeWindows.length > 0 ? Math.max(0, clockOffsetMs) : 0;
  const stepMs = Math.abs(clockStep?.durationMs ?? 0);
  const maxDurationMs = settledAt === Infinity ? 0 : settledAt - createdAt;
  return Math.min(openMs + shiftMs + stepMs, maxDurationMs);
}

function getMinBilledMs(ride: RideFacts): number {
  const {createdAt, leftAt, clockOffsetMs, clockStep} = ride;
  // Rule 6: the ride settles before the server can learn how long it was.
  const isEndUnknown =
    ride.reachableAt > createdAt + TIMEOUT_MS &&
    (!ride.isEndedByRider || ride.syncedAt === Infinity);
  if (isEndUnknown || ride.scenario === 'undetectable_motion') {
    return 0;
  }
  const clockErrorMs =
    Math.max(0, clockOffsetMs) + Math.abs(clockStep?.durationMs ?? 0);
  return Math.max(0, getOpenMs(ride, leftAt) - clockErrorMs);
}

/** Rule 4: a lock that reports the parking area cancels a confirmed fee. */
function getMaxFeeCents(ride: RideFacts): number {
  return ride.isOutOfArea || ride.lockPositionFault
    ? ride.confirmedFeeCents
    : 0;
}

/** Rule 4: a confirmed fee does not depend on when the phone syncs. */
function getMinFeeCents(ride: RideFacts): number {
  const {fleet, leftAt, syncedAt} = ride;
  const isFeeDue =
    ride.scenario === 'normal_end' &&
    ride.isOutOfArea &&
    !ride.lockPositionFault &&
    !fleet.invalidTimesMs.some(
      timeMs => leftAt <= timeMs && timeMs <= syncedAt,
    );
  return isFeeDue ? ride.confirmedFeeCents : 0;
}

function getFreeWindows({bookings}: FinalState, ride: RideRecord) {
  const {userId} = ride;
  return bookings
    .filter(
      booking =>
        booking.isPaid &&
        booking.state !== 'cancelled' &&
        booking.fleetId === ride.fleet.id &&
        booking.riderUserIds.includes(userId) &&
        !booking.pendingUserIds.includes(userId),
    )
    .map(({id, windowStart, windowEnd, paidAt = 0, acceptedAtByUserId}) => ({
      bookingId: id,
      windowStart: Math.max(
        windowStart,
        paidAt,
        acceptedAtByUserId?.[userId] ?? 0,
      ),
      windowEnd,
    }));
}

function isInWindow(instantMs: number, windows: BookingWindow[]): boolean {
  return windows.some(
    ({windowStart, windowEnd}) =>
      windowStart <= instantMs && instantMs < windowEnd,
  );
}

/** The time before `untilMs` and outside `freeWindows` for which the lock was open. */
function getOpenMs({log, freeWindows}: RideFacts, untilMs: number): number {
  const instants = [
    ...log.map(({timeMs}) => timeMs),
    ...freeWindows.flatMap(({windowStart, windowEnd}) => [
      windowStart,
      windowEnd,
    ]),
  ]
    .map(instantMs => Math.min(instantMs, untilMs))
    .sort((left, right) => left - right);
  let openMs = 0;
  for (const [index, instantMs] of instants.entries()) {
    const entry = log.filter(({timeMs}) => timeMs <= instantMs).at(-1);
    if (entry?.isOpening && !isInWindow(instantMs, freeWindows)) {
      openMs += (instants[index + 1] ?? instantMs) - instantMs;
    }
  }
  return openMs;
}
