import {useEffect, useReducer} from 'react';
import {formatBikeName, formatMoney} from '../../../domain/localization/format';
import {getRideMeter} from '../../../domain/ride/rideMeter';
import {isRideUnderway} from '../../../domain/ride/rideState';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time';
import {useLocale} from '../../components/useLocale';
import {selectServerClockOffsetMs} from '../../redux/features/reservations/reservationSlice';
import {selectIsLockStateUnknown} from '../../redux/features/ride/selectors';
import {useAppForeground} from '../useAppForeground';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {formatRateLabel} from './rateLabel';
import {useOpenRide} from './useRide';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;

/** Synchronizes the ongoing system notification with the meter, regardless of `notifPrefs`. */
export function useRideNotification(): void {
  const locale = useLocale();
  const {clock, rideNotification} = useServices();
  const {currency} = useUser();
  const offsetMs = useAppSelector(selectServerClockOffsetMs);
  const {status: permissionStatus, requestPermission} =
    usePermission('notifications');
  const ride = useOpenRide();
  const isLockStateUnknown = useAppSelector(selectIsLockStateUnknown);
  const isUnderway = isRideUnderway(ride);

  // Android starts the ride's service only with a notification posted in the foreground,
  // and a permission prompt or a locked screen can precede the first one.
  const [foregroundCount, countForeground] = useReducer(count => count + 1, 0);
  useAppForeground(countForeground);

  // Requested after the unlock, so that the permission prompt never delays it.
  useEffect(() => {
    if (isUnderway) {
      requestPermission();
    }
  }, [isUnderway, requestPermission]);

  // Depends on permissionStatus, because the system drops a notification posted before the grant.
  useEffect(() => {
    if (!ride || !isUnderway) {
      rideNotification.hideNotification().catch(logFailure);
      return;
    }
    let shownKey = '';
    const updateNotification = () => {
      const nowMs = clock.getCurrentTimeMs() + offsetMs;
      const meter = getRideMeter(ride, nowMs);
      const {ridingMs, costCents} = meter;
      const key = `${Math.floor(ridingMs / MINUTE_MS)}:${costCents}`;
      if (key === shownKey) {
        return;
      }
      shownKey = key;
      rideNotification
        .showNotification(locale, {
          bikeLabel: formatBikeName(locale, ride.bikeType, ride.bikeCode),
          isPaused: ride.state === 'paused',
          isLockStateUnknown,
          riddenMs: ridingMs,
          formattedCost: formatMoney(locale, costCents, currency),
          rateLabel: formatRateLabel(locale, ride, meter, {
            currency,
            isLockUnconfirmed: isLockStateUnknown,
            nowMs,
          }),
        })
        .catch(logFailure);
    };
    updateNotification();
    const timer = setInterval(updateNotification, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [
    clock,
    currency,
    foregroundCount,
    isLockStateUnknown,
    isUnderway,
    offsetMs,
    permissionStatus,
    ride,
    rideNotification,
    locale,
  ]);
}

function logFailure(error: unknown): void {
  console.warn('Updating the ride notification failed:', error);
}
