import {useWatchLocationShareQuery} from '../../redux/api/locationSharesApi';
import type {ScreenName} from '../../routes/screenName';
import {useRouteParams} from '../useAppNavigation';
import {useListener} from '../useListener';

/** The value is null once the share has ended, because the viewer may no longer read it. */
export function useSharedRide() {
  const {shareId} = useRouteParams<ScreenName.SharedRide>();
  return useListener(useWatchLocationShareQuery(shareId));
}
