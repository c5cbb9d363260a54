import {uniq} from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Banner} from '../../../components/feedback/Banner';
import {useLocale} from '../../../components/useLocale';
import {getFailureMessage} from '../../../hooks/failureMessages';
import {useRideQueue} from '../../../hooks/ride/useRide';
import {useAppSelector} from '../../../hooks/useStore';
import {selectIsOnline} from '../../../redux/features/deviceSlice';
import type {RideEventAction} from '../../../redux/features/ride/rideSlice';

const EVENT_TEXTS: Record<RideEventAction, {noun: string; rejection: string}> =
  {
    unlock: {noun: 'unlock', rejection: 'We couldn’t record your unlock'},
    pause: {noun: 'pause', rejection: 'We couldn’t record your pause'},
    resume: {noun: 'resume', rejection: 'We couldn’t record your resume'},
    end: {
      noun: 'end of ride',
      rejection: 'We couldn’t record your end of ride',
    },
    cancel: {
      noun: 'cancellation',
      rejection: 'We couldn’t record your cancellation',
    },
    report_fault: {
      noun: 'problem report',
      rejection: 'We couldn’t record your problem report',
    },
    report_lock_status: {
      noun: 'lock status',
      rejection: 'We couldn’t record your lock status',
    },
  };

/** The ride events that wait to sync, and those that the server rejected. */
export function SyncBanners() {
  const locale = useLocale();
  const {queuedEvents, rejectedEvents, dismissRejectedEvent, syncEvents} =
    useRideQueue();
  const isOnline = useAppSelector(selectIsOnline);
  const queuedNouns = uniq(
    queuedEvents.map(({action}) => EVENT_TEXTS[action].noun),
  );

  return (
    <>
      {rejectedEvents.map(({id, action, failure}) => (
        <Banner
          key={id}
          tone="error"
          title={EVENT_TEXTS[action].rejection}
          message={getFailureMessage(locale, failure)}
          onDismiss={() => dismissRejectedEvent(id)}
        />
      ))}
      {queuedEvents.length > 0 && (
        <Banner
          icon={CloudOff}
          title="Waiting to sync"
          message={`Saved on this phone: ${queuedNouns.join(', ')}. The wait doesn’t change what you pay.`}
          action={
            isOnline ? {label: 'Sync now', onPress: syncEvents} : undefined
          }
        />
      )}
    </>
  );
}
