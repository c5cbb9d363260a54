import {useCallback} from 'react';
import type {LoadStatus} from '../components/types';
import {
  listenerRetryRequested,
  type ListenerState,
} from '../redux/api/listeners';
import {useLoadStatus} from './useLoadStatus';
import {useAppDispatch} from './useStore';

export interface Listener<Value> {
  /** Undefined until it has loaded; the last value while offline or failed. */
  value: Value | undefined;
  status: LoadStatus;
  retry(): void;
}

/** Takes the result of a listener endpoint's query hook. */
export function useListener<
  Result extends {currentData?: ListenerState<unknown>},
>({
  currentData,
}: Result): Listener<Required<NonNullable<Result['currentData']>>['value']> {
  const dispatch = useAppDispatch();
  const value = currentData?.value;
  const status = useLoadStatus({
    hasLoaded: value !== undefined,
    hasFailed: currentData?.hasFailed ?? false,
  });
  const retry = useCallback(() => {
    dispatch(listenerRetryRequested());
  }, [dispatch]);
  return {value, status, retry};
}
