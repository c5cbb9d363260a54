import {Linking} from 'react-native';
import type {DialerService} from '../device';

/** Both systems ask the rider to confirm a `tel:` URL, so it needs no permission. */
export function createNativeDialer(): DialerService {
  return {dialNumber: phoneNumber => Linking.openURL(`tel:${phoneNumber}`)};
}
