import {useMemo} from 'react';
import {formatBikeName} from '../../../domain/localization/format';
import {MINUTE_MS} from '../../../domain/time';
import {useLocale} from '../../components/useLocale';
import {
  selectIsReservationRevoked,
  selectServerClockOffsetMs,
} from '../../redux/features/reservations/reservationSlice';
import type {Reminder} from '../../services/notifications';
import {useAppSelector} from '../useStore';
import {useReservation} from './useReservation';

const LEAD_TIME_MINUTES = 2;

export function useReservationReminder(): Reminder | null {
  const locale = useLocale();
  const reservation = useReservation();
  const isRevoked = useAppSelector(selectIsReservationRevoked);
  const offsetMs = useAppSelector(selectServerClockOffsetMs);

  return useMemo(() => {
    if (!reservation || isRevoked) {
      return null;
    }
    const {bikeType, bikeCode, expiresAt} = reservation;
    return {
      id: 'reservation',
      title: locale.t('map.reservation.reminder.title', {
        count: LEAD_TIME_MINUTES,
      }),
      body: locale.t('map.reservation.reminder.body', {
        bike: formatBikeName(locale, bikeType, bikeCode),
      }),
      target: {kind: 'map'},
      triggerAt: expiresAt - LEAD_TIME_MINUTES * MINUTE_MS - offsetMs,
    };
  }, [isRevoked, offsetMs, reservation, locale]);
}
