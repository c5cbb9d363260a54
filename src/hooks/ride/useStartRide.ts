import {useRef, useState} from 'react';
import type {Ride} from '../../../domain/schemas/ride';
import {
  convertToRequestFailure,
  type RequestFailure,
} from '../../redux/api/requestFailure';
import {performRideAction} from '../../redux/features/ride/performRideAction';
import {
  startRide,
  type StartRideRequest,
} from '../../redux/features/ride/rideSession';
import {useAppDispatch} from '../useStore';

export function useStartRide() {
  const dispatch = useAppDispatch();
  const pendingStart = useRef<Promise<Ride | null> | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  async function startAndUnlock(request: StartRideRequest) {
    setIsStarting(true);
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
      setIsStarting(false);
    }
  }

  return {
    /** Resolves when the unlock has begun, or with null after a failure. */
    startRide: (request: StartRideRequest) =>
      (pendingStart.current ??= startAndUnlock(request)),
    isStarting,
    failure,
  };
}
