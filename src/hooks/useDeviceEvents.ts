import {useEffect} from 'react';
import {parseLink} from '../../domain/links';
import {watchAuthState, watchConnectivity} from '../redux/api/connection';
import {linkReceived} from '../redux/features/linkSlice';
import {useServices} from './useServices';
import {useAppDispatch} from './useStore';

/** Feeds connectivity, the Auth state and incoming links into the store. */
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
