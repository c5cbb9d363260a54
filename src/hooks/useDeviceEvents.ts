import {useEffect} from 'react';
import {parseLink} from '../../domain/links';
import {watchAuthState, watchConnectivity} from '../redux/api/connection';
import {linkReceived} from '../redux/features/linkSlice';
import {useServices} from './useServices';
import {useAppDispatch} from './useStore';

/** Dispatches connectivity changes, Auth state changes and incoming links. */
export function useDeviceEvents(): void {
  const {links} = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => dispatch(watchConnectivity()), [dispatch]);
  useEffect(() => dispatch(watchAuthState()), [dispatch]);
  useEffect(
    () =>
      links.watchLinks(url => {
        const target = parseLink(url);
        if (target) {
          dispatch(linkReceived(target));
        }
      }),
    [dispatch, links],
  );
}
