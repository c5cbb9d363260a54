import type {LoadStatus} from '../components/types';
import {selectIsOnline} from '../redux/features/deviceSlice';
import {useAppSelector} from './useStore';

export function useLoadStatus({
  hasLoaded,
  hasFailed,
}: {
  hasLoaded: boolean;
  hasFailed: boolean;
}): LoadStatus {
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return 'offline';
  }
  if (hasFailed) {
    return 'error';
  }
  return hasLoaded ? 'ready' : 'loading';
}
