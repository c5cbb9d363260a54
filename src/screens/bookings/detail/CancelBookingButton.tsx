import {getCancellationRule} from '../../../../domain/booking/booking';
import type {Booking} from '../../../../domain/schemas/booking';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {Button} from '../../../components/controls/Button';
import {Dialog} from '../../../components/feedback/Dialog';
import {useLocale} from '../../../components/useLocale';
import {useSubmitDialog} from '../../../hooks/useSubmitDialog';
import {RefundRows} from './RefundRows';

interface CancelBookingButtonProps {
  booking: Booking;
  receipt: Receipt | null;
  nowMs: number;
}

export function CancelBookingButton({
  booking,
  receipt,
  nowMs,
}: CancelBookingButtonProps) {
  const {t} = useLocale();
  const cancellation = useSubmitDialog((bookingId: string, callServer) =>
    callServer('cancelBooking', {bookingId}),
  );
  const rule = getCancellationRule(booking, nowMs);
  const refundMessage = receipt
    ? t('booking.cancellation.fullRefund')
    : t('booking.cancellation.noCharge');

  return (
    <>
      {rule !== 'refused' && (
        <Button
          variant="destructive"
          label={t('booking.cancellation.open')}
          onPress={() => cancellation.openDialog(booking.id)}
        />
      )}
      <Dialog
        {...cancellation.dialogProps}
        isDestructive
        title={t('booking.cancellation.title')}
        message={
          rule === 'if_no_bike_available'
            ? `${t('booking.cancellation.started')} ${refundMessage}`
            : refundMessage
        }
        confirmLabel={t('booking.cancellation.confirm')}
        cancelLabel={t('booking.cancellation.keep')}>
        {receipt && <RefundRows receipt={receipt} />}
      </Dialog>
    </>
  );
}
