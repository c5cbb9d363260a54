import {skipToken} from '@reduxjs/toolkit/query';
import {isRideUnderway} from '../../../domain/ride/rideState';
import {useWatchActiveSharesQuery} from '../../redux/api/locationSharesApi';
import {useListener} from '../useListener';
import {useOpenRide} from './useRide';

/** The shares of the ride that is underway. The value is undefined without one. */
export function useActiveShares() {
  const ride = useOpenRide();
  return useListener(
    useWatchActiveSharesQuery(
      ride && isRideUnderway(ride)
        ? {userId: ride.userId, rideId: ride.id}
        : skipToken,
    ),
  );
}
