import {useWatchIsFirestoreConnectedQuery} from '../../redux/api/fleetsApi';
import {useListener} from '../useListener';

/** Also false when the phone has a network over which Firestore cannot connect. */
export function useIsFeedOnline(): boolean {
  const {value, status} = useListener(useWatchIsFirestoreConnectedQuery());
  return status !== 'offline' && value !== false;
}
