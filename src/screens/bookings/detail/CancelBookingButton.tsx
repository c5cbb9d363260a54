import {getCancellationRule} from '../../../../domain/booking/booking';
import type {Booking} from '../../../../domain/schemas/booking';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {Button} from '../../../components/controls/Button';
import {Dialog} from '../../../components/feedback/Dialog';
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
  const cancellation = useSubmitDialog((bookingId: string, callServer) =>
    callServer('cancelBooking', {bookingId}),
  );
  const rule = getCancellationRule(booking, nowMs);
  const refundMessage = receipt
    ? 'You get back everything you paid.'
    : 'Nothing has been charged, and nothing will be.';

  return (
    <>
      {rule !== 'refused' && (
        <Button
          variant="destructive"
          label="Cancel booking"
          onPress={() => cancellation.openDialog(booking.id)}
        />
      )}
      <Dialog
        {...cancellation.dialogProps}
        isDestructive
        title="Cancel this booking?"
        message={
          rule === 'if_no_bike_available'
            ? `It has started, so you can cancel only if no bike is available. ${refundMessage}`
            : refundMessage
        }
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep booking">
        {receipt && <RefundRows receipt={receipt} />}
      </Dialog>
    </>
  );
}
