import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import type {Services} from './services';

/** Registers the root component that the Android and iOS projects start. */
export function registerApp(services: Services): void {
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
}
