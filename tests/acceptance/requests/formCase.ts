import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {FakeDevice} from '../../../dev/fakes/fakeDevice';
import type {User} from '../../../domain/schemas/user';
import {launchApp} from '../../support/app/app';
import {launchRiderApp} from '../../support/app/rideScreens';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import type {AppBackend} from '../../support/server/backend';
import {bookForGroup, seedBookingFixture} from '../../support/server/bookings';
import {seedCard} from '../../support/server/payments';
import {RESERVABLE_FLEET} from '../../support/server/reservations';
import {seedUser} from '../../support/server/seed';
import {settleAndChargeOrder} from '../../support/server/settlement';

export interface FormCase {
  name: string;
  /** The callable's name, or `commit` for a Firestore write. */
  request: string;
  /** The accessible name of the control that submits. */
  control: string | RegExp;
  /** The role of `control`. Defaults to button. */
  role?: string;
  isHiddenOffline?: boolean;
  resultText: string | RegExp;
  /** The expected number of documents, by collection id. */
  documentCounts?: Record<string, number>;
  chargedCents?: number[];
  /** The expected number of delivered messages, by recipient. */
  mailCounts?: Record<string, number>;
  /** For an effect that the fields above cannot state. */
  expectEffect?(backend: AppBackend): Promise<unknown>;
  /** Seeds the data, launches the app and fills in the form. */
  openForm(backend: AppBackend, device: FakeDevice): Promise<unknown>;
  /** For a form that submits when its last field is complete. */
  fillLastField?(backend: AppBackend): Promise<void>;
}

/** Unlike `pressControl`, skips the 130 ms press duration of `userEvent`. */
export async function firePress(name: string | RegExp, role = 'button') {
  // One synchronous step, so that no render can disable the control before the press.
  await waitFor(() =>
    fireEvent.press(screen.getByRole(role, {name, disabled: false})),
  );
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await firePress(name);
  }
}

export async function launchAsRider(
  backend: AppBackend,
  device: FakeDevice,
  overrides?: Partial<User>,
) {
  await seedUser(backend, overrides);
  await launchApp(backend, {userId: 'rider', device});
}

export async function openProfileItem(
  backend: AppBackend,
  device: FakeDevice,
  ...buttonNames: (string | RegExp)[]
) {
  await launchAsRider(backend, device);
  await firePress('Profile', 'tab');
  await pressButtons(...buttonNames);
}

export function launchFromLink(
  backend: AppBackend,
  device: FakeDevice,
  path: string,
  userId = 'rider',
) {
  device.links.openUrl(`anyspoke://${path}`);
  return launchApp(backend, {userId, device});
}

export async function openGroupBooking(
  backend: AppBackend,
  device: FakeDevice,
  userId = 'organizer',
) {
  await seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}});
  const bookingId = await bookForGroup(backend, {
    period: buildFullDay(1),
    quantity: 3,
  });
  await launchFromLink(backend, device, `booking/${bookingId}`, userId);
}

export async function openBikeSheet(backend: AppBackend, device: FakeDevice) {
  const fleet = {
    ...RESERVABLE_FLEET,
    fleet: {timezone: NOON_TIMEZONE},
    bikes: [{}],
  };
  await launchRiderApp(backend, fleet, device);
  await firePress(/^E-bike 04217/);
}

export async function seedChargedRide(backend: AppBackend, cardNumber: string) {
  await seedUser(backend);
  await seedCard(backend, 'rider', cardNumber);
  await settleAndChargeOrder(backend);
}
