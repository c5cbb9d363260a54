import type {FakeDevice} from '../../../dev/fakes/fakeDevice';
import {formatInstant} from '../../../domain/localization/format';
import type {User} from '../../../domain/schemas/user';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/app/app';
import {requestCodeInApp} from '../../support/app/onboarding';
import {launchAppInRide, launchRiderApp} from '../../support/app/rideScreens';
import {
  buildFullDay,
  getFleetDate,
  NOON_TIMEZONE,
} from '../../support/builders/bookingDates';
import type {AppBackend} from '../../support/server/backend';
import {bookForGroup, seedBookingFixture} from '../../support/server/bookings';
import {waitForEmailCode} from '../../support/server/emailCode';
import {
  publishCoupon,
  seedCard,
  TEST_CARDS,
} from '../../support/server/payments';
import {
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {seedUser} from '../../support/server/seed';
import {settleAndChargeOrder} from '../../support/server/settlement';
import {sendTicket} from '../../support/server/supportRequests';

export interface FormCase {
  name: string;
  /** The callable's name, or `updateUser` for a write of the user document. */
  request: string;
  /** The accessible name of the control that submits. */
  control: string | RegExp;
  isHiddenOffline?: boolean;
  resultText: string | RegExp;
  /** The expected number of documents, by collection id. */
  documentCounts?: Record<string, number>;
  chargedCents?: number[];
  /** Seeds the data, launches the app and fills in the form. */
  openForm(backend: AppBackend, device: FakeDevice): Promise<unknown>;
  /** For a form that submits when its last field is complete. */
  fillLastField?(backend: AppBackend): Promise<void>;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function launchAsRider(
  backend: AppBackend,
  device: FakeDevice,
  overrides?: Partial<User>,
) {
  await seedUser(backend, overrides);
  await launchApp(backend, {userId: 'rider', device});
}

async function openProfileItem(
  backend: AppBackend,
  device: FakeDevice,
  ...buttonNames: (string | RegExp)[]
) {
  await launchAsRider(backend, device);
  await pressTab('Profile');
  await pressButtons(...buttonNames);
}

function launchFromLink(
  backend: AppBackend,
  device: FakeDevice,
  path: string,
  userId = 'rider',
) {
  device.links.openUrl(`anyspoke://${path}`);
  return launchApp(backend, {userId, device});
}

async function openGroupBooking(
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

async function openBikeSheet(backend: AppBackend, device: FakeDevice) {
  const fleet = {
    ...RESERVABLE_FLEET,
    fleet: {timezone: NOON_TIMEZONE},
    bikes: [{}],
  };
  await launchRiderApp(backend, fleet, device);
  await pressButton(/^E-bike 04217/);
}

async function seedChargedRide(backend: AppBackend, cardNumber: string) {
  await seedUser(backend);
  await seedCard(backend, 'rider', cardNumber);
  await settleAndChargeOrder(backend);
}

/** Forms that stay open until a reply arrives. */
export const REPLY_FORMS: FormCase[] = [
  {
    name: 'Sign in',
    request: 'requestSignInCode',
    control: 'Send code',
    resultText: 'Check your email',
    async openForm(backend, device) {
      await launchApp(backend, {device});
      await fillField('Email', 'rider@example.com');
    },
  },
  {
    name: 'Code entry',
    request: 'verifySignInCode',
    control: 'Try again',
    resultText: 'About you',
    documentCounts: {users: 1},
    async openForm(backend, device) {
      await launchApp(backend, {device});
      await requestCodeInApp(backend, 'rider@example.com');
    },
    fillLastField: async backend =>
      fillField('Code', await waitForEmailCode(backend, 'rider@example.com')),
  },
  {
    name: 'Change email',
    request: 'requestEmailChange',
    control: 'Send code',
    resultText: 'Check your email',
    async openForm(backend, device) {
      await openProfileItem(backend, device, /Edit profile/, 'Change email');
      await fillField('New email', 'moved@example.com');
    },
  },
  {
    name: 'Edit profile',
    request: 'updateUser',
    control: 'Save',
    resultText: 'Renamed Rider',
    async openForm(backend, device) {
      await openProfileItem(backend, device, /Edit profile/);
      await fillField('Full name', 'Renamed Rider');
    },
  },
  {
    name: 'Billing details',
    request: 'updateUser',
    control: 'Save',
    resultText: 'Billing details saved.',
    async openForm(backend, device) {
      await openProfileItem(backend, device, 'Billing details');
      await fillField('Name or company', 'Test Studio');
    },
  },
  {
    name: 'ID verification',
    request: 'uploadPhoto',
    control: 'Submit for review',
    resultText: 'We’re reviewing your ID',
    documentCounts: {photos: 2},
    openForm: (backend, device) =>
      openProfileItem(
        backend,
        device,
        /ID verification/,
        'Take photo: Front of your ID',
        'Take photo: Selfie',
      ),
  },
  {
    name: 'New ticket',
    request: 'createTicket',
    control: 'Send ticket',
    resultText: 'I see two charges.',
    documentCounts: {tickets: 1, messages: 1},
    async openForm(backend, device) {
      await openProfileItem(backend, device, /^Support/, 'New ticket');
      await fillField('Subject', 'Charged twice');
      await fillField('How can we help?', 'I see two charges.');
    },
  },
  {
    name: 'Ticket message',
    request: 'addTicketMessage',
    control: 'Send message',
    resultText: 'Any news?',
    documentCounts: {messages: 2},
    async openForm(backend, device) {
      await seedUser(backend);
      await launchFromLink(
        backend,
        device,
        `ticket/${await sendTicket(backend)}`,
      );
      backend.clock.advanceTime(1000);
      await fillField('Message', 'Any news?');
    },
  },
  {
    name: 'Report problem',
    request: 'reportProblem',
    control: 'Send report',
    resultText: 'Report forwarded',
    documentCounts: {problemReports: 1},
    async openForm(backend, device) {
      await openBikeSheet(backend, device);
      await pressButtons('Report problem', 'Brakes');
    },
  },
  {
    name: 'Promo code',
    request: 'saveCoupon',
    control: 'Save code',
    resultText: 'SPRING10 is saved.',
    async openForm(backend, device) {
      await Promise.all([
        seedUser(backend),
        publishCoupon(backend, {code: 'SPRING10'}),
      ]);
      await launchFromLink(backend, device, 'promotions');
      await fillField('Promo code', 'SPRING10');
    },
  },
  {
    name: 'Email receipt',
    request: 'emailReceipt',
    control: 'Email receipt',
    resultText: 'Receipt sent to rider@example.com.',
    async openForm(backend, device) {
      await seedChargedRide(backend, TEST_CARDS.visa);
      await launchFromLink(backend, device, 'receipt/ride-1');
    },
  },
  {
    name: 'Email this month',
    request: 'emailStatement',
    control: 'Email this month, May 2027',
    resultText: 'Statement for May 2027 sent to rider@example.com.',
    documentCounts: {outgoingMail: 1},
    async openForm(backend, device) {
      await seedChargedRide(backend, TEST_CARDS.visa);
      await launchApp(backend, {userId: 'rider', device});
      await pressTab('Trips');
    },
  },
  {
    name: 'Book and pay',
    request: 'createBooking',
    control: /Book and pay|Try again/,
    resultText: 'Confirmed',
    documentCounts: {bookings: 1},
    chargedCents: [2500],
    async openForm(backend, device) {
      await openBikeSheet(backend, device);
      await pressButtons(
        'Book',
        formatInstant(Date.parse(getFleetDate(1)), 'day', 'UTC'),
        'Review booking',
      );
    },
  },
  {
    name: 'Add riders',
    request: 'inviteRider',
    control: 'Send invites',
    resultText: 'second@example.com',
    documentCounts: {riders: 2},
    async openForm(backend, device) {
      await openGroupBooking(backend, device);
      await pressButton('Add riders');
      await fillField('Riders’ emails', 'second@example.com');
    },
  },
  {
    name: 'Share location',
    request: 'createLocationShare',
    control: 'Start sharing',
    resultText: 'viewer@example.com',
    documentCounts: {locationShares: 1},
    async openForm(backend, device) {
      await seedUser(backend, {id: 'viewer'});
      await launchAppInRide(backend, {}, device);
      await pressButton(/Share location/);
      await fillField('Their email', 'viewer@example.com');
    },
  },
];

/** Forms whose result comes from a Firestore listener. */
export const LISTENER_FORMS: FormCase[] = [
  {
    name: 'Contact info',
    request: 'updateUser',
    control: 'Continue',
    resultText: 'Step 3 of 3',
    async openForm(backend, device) {
      await launchAsRider(backend, device, {name: '', safetyCompletedAt: null});
      await fillField('Full name', 'New Rider');
    },
  },
  {
    name: 'Agreement',
    request: 'signAgreement',
    control: 'Sign and continue',
    resultText: 'Step 3 of 3',
    documentCounts: {signatures: 1},
    async openForm(backend, device) {
      await launchAsRider(backend, device, {
        agreementVersion: null,
        safetyCompletedAt: null,
      });
      await fillField('Signature', 'Test Rider');
      await pressControl('checkbox', /I have read/);
    },
  },
  {
    name: 'Safety walkthrough',
    request: 'completeSafetyWalkthrough',
    control: 'Start riding',
    resultText: 'Trips',
    async openForm(backend, device) {
      await launchAsRider(backend, device, {safetyCompletedAt: null});
      await pressButtons('Next', 'Next', 'Next');
    },
  },
  {
    name: 'Delete account',
    request: 'deleteAccount',
    control: 'Yes, delete it',
    resultText: 'Send code',
    documentCounts: {users: 0},
    openForm: (backend, device) =>
      openProfileItem(backend, device, 'Delete account', 'Delete my account'),
  },
  {
    name: 'Add card',
    request: 'savePaymentMethod',
    control: /Save card|Try again/,
    resultText: 'Visa •••• 4242',
    documentCounts: {paymentMethods: 1},
    async openForm(backend, device) {
      await seedUser(backend);
      await launchFromLink(backend, device, 'wallet');
      await pressButtons('Add payment method', /Credit or debit card/);
      await fillField('Card number', TEST_CARDS.visa);
    },
  },
  {
    name: 'Remove card',
    request: 'removePaymentMethod',
    control: 'Remove',
    resultText: /No payment method/,
    documentCounts: {paymentMethods: 0},
    async openForm(backend, device) {
      await openProfileItem(backend, device, 'Payment methods');
      await seedCard(backend, 'rider');
      await pressButton('Remove Visa •••• 4242');
    },
  },
  {
    name: 'Pay balance',
    request: 'payOutstandingBalance',
    control: 'Pay $4.00',
    resultText: 'Paid',
    chargedCents: [400],
    async openForm(backend, device) {
      await seedChargedRide(backend, TEST_CARDS.insufficientFunds);
      await seedCard(backend, 'rider');
      await launchFromLink(backend, device, 'receipt/ride-1');
    },
  },
  {
    name: 'Cancel booking',
    request: 'cancelBooking',
    control: 'Yes, cancel it',
    resultText: 'Refund to Visa •••• 4242',
    documentCounts: {cardRefunds: 1},
    async openForm(backend, device) {
      await openGroupBooking(backend, device);
      await pressButton('Cancel booking');
    },
  },
  {
    name: 'Remove rider',
    request: 'removeRider',
    control: 'Remove rider',
    resultText: /room for 2 more riders/,
    documentCounts: {riders: 0},
    async openForm(backend, device) {
      await openGroupBooking(backend, device);
      await pressButton('Remove invitee@example.com');
    },
  },
  {
    name: 'Accept invite',
    request: 'respondToInvite',
    control: 'Accept invite',
    resultText: 'Unlock appears here when the booking starts.',
    openForm: (backend, device) => openGroupBooking(backend, device, 'invitee'),
  },
  {
    name: 'Reserve',
    request: 'reserveBike',
    control: 'Reserve',
    isHiddenOffline: true,
    resultText: 'Cancel',
    documentCounts: {reservations: 1},
    openForm: openBikeSheet,
  },
  {
    name: 'Cancel reservation',
    request: 'cancelReservation',
    control: 'Cancel reservation',
    resultText: 'Trips',
    documentCounts: {reservations: 0},
    async openForm(backend, device) {
      await launchRiderApp(backend, RESERVABLE_FLEET, device);
      await requestReservation(backend);
    },
  },
  {
    name: 'Unlock bike',
    request: 'startRide',
    control: /^(Unlock bike|Try again)$/,
    resultText: /^Cancel/,
    documentCounts: {rides: 1},
    async openForm(backend, device) {
      await openBikeSheet(backend, device);
      await pressButton('Start ride');
    },
  },
];
