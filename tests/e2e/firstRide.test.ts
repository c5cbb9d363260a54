import type {Browser, Page} from 'playwright-core';
import {MINUTE_MS} from '../../domain/time';
import {launchBrowser, openPhonePage} from '../support/browser/browser';
import {signUpInBrowser} from '../support/browser/onboarding';
import {setUpEmulatorBackend} from '../support/server/emulatorBackend';
import {readProcessorState, TEST_CARDS} from '../support/server/payments';
import {seedRideScenario} from '../support/server/rideScenario';
import {seedFleet} from '../support/server/seed';

// Includes the first compilation of the browser preview.
const TEST_TIMEOUT_MS = 3 * MINUTE_MS;

const backend = setUpEmulatorBackend();
let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', {name, exact: true}).click();
  }
}

function doubleTapButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).dblclick({delay: 60});
}

function waitForText(page: Page, text: string) {
  return page.getByText(text, {exact: true}).waitFor();
}

async function addCard(page: Page) {
  await page.getByRole('tab', {name: 'Wallet'}).click();
  await clickButtons(page, 'Add payment method', /Credit or debit card/);
  const cardPage = page.getByTitle('Card details').contentFrame();
  await cardPage.getByLabel('Card number').fill(TEST_CARDS.visa);
  await cardPage.getByRole('button', {name: 'Save card'}).click();
  await waitForText(page, 'Visa •••• 4242');
}

async function unlockBike(page: Page) {
  await page.getByRole('tab', {name: 'Map'}).click();
  await clickButtons(
    page,
    /^E-bike 04217/,
    'Start ride',
    'Take photo',
    'Unlock bike',
  );
  await waitForText(page, 'Riding');
}

async function advanceMinutes(page: Page, minuteCount: number) {
  const durationMs = minuteCount * MINUTE_MS;
  await page.evaluate(`window.backendClock.advanceTime(${durationMs})`);
}

it(
  "takes a new rider from sign-up to a receipt that equals the processor's one charge",
  async () => {
    await seedFleet(backend, {
      operator: {taxRatePct: 8.875},
      fleet: {requiresPhotos: true},
    });
    const page = await openPhonePage(browser, backend);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));

    await signUpInBrowser(page, backend, 'new.rider@example.com');
    await addCard(page);
    await unlockBike(page);
    await advanceMinutes(page, 10);
    await clickButtons(page, 'Pause');
    await waitForText(page, 'Paused');
    await advanceMinutes(page, 5);
    await clickButtons(page, 'End ride', 'Take photo', 'Lock and end ride');
    await page.getByRole('radio', {name: '5 stars'}).click();
    await clickButtons(page, 'Send feedback');
    await waitForText(page, 'Paid');

    // 100 to unlock, 10 minutes at 30, and 36 in tax.
    const totalRow = page.getByText('Total', {exact: true}).locator('..');
    expect(await totalRow.textContent()).toBe('Total$4.36');
    expect((await readProcessorState(backend)).charges).toMatchObject([
      {amountCents: 436},
    ]);
    expect(pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

it(
  'advances one screen for a double tap on End ride or Send feedback',
  async () => {
    await seedRideScenario(backend, {bikes: [{}]});
    const page = await openPhonePage(browser, backend, {userId: 'rider'});
    await clickButtons(page, /^E-bike 04217/, 'Start ride', 'Unlock bike');

    await doubleTapButton(page, 'End ride');
    await clickButtons(page, 'Lock and end ride');
    await page.getByRole('radio', {name: '5 stars'}).click();
    await doubleTapButton(page, 'Send feedback');

    await waitForText(page, 'Paid');
    expect(await page.getByRole('heading').first().textContent()).toBe(
      'Receipt',
    );
  },
  TEST_TIMEOUT_MS,
);
