import {isBikeHeldBy} from '../../../domain/ride/reservation';
import {
  getStartBlocker,
  type StartBlocker,
} from '../../../domain/ride/startRequirements';
import type {Bike, Fleet} from '../../../domain/schemas/fleet';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {useReservation} from '../reservations/useReservation';
import {useOpenRide} from '../ride/useRide';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';

export type AppStartBlocker =
  StartBlocker | 'ride_in_progress' | 'no_connection';

interface StartBlockerInput {
  bike: Bike | null | undefined;
  fleet: Fleet | undefined;
  isBooked: boolean;
  nowMs: number;
}

/** Until `bike` and `fleet` have loaded, their requirements are left to the server. */
export function useStartBlocker({
  bike,
  fleet,
  ...conditions
}: StartBlockerInput): AppStartBlocker | null {
  const user = useUser();
  const hasOpenRide = useOpenRide() !== null;
  const isOnline = useAppSelector(selectIsOnline);
  const reservation = useReservation();

  if (hasOpenRide) {
    return 'ride_in_progress';
  }
  if (!isOnline) {
    return 'no_connection';
  }
  if (!bike || !fleet) {
    return null;
  }
  const isReservedByUser = isBikeHeldBy(bike, reservation);
  return getStartBlocker({...conditions, user, fleet, bike, isReservedByUser});
}
