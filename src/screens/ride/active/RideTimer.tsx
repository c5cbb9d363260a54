import type {RideMeter} from '../../../../domain/ride/rideMeter';
import {formatTimer} from '../../../../domain/ride/rideProgress';
import type {Ride} from '../../../../domain/schemas/ride';
import {TimerText} from '../../../components/layout/TimerText';
import type {ColorName, TextVariant} from '../../../constants/theme';
import {useRideMeterValue} from '../../../hooks/ride/useRideMeterValue';

interface RideTimerProps {
  ride: Ride;
  variant?: TextVariant;
  color?: ColorName;
}

/** A leaf component, so that each tick re-renders only this text. */
export function RideTimer({ride, ...textProps}: RideTimerProps) {
  return (
    <TimerText
      value={useRideMeterValue(ride, selectTimerText)}
      {...textProps}
    />
  );
}

function selectTimerText({ridingMs}: RideMeter): string {
  return formatTimer(ridingMs);
}
