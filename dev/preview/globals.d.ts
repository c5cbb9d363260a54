import type {ClockClient} from '../clock/clockClient';
import type {FakeDevice} from '../fakes/fakeDevice';

declare global {
  interface Window {
    /** Set by phone.html, for the side panel and the browser tests. */
    fakeDevice?: FakeDevice;
    backendClock?: ClockClient;
  }

  interface ImportMeta {
    readonly env: {
      VITE_BACKEND_BASE_PORT: string;
      VITE_START_POSITION?: string;
    };
  }
}
