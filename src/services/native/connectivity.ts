import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {ConnectivityService} from '../device';

export function createNativeConnectivity(): ConnectivityService {
  // On iOS the default reachability check polls a third-party URL.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS sends no reachability event to an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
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
