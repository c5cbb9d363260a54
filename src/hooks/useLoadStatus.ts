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

const STATUS_PRECEDENCE: LoadStatus[] = ['offline', 'error', 'loading'];

export function combineStatuses(...statuses: LoadStatus[]): LoadStatus {
  return STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'ready';
}
