import type {Page} from 'playwright-core';
import type {Locale} from '../../../domain/localization/locale';
import type {TestBackend} from '../server/backend';
import {waitForEmailCode} from '../server/emailCode';

/** Takes a new rider from Sign in to the map in the browser preview. */
export async function signUpInBrowser(
  {t}: Locale,
  page: Page,
  backend: TestBackend,
  email: string,
  name = 'New Rider',
): Promise<void> {
  function clickButton(label: string) {
    return page.getByRole('button', {name: label, exact: true}).click();
  }

  await page
    .getByLabel(t('account.signIn.emailLabel'), {exact: true})
    .fill(email);
  await clickButton(t('account.signIn.sendCode'));
  await page
    .getByLabel(t('account.codeEntry.label'), {exact: true})
    .fill(await waitForEmailCode(backend, email));

  await page.getByLabel(t('account.contactInfo.nameLabel')).fill(name);
  await clickButton(t('common.action.continue'));

  await page.getByLabel(t('account.agreement.signatureLabel')).fill(name);
  await page.getByRole('checkbox').click();
  await clickButton(t('account.agreement.submit'));

  const next = t('account.safety.next');
  for (const label of [next, next, next, t('account.safety.finish')]) {
    await clickButton(label);
  }
  await page.getByRole('tab', {name: t('common.tab.map')}).waitFor();
}
