import {formatTimer} from '../../../domain/ride/rideProgress';
import {SECOND_MS} from '../../../domain/time';
import {TimerText} from '../../components/layout/TimerText';
import {useLocale} from '../../components/useLocale';
import type {TextVariant} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';

interface ReservationCountdownProps {
  expiresAt: number;
  variant: TextVariant;
}

/** A leaf component, so that each tick re-renders only the digits. */
export function ReservationCountdown({
  expiresAt,
  variant,
}: ReservationCountdownProps) {
  const {t} = useLocale();
  const nowMs = useCurrentTime(SECOND_MS);
  const remainingTime = formatTimer(Math.max(0, expiresAt - nowMs));

  return (
    <TimerText
      value={remainingTime}
      variant={variant}
      color="primary"
      accessibilityLabel={t('map.reservation.remainingTime', {
        time: remainingTime,
      })}
    />
  );
}
