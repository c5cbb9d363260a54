import {screen} from '@testing-library/react-native';
import type {FakeDevice} from '../../../dev/fakes/fakeDevice';
import type {TestBackend} from '../server/backend';
import {fillField, launchApp, pressButton, pressTab} from './app';

/** Launches the app as `rider` and presses each tab in turn. */
export async function launchAppAtTabs(
  backend: TestBackend,
  ...tabNames: string[]
): Promise<FakeDevice> {
  const device = await launchApp(backend, {userId: 'rider'});
  for (const name of tabNames) {
    await pressTab(name);
  }
  return device;
}

/** Starts on the Add payment method screen. */
export async function enterCard(cardNumber: string): Promise<void> {
  await pressButton(/Credit or debit card/);
  await fillField('Card number', cardNumber);
  await pressButton('Save card');
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
