import {getCancellationRule} from '../../../../domain/booking/booking';
import type {Booking} from '../../../../domain/schemas/booking';
import {Banner} from '../../../components/feedback/Banner';

interface FailedUnlockBannerProps {
  booking: Booking;
  nowMs: number;
}

/** Tells the organizer of a refund that they would not otherwise know is due. */
export function FailedUnlockBanner({booking, nowMs}: FailedUnlockBannerProps) {
  const isRefundable =
    booking.hasFailedUnlock &&
    getCancellationRule(booking, nowMs) === 'allowed';

  return (
    isRefundable && (
      <Banner
        tone="warning"
        title="A bike didn’t unlock"
        message="Nobody has ridden, so you can cancel for a full refund."
      />
    )
  );
}
