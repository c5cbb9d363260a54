import {deleteApp} from 'firebase/app';
import {type Browser, chromium, type Page} from 'playwright-core';
import {DEVELOPMENT_FIREBASE_OPTIONS} from '../../../dev/backend/connectEmulators';
import {findExecutable} from '../../../dev/backend/prerequisites';
import {connectFirebaseClient} from '../app/firebaseClient';
import type {TestBackend} from '../server/backend';

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium');
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      // The preview needs only loopback addresses.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

interface PhoneOptions {
  /** Starts signed in as this user. */
  userId?: string;
  width?: number;
  height?: number;
}

/** Opens the preview's phone page. `window.fakeDevice` controls its device. */
export async function openPhonePage(
  browser: Browser,
  backend: TestBackend,
  options?: PhoneOptions,
): Promise<Page> {
  const page = await createPhonePage(browser, backend, options);
  await loadPhonePage(page, backend);
  return page;
}

/** The page is blank until `loadPhonePage`. */
export async function createPhonePage(
  browser: Browser,
  backend: TestBackend,
  {userId, width = 390, height = 844}: PhoneOptions = {},
): Promise<Page> {
  const {previewUrl} = backend.addresses;
  const localStorage = userId ? [await createSession(backend, userId)] : [];
  return browser.newPage({
    viewport: {width, height},
    storageState: {cookies: [], origins: [{origin: previewUrl, localStorage}]},
  });
}

export async function loadPhonePage(page: Page, {addresses}: TestBackend) {
  await page.goto(`${addresses.previewUrl}/phone.html`, {timeout: 80_000});
}

/** The localStorage item in which Firebase Auth keeps a session. */
async function createSession(backend: TestBackend, userId: string) {
  const {auth} = await connectFirebaseClient(backend, {userId});
  const value = JSON.stringify(auth.currentUser);
  await deleteApp(auth.app);
  return {
    name: `firebase:authUser:${DEVELOPMENT_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    value,
  };
}
