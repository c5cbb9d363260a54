import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RideEventAction} from '../../../../domain/ride/rideState';
import type {Ride, RideEvent} from '../../../../domain/schemas/ride';
import type {RequestFailure} from '../../api/requestFailure';

interface QueuedRideEvent {
  id: string;
  rideId: string;
  action: RideEventAction;
  event: RideEvent;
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
  /** The lock's time less the phone's, measured at the last reply. */
  lockClockOffsetMs: number;
}

const initialState: RideState = {
  serverRide: null,
  queuedEvents: [],
  rejectedEvents: [],
  lockClockOffsetMs: 0,
};

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    rideReceived(state, {payload: ride}: PayloadAction<Ride>) {
      if (!state.serverRide || isNewerRide(ride, state.serverRide)) {
        state.serverRide = ride;
      }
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
    rideEventQueued(state, {payload}: PayloadAction<QueuedRideEvent>) {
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
  rideEventQueued,
  rideEventSynced,
  rideEventRejected,
  rejectedEventDismissed,
} = rideSlice.actions;
