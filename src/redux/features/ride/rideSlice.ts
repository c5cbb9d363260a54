import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MigrationManifest} from 'redux-persist';
import {z} from 'zod';
import type {RideAction} from '../../../../domain/schemas/lock';
import {
  type Ride,
  type RideEvent,
  rideEventSchema,
  rideSchema,
} from '../../../../domain/schemas/ride';
import type {RequestFailure} from '../../api/requestFailure';

export type RideEventAction =
  RideAction | 'report_fault' | 'report_lock_status';

interface QueuedRideEvent {
  id: string;
  rideId: string;
  action: RideEventAction;
  event: RideEvent;
  /** The estimate of the server's time. */
  queuedAt: number;
}

interface RejectedRideEvent {
  id: string;
  action: RideEventAction;
  failure: RequestFailure;
}

interface RideState {
  /** The newest ride as the server last reported it. */
  serverRide: Ride | null;
  /** Oldest first. */
  queuedEvents: QueuedRideEvent[];
  rejectedEvents: RejectedRideEvent[];
  /** The lock's time minus the phone's, measured at the last reply. */
  lockClockOffsetMs: number;
  /** The ride as it was before a command that the lock may have performed. */
  unconfirmedRide: Pick<Ride, 'id' | 'sequenceNumber'> | null;
  /** No position is sent to these shares, whether or not the server has revoked them yet. */
  stoppedShares: {id: string; isRevoked: boolean}[];
}

const initialState: RideState = {
  serverRide: null,
  queuedEvents: [],
  rejectedEvents: [],
  lockClockOffsetMs: 0,
  unconfirmedRide: null,
  stoppedShares: [],
};

const version1StateSchema = z.object({
  serverRide: rideSchema.nullable(),
  queuedEvents: z.array(
    z.looseObject({
      event: rideEventSchema,
      queuedAt: z.number().default(Number.MAX_SAFE_INTEGER),
    }),
  ),
});

export const rideMigrations: MigrationManifest = {
  2: state => state && {...state, ...version1StateSchema.parse(state)},
};

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    rideReceived(state, {payload: ride}: PayloadAction<Ride>) {
      if (state.serverRide && !isNewerRide(ride, state.serverRide)) {
        return;
      }
      if (ride.id !== state.serverRide?.id) {
        state.stoppedShares = [];
      }
      state.serverRide = ride;
    },
    /** Without this, a ride that the server has deleted would stay open on the phone. */
    rideNotFound(state, {payload: rideId}: PayloadAction<string>) {
      if (state.serverRide?.id === rideId) {
        state.serverRide = null;
      }
    },
    lockClockMeasured(state, {payload: offsetMs}: PayloadAction<number>) {
      state.lockClockOffsetMs = offsetMs;
    },
    unconfirmedRideChanged(
      state,
      {payload}: PayloadAction<RideState['unconfirmedRide']>,
    ) {
      state.unconfirmedRide = payload;
    },
    shareStopped(state, {payload: id}: PayloadAction<string>) {
      state.stoppedShares.push({id, isRevoked: false});
    },
    shareRevoked(state, {payload: id}: PayloadAction<string>) {
      for (const share of state.stoppedShares) {
        share.isRevoked ||= share.id === id;
      }
    },
    rideEventQueued(state, {payload}: PayloadAction<QueuedRideEvent>) {
      // The server responds to a `stuck_lock` by closing the lock, which the rider has now reopened.
      if (payload.action === 'resume') {
        state.queuedEvents = state.queuedEvents.filter(
          ({rideId, event}) =>
            rideId !== payload.rideId || event.kind !== 'stuck_lock',
        );
      }
      state.queuedEvents.push(payload);
    },
    rideEventSynced(state, {payload: eventId}: PayloadAction<string>) {
      state.queuedEvents = omitEvent(state.queuedEvents, eventId);
    },
    rideEventRejected(state, {payload}: PayloadAction<RejectedRideEvent>) {
      state.queuedEvents = omitEvent(state.queuedEvents, payload.id);
      state.rejectedEvents.push(payload);
    },
    rejectedEventDismissed(state, {payload: eventId}: PayloadAction<string>) {
      state.rejectedEvents = omitEvent(state.rejectedEvents, eventId);
    },
  },
});

/** Replies and snapshots arrive in any order. */
function isNewerRide(ride: Ride, storedRide: Ride): boolean {
  return ride.id === storedRide.id
    ? ride.revision > storedRide.revision
    : ride.createdAt >= storedRide.createdAt;
}

function omitEvent<Event extends {id: string}>(
  events: Event[],
  eventId: string,
): Event[] {
  return events.filter(({id}) => id !== eventId);
}

export const {
  rideReceived,
  rideNotFound,
  lockClockMeasured,
  unconfirmedRideChanged,
  shareStopped,
  shareRevoked,
  rideEventQueued,
  rideEventSynced,
  rideEventRejected,
  rejectedEventDismissed,
} = rideSlice.actions;
