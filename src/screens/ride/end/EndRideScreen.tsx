import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useEffect, useEffectEvent} from 'react';
import {isRideUnderway} from '../../../../domain/ride/rideState';
import type {Ride} from '../../../../domain/schemas/ride';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {type EndRideFlow, useEndRide} from '../../../hooks/ride/useEndRide';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {useRideEndTransition} from '../../../hooks/ride/useRideEndTransition';
import {useRouteParams} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {selectIsLockStateUnknown} from '../../../redux/features/ride/selectors';
import type {ScreenName} from '../../../routes/screenName';
import {ActiveRideScreen} from '../active/ActiveRideScreen';
import {RideHelpButton} from '../help/RideHelpScreen';
import {LockAttemptBanner} from '../LockAttemptBanner';
import {LockAttemptButtons} from '../LockAttemptButtons';
import {LockProgress} from '../LockProgress';
import {EndPhotoStep} from './EndPhotoStep';
import {
  FaultStep,
  FaultWaiverOffer,
  FaultWaiverUnavailableStep,
} from './FaultSteps';
import {
  ForbiddenLocationStep,
  OutOfAreaStep,
  UnknownPositionStep,
} from './LocationSteps';

export function EndRideScreen() {
  const ride = useLatestRide();
  useRideEndTransition(ride);
  return ride && isRideUnderway(ride) ? (
    <EndRideSteps ride={ride} />
  ) : (
    <ActiveRideScreen />
  );
}

interface EndRideStepsProps {
  ride: Ride;
}

function EndRideSteps({ride}: EndRideStepsProps) {
  const {t} = useLocale();
  const flow = useEndRide(ride);
  const params = useRouteParams<ScreenName.EndRide>();
  const acceptWaiver = useEffectEvent(flow.acceptWaiver);
  // Help can return to this screen with new `params` while it is mounted.
  useEffect(() => {
    if (params?.hasFault) {
      acceptWaiver();
    }
  }, [params]);

  switch (flow.step) {
    case 'locating':
      return (
        <Screen title={t('ride.end.title')}>
          <LockProgress
            icon={MapPin}
            title={t('ride.end.locating.title')}
            message={t('ride.end.locating.message')}
            isPending
          />
        </Screen>
      );
    case 'position_unknown':
      return <UnknownPositionStep {...flow} />;
    case 'outside_boundary':
    case 'no_parking_zone':
      return <ForbiddenLocationStep {...flow} step={flow.step} />;
    case 'out_of_area_fee_unconfirmed':
      return <OutOfAreaStep {...flow} />;
    case 'photo':
      return (
        <EndPhotoStep
          {...flow}
          waiverOffer={<FaultWaiverOffer {...flow} />}
          onEnd={flow.endRide}
        />
      );
    case 'fault':
      return <FaultStep {...flow} />;
    case 'fault_waiver_unavailable':
      return <FaultWaiverUnavailableStep {...flow} />;
    case 'locking':
      return <LockingStep {...flow} />;
  }
}

function LockingStep({lock}: EndRideFlow) {
  const {t} = useLocale();
  const isLockStateUnknown = useAppSelector(selectIsLockStateUnknown);
  const failureTitle = isLockStateUnknown
    ? t('ride.lock.checking')
    : t('ride.end.locking.failureTitle');

  return (
    <Screen
      title={t('ride.end.title')}
      headerRight={<RideHelpButton />}
      footer={<LockAttemptButtons lock={lock} />}>
      <LockAttemptBanner lock={lock} />
      <LockProgress
        icon={LockOpen}
        title={
          lock.attempt?.isPending
            ? t('ride.end.locking.pendingTitle')
            : failureTitle
        }
        message={t('ride.end.locking.message')}
        isPending={isLockStateUnknown}
      />
    </Screen>
  );
}
