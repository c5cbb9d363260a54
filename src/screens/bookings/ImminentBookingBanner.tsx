import {formatInstant} from '../../../domain/localization/format';
import type {Bike} from '../../../domain/schemas/fleet';
import {Banner} from '../../components/feedback/Banner';
import {
  useBookingTime,
  useImminentBooking,
} from '../../hooks/bookings/useOpenBookings';

interface ImminentBookingBannerProps {
  bike: Bike;
}

/** An on-demand ride keeps its rate when the window of the rider's booking opens. */
export function ImminentBookingBanner({bike}: ImminentBookingBannerProps) {
  const nowMs = useBookingTime();
  const booking = useImminentBooking(
    {fleetId: bike.fleetId, bikeType: bike.type},
    nowMs,
  );

  if (!booking) {
    return null;
  }
  const {windowStart, timezone} = booking;
  const advice =
    nowMs < windowStart
      ? `Your booking starts at ${formatInstant(windowStart, 'time', timezone)}.`
      : 'Accept your invite under Trips to ride for free.';
  return (
    <Banner
      tone="warning"
      message={`${advice} If you start now, you pay for the whole ride.`}
    />
  );
}
