import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import {createAppStore} from './redux/store';
import type {Services} from './services';

/** Registers the root component that the Android and iOS projects start. */
export function registerApp(services: Services): void {
  // Android remounts Root whenever it recreates the activity. A second store would
  // overwrite the first one's storage and not reflect Firestore's network state.
  const appStore = createAppStore(services);
  const Root = () => <App services={services} {...appStore} />;
  AppRegistry.registerComponent(appName, () => Root);
}
