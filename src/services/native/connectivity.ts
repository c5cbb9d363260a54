import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../device';

export function createNativeConnectivity(): ConnectivityService {
  // On iOS the default reachability check polls a third-party URL.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnectivity(listener) {
      let wasOnline: boolean | null = null;
      // NetInfo also reports changes of signal strength and network type.
      return NetInfo.addEventListener(({isConnected}) => {
        const isOnline = isConnected ?? true;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
