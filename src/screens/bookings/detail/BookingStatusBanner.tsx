import {formatDeclineReason} from '../../../../domain/billing/declineReason';
import {formatPaymentMethod} from '../../../../domain/billing/paymentMethod';
import {getUnlockBlocker} from '../../../../domain/booking/booking';
import {formatDeadline} from '../../../../domain/booking/bookingFormat';
import type {Booking} from '../../../../domain/schemas/booking';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {Banner} from '../../../components/feedback/Banner';
import {useLocale} from '../../../components/useLocale';
import {getFailureMessage} from '../../../hooks/failureMessages';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePermission} from '../../../hooks/usePermission';
import {useUser} from '../../../hooks/useUser';
import {usePaymentMethods} from '../../../hooks/wallet/usePaymentMethods';
import {ScreenName} from '../../../routes/screenName';

interface BookingStatusBannerProps {
  booking: Booking;
  receipt: Receipt | null | undefined;
  nowMs: number;
}

/** Shows the rider's next action, or the booking's pending step. */
export function BookingStatusBanner({
  booking,
  receipt,
  nowMs,
}: BookingStatusBannerProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const reminderPermission = useReminderPermission();
  const {defaultMethod} = usePaymentMethods();
  const hasMethodChanged =
    defaultMethod &&
    formatPaymentMethod(defaultMethod) !== receipt?.paymentMethodLabel;
  const blocker = getUnlockBlocker(booking, nowMs);

  switch (blocker) {
    case 'booking_cancelled':
      return booking.declineReason === null ? null : (
        <Banner
          tone="error"
          title={t('booking.statusBanner.cardDeclinedTitle')}
          message={t('booking.statusBanner.declinedAtBooking', {
            declineReason: formatDeclineReason(locale, booking.declineReason),
          })}
        />
      );
    case 'booking_ended':
      return booking.openRideIds.length === 0 ? null : (
        <Banner tone="warning" message={t('booking.statusBanner.overdue')} />
      );
    case 'booking_payment_pending':
      return (
        <Banner
          tone="warning"
          title={t('booking.statusBanner.paymentPendingTitle')}
          message={t('booking.statusBanner.paymentPendingMessage')}
        />
      );
    case 'booking_not_started':
      return (
        <Banner
          message={t('booking.statusBanner.notStarted')}
          action={
            reminderPermission.isMissing
              ? {
                  label: t('booking.statusBanner.enableReminder'),
                  onPress: reminderPermission.enablePermission,
                }
              : undefined
          }
        />
      );
    case 'booking_bikes_in_use':
      return <Banner message={getFailureMessage(locale, {reason: blocker})} />;
    case null:
      return receipt?.paymentState === 'declined' && !hasMethodChanged ? (
        <Banner
          tone="error"
          title={t('booking.statusBanner.cardDeclinedTitle')}
          message={t('booking.statusBanner.declinedAtUnlock', {
            declineReason: formatDeclineReason(locale, receipt.declineReason),
          })}
          action={{
            label: t('booking.statusBanner.changeCard'),
            onPress: () => navigation.navigate(ScreenName.PaymentMethods),
          }}
        />
      ) : (
        <Banner
          tone="success"
          message={t('booking.statusBanner.active', {
            deadline: formatDeadline(
              locale,
              booking.windowEnd,
              booking.timezone,
              nowMs,
            ),
          })}
        />
      );
  }
}

/** `isMissing` is true when `notifPrefs.booking` is set and the permission is not granted. */
function useReminderPermission() {
  const {notifPrefs} = useUser();
  const {status, enablePermission} = usePermission('notifications');
  return {
    isMissing:
      notifPrefs.booking && status !== undefined && status !== 'granted',
    enablePermission,
  };
}
