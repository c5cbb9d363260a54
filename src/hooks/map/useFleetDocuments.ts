import {useEffect, useEffectEvent, useId, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {
  setVisibleCells,
  useWatchIsFirestoreConnectedQuery,
} from '../../redux/api/fleetsApi';
import {selectStoredSnapshots} from '../../redux/features/map/mapCacheSlice';
import {
  selectFeedEntries,
  type SourceName,
} from '../../redux/features/map/mapFeedSlice';
import {useListener} from '../useListener';
import {useLoadStatus} from '../useLoadStatus';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';

/**
 * The live documents of `source` for `keys`, or their stored copy until the server
 * responds. With `isActive` false, the listeners close after their delay.
 */
export function useFleetDocuments<Source extends SourceName>(
  source: Source,
  keys: string[],
  isActive = true,
) {
  useVisibleCells(source, isActive ? keys : []);
  const connection = useListener(
    useWatchIsFirestoreConnectedQuery(useUser().id),
  );
  // `connection.value` is false on a network over which Firestore cannot connect.
  const isOnline =
    connection.status !== 'offline' && connection.value !== false;

  const entries = useAppSelector(
    state => selectFeedEntries(state, source, keys),
    shallowEqual,
  );
  const pendingKeys = keys.filter((_, index) => !entries[index]?.documents);
  const storedSnapshots = useAppSelector(
    state => selectStoredSnapshots(state, source, pendingKeys),
    shallowEqual,
  );
  const status = useLoadStatus({
    hasLoaded: pendingKeys.length === 0,
    hasFailed: entries.some(entry => entry?.hasFailed),
  });

  const snapshots = useMemo(
    () => [
      ...entries.flatMap(entry =>
        entry?.documents
          ? [
              {
                documents: entry.documents,
                isStale: !isOnline || entry.hasFailed,
              },
            ]
          : [],
      ),
      ...storedSnapshots.map(({documents}) => ({documents, isStale: true})),
    ],
    [entries, isOnline, storedSnapshots],
  );
  const documents = useMemo(
    () => snapshots.flatMap(snapshot => snapshot.documents),
    [snapshots],
  );
  return {
    snapshots,
    documents,
    status: isOnline ? status : 'offline',
    retry: connection.retry,
  };
}

function useVisibleCells(source: SourceName, keys: string[]): void {
  const dispatch = useAppDispatch();
  const viewId = useId();
  // Callers need not memoize `keys`.
  const serializedKeys = JSON.stringify(keys);
  const showCells = useEffectEvent(() =>
    dispatch(setVisibleCells(viewId, {source, keys})),
  );

  useEffect(() => {
    showCells();
    return () => dispatch(setVisibleCells(viewId, {source, keys: []}));
  }, [dispatch, serializedKeys, source, viewId]);
}
