import type {Ride} from '../../../domain/schemas/ride';
import {selectLatestRide} from '../../redux/features/ride/selectors';
import {useAppSelector} from '../useStore';

/** The open ride, or else the last finished one. */
export function useLatestRide(): Ride | null {
  return useAppSelector(selectLatestRide);
}
