import type {RideGeometry} from '../../../domain/schemas/ride';
import {selectRideGeometry} from '../../redux/features/ride/selectors';
import {useAppSelector} from '../useStore';

/** The boundary and parking areas cached for the latest ride; available offline. */
export function useRideGeometry(): RideGeometry | null {
  return useAppSelector(selectRideGeometry);
}
