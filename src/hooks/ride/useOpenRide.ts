import type {Ride} from '../../../domain/schemas/ride';
import {selectOpenRide} from '../../redux/features/ride/selectors';
import {useAppSelector} from '../useStore';

/** The ride that is unlocking, active or paused, with its queued events applied. */
export function useOpenRide(): Ride | null {
  return useAppSelector(selectOpenRide);
}
