import {formatInstant} from '../../../../domain/localization/format';
import {
  getTimeoutDeadline,
  isPausedWhileIdle,
} from '../../../../domain/ride/rideTimeouts';
import type {Ride} from '../../../../domain/schemas/ride';
import {Banner} from '../../../components/feedback/Banner';
import {useLocale} from '../../../components/useLocale';

interface PauseBannerProps {
  ride: Ride;
}

/** Explains a pause that the server made, or that is about to end the ride. */
export function PauseBanner({ride}: PauseBannerProps) {
  const locale = useLocale();
  const {t} = locale;
  const isIdle = isPausedWhileIdle(ride);
  if (ride.state !== 'paused' || !(isIdle || ride.hasTimeoutWarning)) {
    return null;
  }
  const endTime = formatInstant(
    locale,
    getTimeoutDeadline(ride),
    'weekdayTime',
    ride.timezone,
  );
  return (
    <Banner
      tone="warning"
      title={isIdle ? t('ride.active.idlePauseTitle') : undefined}
      message={t('ride.active.pauseTimeout', {endTime})}
    />
  );
}
