import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {AppThunk, RootState} from '../../redux/store';
import {useAppDispatch, useAppSelector} from '../useStore';

export interface QueryEndpoint<Argument, Data> {
  initiate(
    argument: Argument,
    options: {subscriptionOptions: {pollingInterval: number}},
  ): AppThunk<{unsubscribe(): void}>;
  select(argument: NoInfer<Argument>): (state: RootState) => {data?: Data};
}

interface QueryOptions {
  /** False releases the subscriptions; data is returned until it expires. */
  isActive?: boolean;
  pollingIntervalMs?: number;
}

/**
 * The data of `endpoint` for each of `queryArguments`, which must be memoized.
 * RTK Query keeps a released entry for `keepUnusedDataFor`, so a change of
 * `queryArguments` starts only the queries that are new.
 */
export function useQueries<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  queryArguments: Argument[],
  {isActive = true, pollingIntervalMs = 0}: QueryOptions = {},
): (Data | undefined)[] {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscriptionOptions = {pollingInterval: pollingIntervalMs};
    const subscriptions = queryArguments.map(argument =>
      dispatch(endpoint.initiate(argument, {subscriptionOptions})),
    );
    return () => subscriptions.forEach(entry => entry.unsubscribe());
  }, [dispatch, endpoint, isActive, pollingIntervalMs, queryArguments]);

  const selectors = useMemo(
    () => queryArguments.map(argument => endpoint.select(argument)),
    [endpoint, queryArguments],
  );
  return useAppSelector(
    state => selectors.map(selectResult => selectResult(state).data),
    shallowEqual,
  );
}
