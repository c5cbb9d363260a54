import {formatInstant} from '../../../../domain/localization/format';
import {getPauseDeadline} from '../../../../domain/ride/rideState';
import type {Ride} from '../../../../domain/schemas/ride';
import {Banner} from '../../../components/feedback/Banner';

interface PauseDeadlineBannerProps {
  ride: Ride;
}

export function PauseDeadlineBanner({ride}: PauseDeadlineBannerProps) {
  const deadline = getPauseDeadline(ride);
  if (!ride.hasPauseWarning || deadline === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={`This ride ends at ${formatInstant(deadline, 'time', ride.timezone)} unless you resume it.`}
    />
  );
}
