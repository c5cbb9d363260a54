import {skipToken} from '@reduxjs/toolkit/query';
import {isRideUnderway} from '../../../domain/ride/rideState';
import {useWatchActiveSharesQuery} from '../../redux/api/locationSharesApi';
import {selectStoppedShares} from '../../redux/features/ride/selectors';
import {useListener} from '../useListener';
import {useAppSelector} from '../useStore';
import {useOpenRide} from './useRide';

/** The shares of the ride that is underway, excluding `stoppedShares`. Undefined without a ride. */
export function useActiveShares() {
  const ride = useOpenRide();
  const stoppedShares = useAppSelector(selectStoppedShares);
  const shares = useListener(
    useWatchActiveSharesQuery(
      ride && isRideUnderway(ride)
        ? {userId: ride.userId, rideId: ride.id}
        : skipToken,
    ),
  );
  return {
    ...shares,
    value: shares.value?.filter(
      share => !stoppedShares.some(({id}) => id === share.id),
    ),
  };
}
