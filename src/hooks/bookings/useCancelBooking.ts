import {useState} from 'react';
import {useCallableSubmit} from '../useSubmit';

export function useCancelBooking(bookingId: string) {
  const [isVisible, setIsVisible] = useState(false);
  const submission = useCallableSubmit('cancelBooking', {
    onSuccess: () => setIsVisible(false),
  });

  return {
    showPrompt: () => setIsVisible(true),
    prompt: {
      isVisible,
      error: submission.errorMessage,
      onConfirm: () => submission.submit({bookingId}),
      onCancel() {
        submission.reset();
        setIsVisible(false);
      },
    },
  };
}
