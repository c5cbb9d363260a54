import {useRef, useState} from 'react';
import type {FakeDevice} from '../../fakes/fakeDevice';
import {addresses} from '../backendAddresses';
import {DevicePanel} from './DevicePanel';
import {OptionGroup} from './OptionGroup';

const SMALL_PHONE = {width: 320, height: 568};
const MEDIUM_PHONE = {width: 390, height: 844};
const LARGE_PHONE = {width: 430, height: 932};
const SIZE_OPTIONS = Object.fromEntries(
  [SMALL_PHONE, MEDIUM_PHONE, LARGE_PHONE].map(size => [
    `${size.width} × ${size.height}`,
    size,
  ]),
);

/** The app is in an iframe because Modal and Dimensions use the whole window. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(MEDIUM_PHONE);
  const [device, setDevice] = useState<FakeDevice>();

  function restartApp() {
    frameRef.current?.contentWindow?.location.reload();
  }

  /** The app rereads its permissions when it returns from the system settings. */
  function emitForegroundEvent() {
    frameRef.current?.contentDocument?.dispatchEvent(
      new Event('visibilitychange'),
    );
  }

  function clearAppData() {
    localStorage.clear();
    restartApp();
  }

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Phone"
        src="/phone.html"
        {...size}
        onLoad={event =>
          setDevice(event.currentTarget.contentWindow?.fakeDevice)
        }
      />
      <aside>
        <header>
          <h1>Anyspoke preview</h1>
          <a href={addresses.inboxUrl} target="_blank">
            Inbox
          </a>
          <a href={addresses.operatorPageUrl} target="_blank">
            Operator page
          </a>
        </header>
        <section>
          <h2>Phone</h2>
          <OptionGroup
            label="Size"
            options={SIZE_OPTIONS}
            value={size}
            onSelect={setSize}
          />
          <div className="row">
            <span>App</span>
            <button onClick={restartApp}>Restart</button>
            <button onClick={clearAppData}>Clear data</button>
          </div>
        </section>
        {device && (
          <DevicePanel
            device={device}
            onPermissionChange={emitForegroundEvent}
          />
        )}
      </aside>
    </main>
  );
}
