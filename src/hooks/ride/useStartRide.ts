import {useRef, useState} from 'react';
import type {Ride} from '../../../domain/schemas/ride';
import {
  convertToRequestFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {performRideAction} from '../../redux/features/ride/performRideAction';
import {startingChanged} from '../../redux/features/ride/rideAttemptSlice';
import {
  startRide,
  type StartRideRequest,
} from '../../redux/features/ride/rideSession';
import {selectIsStartingRide} from '../../redux/features/ride/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

export function useStartRide() {
  const dispatch = useAppDispatch();
  const pendingStart = useRef<Promise<Ride | null> | null>(null);
  const isStarting = useAppSelector(selectIsStartingRide);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  async function startRideAndUnlock(request: StartRideRequest) {
    dispatch(startingChanged(true));
    setFailure(null);
    try {
      const ride = await dispatch(startRide(request));
      dispatch(performRideAction({action: 'unlock'}, 'network'));
      return ride;
    } catch (error) {
      setFailure(convertToRequestFailure(error));
      return null;
    } finally {
      pendingStart.current = null;
      dispatch(startingChanged(false));
    }
  }

  return {
    /** Resolves when the unlock has begun, or with null after a failure. */
    startRide: (request: StartRideRequest) =>
      (pendingStart.current ??= startRideAndUnlock(request)),
    isStarting,
    failure,
  };
}
