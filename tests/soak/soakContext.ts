import type {BookingDraft} from '../../domain/callables/bookings';
import type {Bike, Operator} from '../../domain/schemas/fleet';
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
  operator: Operator;
  bikes: Bike[];
}

/** A booking as its organizer knows it. */
export interface BookingRecord {
  id: string;
  organizerId: string;
  fleet: SoakFleet;
  draft: BookingDraft;
  windowStart: number;
  windowEnd: number;
  isCancelled: boolean;
}

/** A ride as its rider knows it. */
export interface RideRecord {
  id: string;
  userId: string;
  fleet: SoakFleet;
  bleId: string;
  booking: BookingRecord | null;
  confirmedFeeCents: number;
}

export type SoakContext = ReturnType<typeof createSoakContext>;

/** What the run records outside the database, for the invariants and the report. */
export function createSoakContext(server: TestServer, options: SoakOptions) {
  const countsByName = new Map<string, number>();
  const getCount = (name: string) => countsByName.get(name) ?? 0;
  return {
    server,
    options,
    rides: [] as RideRecord[],
    bookings: [] as BookingRecord[],
    getCount,
    incrementCount(name: string) {
      countsByName.set(name, getCount(name) + 1);
    },
  };
}
