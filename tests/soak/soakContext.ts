import type {BookingDraft} from '../../domain/callables/bookings';
import type {Bike, Operator} from '../../domain/schemas/fleet';
import type {Pricing} from '../../domain/schemas/pricing';
import type {TestServer} from '../support/server/server';

export interface SoakOptions {
  riderCount: number;
  /** Rides plus bookings that the server accepts. */
  tripCount: number;
  /** The riders that have a request in flight at one time. */
  concurrency: number;
  /** The fraction of processor, gateway and SMTP calls that get a fault. */
  faultRate: number;
  seed: string;
}

export interface SoakFleet {
  id: string;
  /** An operator edit replaces these two. */
  operator: Operator;
  pricing: Pricing;
  bikes: Bike[];
  /** The time of each step in which its documents were invalid. */
  invalidTimesMs: number[];
}

/** A booking as its organizer knows it. */
export interface BookingRecord {
  id: string;
  organizerId: string;
  fleet: SoakFleet;
  /** As of the request. */
  operator: Operator;
  draft: BookingDraft;
  windowStart: number;
  windowEnd: number;
  isCancelled: boolean;
}

export type RideScenario =
  | 'normal_end'
  | 'unsynced_end'
  | 'no_unlock'
  | 'jam_at_unlock'
  | 'jam_at_end'
  | 'unresponsive_lock'
  | 'lost_unlock_reply'
  | 'faulty_bike'
  | 'dead_phone'
  | 'undetectable_motion'
  | 'false_cancellation'
  | 'false_stuck_lock';

export type PositionFault =
  'missing' | 'zero' | 'frozen' | 'off_by_150_m' | 'off_by_600_m';

/** What really happened in a ride, by the true clock. The time of an event that has not happened is Infinity. */
export interface RideRecord {
  id: string;
  userId: string;
  fleet: SoakFleet;
  /** These two are as of `createdAt`. */
  operator: Operator;
  pricing: Pricing;
  bleId: string;
  booking: BookingRecord | null;
  scenario: RideScenario;
  createdAt: number;
  /** When the rider stopped using the bike. */
  leftAt: number;
  /** When the phone had sent its last event. */
  syncedAt: number;
  /** The lock has no coverage before this time. */
  reachableAt: number;
  /** Since when a lock that was left open has been working and has reported being stationary. */
  closableAt: number;
  /** The last injected fault of a gateway call to the open lock, or 0. */
  lastGatewayFaultAt: number;
  /** The error of the lock's clock at `createdAt`. */
  clockOffsetMs: number;
  /** The lock's clock moved by `durationMs` after `entryCount` log entries. */
  clockStep: {entryCount: number; durationMs: number} | null;
  lockPositionFault: PositionFault | null;
  hasMotionSensor: boolean;
  wasClosedInMotion: boolean;
  isOutOfArea: boolean;
  confirmedFeeCents: number;
}

export type SoakContext = ReturnType<typeof createSoakContext>;

/** What the run records outside the database, for the invariants and the report. */
export function createSoakContext(server: TestServer, options: SoakOptions) {
  const countsByGroup: Record<string, Record<string, number>> = {};
  return {
    server,
    options,
    rides: [] as RideRecord[],
    bookings: [] as BookingRecord[],
    /** 0 until the processor's outage starts. */
    outageEndsAt: 0,
    getCurrentTimeMs: server.clock.getCurrentTimeMs,
    countsByGroup,
    incrementCount(group: string, name: string) {
      const counts = (countsByGroup[group] ??= {});
      counts[name] = (counts[name] ?? 0) + 1;
    },
  };
}

/** The ride's entries in its lock's own log, each with its true time. */
export function getLockLog(
  {server}: SoakContext,
  {id, bleId, clockOffsetMs, clockStep}: RideRecord,
) {
  return server.lockGateway
    .getLock(bleId)
    .getLog()
    .filter(entry => entry.rideId === id)
    .map(({action, transport, lockTimeMs}, index) => {
      const stepMs =
        clockStep && index >= clockStep.entryCount ? clockStep.durationMs : 0;
      return {
        action,
        transport,
        isOpening: action === 'unlock' || action === 'resume',
        timeMs: lockTimeMs - clockOffsetMs - stepMs,
      };
    });
}

export function isLockOpen(context: SoakContext, ride: RideRecord): boolean {
  return getLockLog(context, ride).at(-1)?.isOpening ?? false;
}
