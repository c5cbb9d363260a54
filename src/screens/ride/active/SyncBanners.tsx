import {uniq} from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Banner} from '../../../components/feedback/Banner';
import {useLocale} from '../../../components/useLocale';
import {getFailureMessage} from '../../../hooks/failureMessages';
import {useRideQueue} from '../../../hooks/ride/useRide';
import {useAppSelector} from '../../../hooks/useStore';
import {selectIsOnline} from '../../../redux/features/deviceSlice';

/** The ride events that wait to sync, and those that the server rejected. */
export function SyncBanners() {
  const locale = useLocale();
  const {t} = locale;
  const {queuedEvents, rejectedEvents, dismissRejectedEvent, syncEvents} =
    useRideQueue();
  const isOnline = useAppSelector(selectIsOnline);
  const queuedEventNames = uniq(
    queuedEvents.map(({action}) => t(`ride.sync.eventName.${action}`)),
  );

  return (
    <>
      {rejectedEvents.map(({id, action, failure}) => (
        <Banner
          key={id}
          tone="error"
          title={t(`ride.sync.rejectedTitle.${action}`)}
          message={getFailureMessage(locale, failure)}
          onDismiss={() => dismissRejectedEvent(id)}
        />
      ))}
      {queuedEvents.length > 0 && (
        <Banner
          icon={CloudOff}
          title={t('ride.sync.queuedTitle')}
          message={t('ride.sync.queuedMessage', {
            events: queuedEventNames.join(', '),
          })}
          action={
            isOnline
              ? {label: t('ride.sync.syncNow'), onPress: syncEvents}
              : undefined
          }
        />
      )}
    </>
  );
}
