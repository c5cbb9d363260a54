import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {RideEventAction} from '../../../../domain/ride/rideState';
import {Banner} from '../../../components/feedback/Banner';
import {getFailureMessage} from '../../../constants/refusalMessages';
import {useRideQueue} from '../../../hooks/ride/useRide';
import {useAppSelector} from '../../../hooks/useStore';
import {selectIsOnline} from '../../../redux/features/deviceSlice';

const EVENT_NOUNS: Record<RideEventAction, string> = {
  unlock: 'unlock',
  pause: 'pause',
  resume: 'resume',
  end: 'end of ride',
  cancel: 'cancellation',
  report_fault: 'problem report',
};

/** The ride events that wait to sync, and those that the server rejected. */
export function SyncBanners() {
  const {queuedEvents, rejectedEvents, dismissRejectedEvent, syncEvents} =
    useRideQueue();
  const isOnline = useAppSelector(selectIsOnline);
  const queuedNouns = queuedEvents.map(({action}) => EVENT_NOUNS[action]);

  return (
    <>
      {rejectedEvents.map(({id, action, failure}) => (
        <Banner
          key={id}
          tone="error"
          title={`We couldn’t record your ${EVENT_NOUNS[action]}`}
          message={getFailureMessage(failure)}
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
