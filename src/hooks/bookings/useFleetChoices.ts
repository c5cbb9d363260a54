import {sortBy} from 'es-toolkit';
import {sortFleetsByDistance} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import {
  selectLastChosenFleetId,
  selectViewBounds,
} from '../../redux/features/map/mapViewSlice';
import {useFleets} from '../map/useFleets';
import {useAppSelector} from '../useStore';

/** The preselected or last chosen fleet first, then the others by distance from the map's view. */
export function useFleetChoices(preselectedFleetId: string | undefined) {
  const viewBounds = useAppSelector(selectViewBounds);
  const {fleets} = useFleets(viewBounds, [preselectedFleetId]);
  const lastChosenFleetId = useAppSelector(selectLastChosenFleetId);
  const firstFleetId = preselectedFleetId ?? lastChosenFleetId;
  return sortBy(
    viewBounds
      ? sortFleetsByDistance(fleets, getBoundsCenter(viewBounds))
      : fleets,
    [({id}) => (id === firstFleetId ? 0 : 1)],
  );
}
