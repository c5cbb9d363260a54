import {screen, waitFor} from '@testing-library/react-native';
import type {TestBackend} from '../server/backend';
import {waitForEmailCode} from '../server/emailCode';
import {fillField, pressButton, pressControl} from './app';

/** Goes from Sign in to the code screen, and returns the emailed code. */
export async function requestCodeInApp(
  backend: TestBackend,
  email: string,
): Promise<string> {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  return waitForEmailCode(backend, email.trim().toLowerCase());
}

export async function signInWithEmail(
  backend: TestBackend,
  email: string,
): Promise<void> {
  await fillField('Code', await requestCodeInApp(backend, email));
}

export async function completeContactInfo(name: string): Promise<void> {
  await fillField('Full name', name);
  await pressButton('Continue');
}

export async function completeAgreement(name: string): Promise<void> {
  await fillField('Signature', name);
  await pressControl('checkbox', /I have read and agree/);
  await pressButton('Sign and continue');
}

/** Follows a new rider's `signInWithEmail`, and returns once onboarding has closed. */
export async function completeOnboarding(name = 'New Rider'): Promise<void> {
  await completeContactInfo(name);
  await completeAgreement(name);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start riding');
  await waitFor(() =>
    expect(screen.queryByText('Ride safely')).not.toBeOnTheScreen(),
  );
}
