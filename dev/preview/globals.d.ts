import type {FakeDevice} from '../fakes/fakeDevice';

declare global {
  interface Window {
    /** Set by phone.html, for the side panel and the browser tests. */
    fakeDevice?: FakeDevice;
  }

  interface ImportMeta {
    readonly env: {VITE_BACKEND_BASE_PORT: string};
  }
}
