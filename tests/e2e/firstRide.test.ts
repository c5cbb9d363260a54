import type {Browser, Page} from 'playwright-core';
import {DEFAULT_LOCALE, type Locale} from '../../domain/localization/locale';
import {MINUTE_MS} from '../../domain/time';
import {launchBrowser, openPhonePage} from '../support/browser/browser';
import {signUpInBrowser} from '../support/browser/onboarding';
import {buildLocale} from '../support/builders/locale';
import {setUpEmulatorBackend} from '../support/server/emulatorBackend';
import {waitForMail} from '../support/server/inbox';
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

async function addCard({t}: Locale, page: Page) {
  await page.getByRole('tab', {name: t('common.tab.wallet')}).click();
  await clickButtons(
    page,
    t('wallet.paymentMethods.add'),
    new RegExp(t('wallet.addMethod.cardTitle')),
  );
  // The processor's page is English in every locale.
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

    await signUpInBrowser(
      DEFAULT_LOCALE,
      page,
      backend,
      'new.rider@example.com',
    );
    await addCard(DEFAULT_LOCALE, page);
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
  'takes a rider on a French phone from sign-up to a French emailed receipt',
  async () => {
    const locale = buildLocale('fr-FR');
    const email = 'french.rider@example.com';
    await seedFleet(backend, {operator: {taxLabel: null, taxRatePct: 5.5}});
    const page = await openPhonePage(browser, backend);
    await page.getByLabel('Email', {exact: true}).waitFor();
    await page.evaluate("window.fakeDevice.locale.setLanguageTag('fr-FR')");

    await signUpInBrowser(locale, page, backend, email);
    await addCard(locale, page);
    await page.getByRole('tab', {name: 'Carte'}).click();
    await clickButtons(
      page,
      /^Vélo électrique 04217/,
      'Démarrer',
      'Déverrouiller le vélo',
    );
    await waitForText(page, 'En route');
    await advanceMinutes(page, 10);
    await clickButtons(page, 'Terminer', 'Verrouiller et terminer');
    await page.getByRole('radio', {name: '5 étoiles'}).click();
    await clickButtons(page, 'Envoyer l’avis');
    await waitForText(page, 'Payé');
    await clickButtons(page, 'Recevoir par e-mail');

    const codeMail = await waitForMail(backend, email, /^\d{6} /);
    const receiptMail = await waitForMail(backend, email, /Test Operator/);
    const totalRow = page.getByText('Total', {exact: true}).locator('..');
    expect(codeMail.subject).toContain('est votre code Anyspoke');
    expect(await totalRow.textContent()).toBe('Total4,22\u00A0$US');
    expect(receiptMail.subject).toBe('Votre reçu Test Operator du 10 mai 2027');
    expect(receiptMail.text.replaceAll('\u00A0', ' ')).toContain(
      [
        'Frais de déverrouillage : 1,00 $US',
        'Durée du trajet · 10 min × 0,30 $US : 3,00 $US',
        'Montant HT : 4,00 $US',
        'Taxe (5,5 %) : 0,22 $US',
        'Total : 4,22 $US',
      ].join('\n'),
    );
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
