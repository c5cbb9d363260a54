import {screen} from '@testing-library/react-native';
import {loadUser} from '../../../functions/src/data/users';
import {fillField, launchApp} from '../../support/app/app';
import {seedCard, TEST_CARDS} from '../../support/server/payments';
import {
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {seedRideScenario} from '../../support/server/rideScenario';
import {seedUser} from '../../support/server/seed';
import {
  readNotifications,
  seedNotification,
} from '../../support/server/supportRequests';
import {
  type FormCase,
  firePress,
  launchAsRider,
  launchFromLink,
  openBikeSheet,
  openGroupBooking,
  openProfileItem,
  pressButtons,
  seedChargedRide,
} from './formCase';

/** Forms whose result comes from a Firestore listener. */
export const LISTENER_FORMS: FormCase[] = [
  {
    name: 'Contact info',
    request: 'commit',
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
      await firePress(/I have read/, 'checkbox');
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
      await firePress('Remove Visa •••• 4242');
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
      await firePress('Cancel booking');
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
      await firePress('Remove invitee@example.com');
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
      await seedRideScenario(backend, RESERVABLE_FLEET);
      await requestReservation(backend);
      await launchApp(backend, {userId: 'rider', device});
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
      await firePress('Start ride');
    },
  },
  {
    name: 'Notification switch',
    request: 'commit',
    control: 'Rides',
    role: 'switch',
    resultText: 'Rides',
    openForm: (backend, device) =>
      openProfileItem(backend, device, /^Notifications/),
    async expectEffect({firestore}) {
      expect((await loadUser(firestore, 'rider')).notifPrefs.ride).toBe(false);
    },
  },
  {
    name: 'Mark all as read',
    request: 'commit',
    control: 'Mark all as read',
    resultText: 'Spring offer',
    async openForm(backend, device) {
      await seedNotification(backend);
      await launchAsRider(backend, device);
      await firePress('Alerts, unread');
      await screen.findByText('Ten percent off.');
    },
    async expectEffect(backend) {
      expect(await readNotifications(backend)).toMatchObject([
        {readAt: backend.clock.getCurrentTimeMs()},
      ]);
    },
  },
];
