import {useState} from 'react';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useCancelBookingMutation} from '../../redux/api/bookingsApi';

export function useCancelBooking(bookingId: string) {
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const [sendCancellation, {error, reset}] = useCancelBookingMutation();

  return {
    isPromptVisible,
    errorMessage: error && getFailureMessage(error),
    showPrompt() {
      reset();
      setIsPromptVisible(true);
    },
    hidePrompt: () => setIsPromptVisible(false),
    async cancelBooking() {
      const result = await sendCancellation({bookingId});
      if (!result.error) {
        setIsPromptVisible(false);
      }
    },
  };
}
