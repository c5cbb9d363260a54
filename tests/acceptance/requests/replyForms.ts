import {screen} from '@testing-library/react-native';
import {formatInstant} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {fillField, launchApp} from '../../support/app/app';
import {requestCodeInApp} from '../../support/app/onboarding';
import {launchAppInRide} from '../../support/app/rideScreens';
import {getFleetDate} from '../../support/builders/bookingDates';
import {waitForEmailCode} from '../../support/server/emailCode';
import {
  publishCoupon,
  seedCard,
  TEST_CARDS,
} from '../../support/server/payments';
import {seedUser} from '../../support/server/seed';
import {sendTicket} from '../../support/server/supportRequests';
import {
  type FormCase,
  firePress,
  launchFromLink,
  openBikeSheet,
  openGroupBooking,
  openProfileItem,
  pressButtons,
  seedChargedRide,
} from './formCase';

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
    request: 'commit',
    control: 'Save',
    resultText: 'Renamed Rider',
    async openForm(backend, device) {
      await openProfileItem(backend, device, /Edit profile/);
      await fillField('Full name', 'Renamed Rider');
    },
  },
  {
    name: 'Billing details',
    request: 'commit',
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
      await firePress('Trips', 'tab');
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
        formatInstant(
          DEFAULT_LOCALE,
          Date.parse(getFleetDate(1)),
          'day',
          'UTC',
        ),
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
      await firePress('Add riders');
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
      await firePress(/Share location/);
      await fillField('Their email', 'viewer@example.com');
    },
  },
  {
    name: 'Resend code',
    request: 'requestSignInCode',
    control: 'Resend code',
    resultText: 'We sent you a new code.',
    mailCounts: {'rider@example.com': 2},
    async openForm(backend, device) {
      await launchApp(backend, {device});
      await requestCodeInApp(backend, 'rider@example.com');
      backend.clock.advanceTime(30_000);
    },
  },
  {
    name: 'Email change code',
    request: 'confirmEmailChange',
    control: 'Try again',
    resultText: 'Email address changed.',
    mailCounts: {'rider@example.com': 1},
    async openForm(backend, device) {
      await openProfileItem(backend, device, /Edit profile/, 'Change email');
      await fillField('New email', 'moved@example.com');
      await firePress('Send code');
      await screen.findByLabelText('Code');
    },
    fillLastField: async backend =>
      fillField('Code', await waitForEmailCode(backend, 'moved@example.com')),
  },
  {
    name: 'Default card',
    request: 'setDefaultPaymentMethod',
    control: /Visa/,
    role: 'radio',
    resultText: 'Visa •••• 4242',
    async openForm(backend, device) {
      await openProfileItem(backend, device, 'Payment methods');
      await seedCard(backend, 'rider');
      await seedCard(backend, 'rider', TEST_CARDS.mastercard);
      await screen.findByRole('radio', {name: /Mastercard/, checked: true});
    },
    expectEffect: () =>
      screen.findByRole('radio', {name: /Visa/, checked: true}),
  },
  {
    name: 'Invite again',
    request: 'inviteRider',
    control: 'Invite again: invitee@example.com',
    resultText: 'Invite sent to invitee@example.com.',
    mailCounts: {'invitee@example.com': 2},
    openForm: openGroupBooking,
  },
  {
    name: 'Decline invite',
    request: 'respondToInvite',
    control: 'Yes, decline',
    resultText: 'Invite declined.',
    async openForm(backend, device) {
      await openGroupBooking(backend, device, 'invitee');
      await firePress('Decline invite');
    },
  },
];
