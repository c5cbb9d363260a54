import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {SyncNotices} from './SyncNotices';

export function NoRideView() {
  const openTab = useTabNavigation();
  return (
    <Screen title="Your ride">
      <SyncNotices />
      <EmptyState
        illustration="bike"
        title="No ride in progress"
        action={{label: 'Find a bike', onPress: () => openTab(ScreenName.Map)}}
      />
    </Screen>
  );
}
