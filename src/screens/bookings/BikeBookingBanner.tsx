import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {calculateMaxBookingTotal} from '../../../domain/booking/booking';
import {formatDeadline} from '../../../domain/booking/bookingFormat';
import {formatInstant} from '../../../domain/localization/format';
import type {Booking} from '../../../domain/schemas/booking';
import type {Bike} from '../../../domain/schemas/fleet';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {useInviteResponse} from '../../hooks/bookings/useInviteResponse';
import {
  useBookingTime,
  useImminentBooking,
} from '../../hooks/bookings/useOpenBookings';
import {useUnlockableBooking} from '../../hooks/bookings/useUnlockableBooking';
import {useMoneyFormat, useUser} from '../../hooks/useUser';

interface BikeBookingBannerProps {
  bike: Bike;
}

interface BookingProps {
  booking: Booking;
}

/** Shows the booking or the invite that applies to a start of `bike`. */
export function BikeBookingBanner({bike}: BikeBookingBannerProps) {
  const locale = useLocale();
  const {t} = locale;
  const userId = useUser().id;
  const nowMs = useBookingTime();
  const pool = {fleetId: bike.fleetId, bikeType: bike.type};
  const booking = useUnlockableBooking(pool);
  const imminentBooking = useImminentBooking(pool, nowMs);

  if (booking) {
    return isChargedAtUnlock(booking, userId) ? (
      <UnlockChargeNote booking={booking} />
    ) : (
      <Banner
        tone="success"
        icon={CalendarCheck}
        message={t('booking.bikeBanner.included', {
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
  if (!imminentBooking) {
    return null;
  }
  if (imminentBooking.pendingUserIds.includes(userId)) {
    return <InviteOffer booking={imminentBooking} />;
  }
  const {isPaid, windowStart, timezone} = imminentBooking;
  const startTime = formatInstant(locale, windowStart, 'time', timezone);
  return (
    <Banner
      tone="warning"
      message={
        isPaid
          ? t('booking.bikeBanner.startsSoon', {time: startTime})
          : t('booking.bikeBanner.startsSoonUnpaid', {time: startTime})
      }
    />
  );
}

/** Renders nothing unless unlocking under `booking` charges the user. */
export function UnlockChargeNote({booking}: BookingProps) {
  const {t} = useLocale();
  const userId = useUser().id;
  const formatCents = useMoneyFormat();

  return (
    isChargedAtUnlock(booking, userId) && (
      <Banner
        icon={CalendarCheck}
        message={t('booking.bikeBanner.unlockCharge', {
          amount: formatCents(calculateMaxBookingTotal(booking)),
        })}
      />
    )
  );
}

function InviteOffer({booking}: BookingProps) {
  const {t} = useLocale();
  const {isReady, isAccepting, acceptInvite} = useInviteResponse(booking.id);

  return (
    <Banner
      tone="warning"
      icon={CalendarCheck}
      message={t('booking.bikeBanner.inviteOffer', {
        organizerName: booking.organizerName,
      })}
      action={
        isReady
          ? {
              label: isAccepting
                ? t('booking.invite.accepting')
                : t('booking.invite.acceptInvite'),
              onPress: acceptInvite,
            }
          : undefined
      }
    />
  );
}

function isChargedAtUnlock(booking: Booking, userId: string): boolean {
  return !booking.isPaid && booking.organizerId === userId;
}
