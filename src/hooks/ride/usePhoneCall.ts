import {showToast} from '../../config/toast';
import {useServices} from '../useServices';

/** Returns a function that starts a call, or shows the number when the device does not. */
export function usePhoneCall() {
  const {dialer} = useServices();
  return (phoneNumber: string) =>
    dialer.dialNumber(phoneNumber).catch(() =>
      showToast({
        tone: 'warning',
        message: `The call didn’t start. You can dial ${phoneNumber} on any phone.`,
      }),
    );
}
