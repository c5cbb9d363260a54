import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {SyncBanners} from './active/SyncBanners';

export function NoRideView() {
  const {t} = useLocale();
  const openTab = useTabNavigation();
  return (
    <Screen title={t('ride.noRide.title')}>
      <SyncBanners />
      <EmptyState
        illustration="bike"
        title={t('ride.noRide.message')}
        action={{
          label: t('common.action.findBike'),
          onPress: () => openTab(ScreenName.Map),
        }}
      />
    </Screen>
  );
}
