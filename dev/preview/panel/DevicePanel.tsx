import {useEffect, useReducer} from 'react';
import type {BluetoothFailureReason} from '../../../src/services/bluetoothLock';
import type {PermissionStatus} from '../../../src/services/device';
import type {FakeDevice} from '../../fakes/fakeDevice';
import type {NetworkMode} from '../../fakes/fakeNetwork';
import {PERMISSIONS} from '../../fakes/fakePermissions';
import {BikeSection} from './BikeSection';
import {ClockSection} from './ClockSection';
import {LocaleSection} from './LocaleSection';
import {LocationSection} from './LocationSection';
import {NotificationSection} from './NotificationSection';
import {OptionGroup} from './OptionGroup';
import {TextForm} from './TextForm';

interface DevicePanelProps {
  device: FakeDevice;
  onPermissionChange(): void;
}

const POLL_INTERVAL_MS = 500;

const NETWORK_OPTIONS: Record<string, NetworkMode> = {
  Online: 'online',
  Offline: 'offline',
  Unresponsive: 'unresponsive',
  'Losing replies': 'losing_replies',
};
const BLUETOOTH_OPTIONS: Record<string, BluetoothFailureReason | null> = {
  On: null,
  Off: 'powered_off',
  Unauthorized: 'unauthorized',
  'Location off': 'location_off',
  'No lock': 'lock_not_found',
  'No reply': 'no_reply',
};
const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  Granted: 'granted',
  Requestable: 'requestable',
  Blocked: 'blocked',
};

export function DevicePanel({device, onPermissionChange}: DevicePanelProps) {
  const {bluetoothLock, links, network, permissions, scanner} = device;

  // The fakes are mutable objects, so they are read after each click and on a timer.
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <div onClick={forceRender}>
      <section>
        <h2>Input</h2>
        <TextForm
          label="QR code"
          placeholder="Open the scanner, then type a code"
          buttonText="Scan"
          onSubmit={scanner.scanCode}
        />
        <TextForm
          label="Link"
          placeholder="anyspoke://wallet"
          buttonText="Open"
          onSubmit={links.openUrl}
        />
      </section>
      <LocationSection location={device.location} />
      <BikeSection />
      <section>
        <h2>Connections</h2>
        <OptionGroup
          label="Network"
          options={NETWORK_OPTIONS}
          value={network.getMode()}
          onSelect={network.setMode}
        />
        <OptionGroup
          label="Bluetooth"
          options={BLUETOOTH_OPTIONS}
          value={bluetoothLock.getFailure()}
          onSelect={bluetoothLock.setFailure}
        />
        <p>Unresponsive and Losing replies do not affect Firestore.</p>
      </section>
      <section>
        <h2>Permissions</h2>
        {PERMISSIONS.map(permission => (
          <OptionGroup
            key={permission}
            label={permission}
            options={PERMISSION_OPTIONS}
            value={permissions.getStatus(permission)}
            onSelect={status => {
              permissions.setStatus(permission, status);
              onPermissionChange();
            }}
          />
        ))}
      </section>
      <LocaleSection locale={device.locale} />
      <ClockSection clock={device.clock} />
      <NotificationSection device={device} />
    </div>
  );
}
