import MapPin from 'lucide-react-native/icons/map-pin';
import {coversPosition} from '../../../../domain/geo/cells';
import type {Locale} from '../../../../domain/localization/locale';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Banner} from '../../../components/feedback/Banner';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {getFailureMessage} from '../../../hooks/failureMessages';
import type {EndRideFlow} from '../../../hooks/ride/useEndRide';
import {useRideGeometry} from '../../../hooks/ride/useRide';
import {useMoneyFormat} from '../../../hooks/useUser';
import {RideHelpButton} from '../help/RideHelpScreen';
import {StuckLockButton} from '../LockAttemptButtons';
import {LockProgress} from '../LockProgress';
import {ParkingCard} from '../map/ParkingCard';
import {FaultWaiverOffer} from './FaultSteps';

export function UnknownPositionStep({setIsAtBike}: EndRideFlow) {
  const {t} = useLocale();
  return (
    <Screen
      title={t('ride.end.title')}
      footer={
        <>
          <Button
            label={t('ride.end.unknownPosition.atBike')}
            onPress={() => setIsAtBike(true)}
          />
          <Button
            variant="secondary"
            size="compact"
            label={t('ride.end.unknownPosition.notAtBike')}
            onPress={() => setIsAtBike(false)}
          />
        </>
      }>
      <LockProgress
        icon={MapPin}
        title={t('ride.end.unknownPosition.title')}
        message={t('ride.end.unknownPosition.message')}
      />
    </Screen>
  );
}

export function ForbiddenLocationStep(
  flow: EndRideFlow & {step: 'outside_boundary' | 'no_parking_zone'},
) {
  const locale = useLocale();
  const {t} = locale;
  const {ride, step, location, lock, keepRiding, pauseRide} = flow;
  const isPaused = ride.state === 'paused';

  return (
    <Screen
      title={t('ride.end.title')}
      headerRight={<RideHelpButton />}
      footer={
        <>
          <Button label={t('ride.end.keepRiding')} onPress={keepRiding} />
          {!isPaused && (
            <ButtonRow>
              <Button
                variant="secondary"
                size="compact"
                label={t('ride.end.pauseRide')}
                onPress={pauseRide}
              />
              <StuckLockButton lock={lock} />
            </ButtonRow>
          )}
        </>
      }
      onBack={keepRiding}>
      <Banner
        tone="error"
        title={t('ride.end.forbidden.title')}
        message={
          isPaused
            ? t(`ride.end.forbidden.pausedMessage.${step}`)
            : getFailureMessage(locale, {reason: step})
        }
      />
      <FaultWaiverOffer {...flow} />
      <ParkingCard ride={ride} endLocation={location} />
    </Screen>
  );
}

export function OutOfAreaStep(flow: EndRideFlow) {
  const locale = useLocale();
  const {t} = locale;
  const {ride, location, lock, confirmFee, keepRiding} = flow;
  const fee = useMoneyFormat()(ride.outOfAreaFeeCents);
  const geometry = useRideGeometry();
  // Outside the cached cells, only the server can test the position against the parking areas.
  const isFeeCertain =
    (geometry && location && coversPosition(geometry, location.position)) ||
    lock.attempt?.transport === 'network';

  return (
    <Screen
      title={t('ride.end.title')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('ride.end.outOfArea.acceptFee', {fee})}
            onPress={confirmFee}
          />
          <Button label={t('ride.end.keepRiding')} onPress={keepRiding} />
        </>
      }
      onBack={keepRiding}>
      <Banner
        tone="warning"
        {...describeFee(locale, ride, fee, isFeeCertain)}
      />
      {ride.payerUserId !== ride.userId && (
        <Text color="textSecondary">
          {t('ride.end.outOfArea.organizerPays')}
        </Text>
      )}
      <FaultWaiverOffer {...flow} />
      <ParkingCard ride={ride} endLocation={location} />
    </Screen>
  );
}

function describeFee(
  {t}: Locale,
  {operator, state}: Ride,
  fee: string,
  isCertain: boolean,
) {
  const addsTax = operator.taxRatePct > 0 && !operator.pricesIncludeTax;
  if (!isCertain) {
    return {
      title: t('ride.end.outOfArea.uncertainTitle'),
      message: addsTax
        ? t('ride.end.outOfArea.uncertainFeePlusTax', {fee})
        : t('ride.end.outOfArea.uncertainFee', {fee}),
    };
  }
  return {
    title:
      state === 'paused'
        ? t('ride.end.outOfArea.pausedTitle')
        : t('ride.end.outOfArea.title'),
    message: addsTax
      ? t('ride.end.outOfArea.feePlusTax', {fee})
      : t('ride.end.outOfArea.fee', {fee}),
  };
}
