import type {Page} from 'playwright-core';
import type {TestBackend} from '../server/backend';
import {waitForEmailCode} from '../server/emailCode';

/** Takes a new rider from Sign in to the map in the browser preview. */
export async function signUpInBrowser(
  page: Page,
  backend: TestBackend,
  email: string,
  name = 'New Rider',
): Promise<void> {
  function clickButton(label: string) {
    return page.getByRole('button', {name: label, exact: true}).click();
  }

  await page.getByLabel('Email', {exact: true}).fill(email);
  await clickButton('Send code');
  await page
    .getByLabel('Code', {exact: true})
    .fill(await waitForEmailCode(backend, email));

  await page.getByLabel('Full name').fill(name);
  await clickButton('Continue');

  await page.getByLabel('Signature').fill(name);
  await page.getByRole('checkbox').click();
  await clickButton('Sign and continue');

  for (const label of ['Next', 'Next', 'Next', 'Start riding']) {
    await clickButton(label);
  }
  await page.getByRole('tab', {name: 'Map'}).waitFor();
}
