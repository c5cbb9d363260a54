import {formatInstant} from '../../../domain/format';
import {getPauseDeadline} from '../../../domain/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import {Banner} from '../../components/Banner';

interface PauseDeadlineNoticeProps {
  ride: Ride;
}

export function PauseDeadlineNotice({ride}: PauseDeadlineNoticeProps) {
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
