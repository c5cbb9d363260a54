import type {Services} from '../../src/services';
import {FakeCardEntryPage} from './components/FakeCardEntryPage';
import {FakeMapView} from './components/FakeMapView';
import {FakePlatformPayButton} from './components/FakePlatformPayButton';
import {FakeQrScanner} from './components/FakeQrScanner';
import type {FakeDevice} from './fakeDevice';

/** The component services for a renderer without a screen. */
export function createFakeComponents({
  map,
  scanner,
}: Pick<FakeDevice, 'map' | 'scanner'>): Pick<
  Services,
  'CardEntryPage' | 'MapView' | 'PlatformPayButton' | 'QrScanner'
> {
  return {
    CardEntryPage: FakeCardEntryPage,
    MapView: props => <FakeMapView {...props} map={map} />,
    PlatformPayButton: FakePlatformPayButton,
    QrScanner: props => <FakeQrScanner {...props} scanner={scanner} />,
  };
}
