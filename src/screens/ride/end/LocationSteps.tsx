import MapPin from 'lucide-react-native/icons/map-pin';
import {coversPosition} from '../../../../domain/geo/cells';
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

const PAUSED_BIKE_MESSAGES = {
  outside_boundary:
    'The bike is paused outside this fleet’s area. Resume and ride it back inside.',
  no_parking_zone:
    'The bike is paused in a no-parking zone. Resume and move it to an allowed spot.',
};

export function UnknownPositionStep({setIsAtBike}: EndRideFlow) {
  return (
    <Screen
      title="End ride"
      footer={
        <>
          <Button label="I’m at the bike" onPress={() => setIsAtBike(true)} />
          <Button
            variant="secondary"
            size="compact"
            label="I’m somewhere else"
            onPress={() => setIsAtBike(false)}
          />
        </>
      }>
      <LockProgress
        icon={MapPin}
        title="Are you at the bike?"
        message="We don’t know where it was locked. If you’re next to it, we’ll use your location."
      />
    </Screen>
  );
}

export function ForbiddenLocationStep(
  flow: EndRideFlow & {step: keyof typeof PAUSED_BIKE_MESSAGES},
) {
  const locale = useLocale();
  const {ride, step, location, lock, keepRiding, pauseRide} = flow;
  const isPaused = ride.state === 'paused';

  return (
    <Screen
      title="End ride"
      headerRight={<RideHelpButton />}
      footer={
        <>
          <Button label="Keep riding" onPress={keepRiding} />
          {!isPaused && (
            <ButtonRow>
              <Button
                variant="secondary"
                size="compact"
                label="Pause ride"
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
        title="You can’t end your ride here"
        message={
          isPaused
            ? PAUSED_BIKE_MESSAGES[step]
            : getFailureMessage(locale, {reason: step})
        }
      />
      <FaultWaiverOffer {...flow} />
      <ParkingCard ride={ride} endLocation={location} />
    </Screen>
  );
}

export function OutOfAreaStep(flow: EndRideFlow) {
  const {ride, location, lock, confirmFee, keepRiding} = flow;
  const fee = useMoneyFormat()(ride.outOfAreaFeeCents);
  const geometry = useRideGeometry();
  // Outside the cached cells, only the server can test the position against the parking areas.
  const isFeeCertain =
    (geometry && location && coversPosition(geometry, location.position)) ||
    lock.attempt?.transport === 'network';

  return (
    <Screen
      title="End ride"
      footer={
        <>
          <Button
            variant="secondary"
            label={`Accept ${fee} fee`}
            onPress={confirmFee}
          />
          <Button label="Keep riding" onPress={keepRiding} />
        </>
      }
      onBack={keepRiding}>
      <Banner tone="warning" {...describeFee(ride, fee, isFeeCertain)} />
      {ride.payerUserId !== ride.userId && (
        <Text color="textSecondary">
          The booking’s organizer pays this fee.
        </Text>
      )}
      <FaultWaiverOffer {...flow} />
      <ParkingCard ride={ride} endLocation={location} />
    </Screen>
  );
}

function describeFee({operator, state}: Ride, fee: string, isCertain: boolean) {
  const addsTax = operator.taxRatePct > 0 && !operator.pricesIncludeTax;
  if (!isCertain) {
    return {
      title: 'You may not be in a parking area',
      message: addsTax
        ? `Ending here may add a ${fee} out-of-area fee plus tax.`
        : `Ending here may add a ${fee} out-of-area fee.`,
    };
  }
  return {
    title:
      state === 'paused'
        ? 'The bike isn’t in a parking area'
        : 'You’re not in a parking area',
    message: addsTax
      ? `Ending here adds a ${fee} out-of-area fee plus tax.`
      : `Ending here adds a ${fee} out-of-area fee.`,
  };
}
