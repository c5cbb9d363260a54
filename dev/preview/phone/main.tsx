import {browserLocalPersistence} from 'firebase/auth';
import {App} from '../../../src/App';
import {createFirebaseClient} from '../../../src/config/firebase';
import {createAppStore} from '../../../src/redux/store';
import type {Services} from '../../../src/services';
import {
  connectEmulators,
  DEVELOPMENT_FIREBASE_OPTIONS,
} from '../../backend/connectEmulators';
import {createClockClient} from '../../clock/clockClient';
import {FakePlatformPayButton} from '../../fakes/components/FakePlatformPayButton';
import {addresses} from '../backendAddresses';
import {renderPage} from '../renderPage';
import {PreviewMapView} from './map/PreviewMapView';
import {PreviewCardEntryPage} from './PreviewCardEntryPage';
import {createPreviewDevice} from './previewDevice';
import {PreviewQrScanner} from './PreviewQrScanner';

const backendClock = createClockClient(addresses.lockGatewayUrl);
const device = createPreviewDevice(addresses, backendClock);
window.backendClock = backendClock;
window.fakeDevice = device;
window.fetch = device.network.wrapFetch(window.fetch);

const firebase = createFirebaseClient({
  options: DEVELOPMENT_FIREBASE_OPTIONS,
  persistence: browserLocalPersistence,
});
connectEmulators(firebase, addresses);

const services: Services = {
  ...device,
  firebase,
  CardEntryPage: PreviewCardEntryPage,
  MapView: props => <PreviewMapView {...props} device={device} />,
  PlatformPayButton: FakePlatformPayButton,
  QrScanner: props => <PreviewQrScanner {...props} scanner={device.scanner} />,
};

backendClock
  .startPolling()
  .then(() =>
    renderPage(<App services={services} {...createAppStore(services)} />),
  );
