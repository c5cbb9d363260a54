import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {useServices} from '../useServices';

/** Returns a function that starts a call, or shows the number when the device does not. */
export function usePhoneCall() {
  const {t} = useLocale();
  const {dialer} = useServices();
  return (phoneNumber: string) =>
    dialer.dialNumber(phoneNumber).catch(() =>
      showToast({
        tone: 'warning',
        message: t('ride.help.callFailed', {phoneNumber}),
      }),
    );
}
