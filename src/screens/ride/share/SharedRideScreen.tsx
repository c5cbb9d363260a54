import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {
  useRouteParams,
  useTabNavigation,
} from '../../../hooks/useAppNavigation';
import {useListener} from '../../../hooks/useListener';
import {useWatchLocationShareQuery} from '../../../redux/api/locationSharesApi';
import {ScreenName} from '../../../routes/screenName';
import {SharedPosition} from './SharedPosition';

export function SharedRideScreen() {
  const {t} = useLocale();
  const openTab = useTabNavigation();
  const {shareId} = useRouteParams<ScreenName.SharedRide>();
  const shareQuery = useWatchLocationShareQuery(shareId);
  // `share` is null once it has ended, because the rules then deny the viewer's read.
  const {value: share, status, retry} = useListener(shareQuery);

  return (
    <Screen
      title={t('ride.sharedRide.title')}
      isScrollable={!share?.active}
      isPadded>
      <AsyncContent
        status={status}
        hasContent={share !== undefined}
        onRetry={retry}>
        {share?.active ? (
          <SharedPosition share={share} />
        ) : (
          <EmptyState
            illustration="location"
            title={t('ride.sharedRide.ended.title')}
            message={t('ride.sharedRide.ended.message')}
            action={{
              label: t('common.action.backToMap'),
              onPress: () => openTab(ScreenName.Map),
            }}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
