// version1.json is what release 1.0.0 stored after a rider ended a ride offline.
// It stands for data that users hold, so it is never edited or regenerated.
import {screen} from '@testing-library/react-native';
import type {z} from 'zod';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import * as booking from '../../../domain/schemas/booking';
import * as coupon from '../../../domain/schemas/coupon';
import * as fleet from '../../../domain/schemas/fleet';
import {idCheckSchema} from '../../../domain/schemas/idCheck';
import {locationShareSchema} from '../../../domain/schemas/locationShare';
import {userNotificationSchema} from '../../../domain/schemas/notification';
import * as payment from '../../../domain/schemas/payment';
import {photoSchema} from '../../../domain/schemas/photo';
import {pricingSchema} from '../../../domain/schemas/pricing';
import {receiptSchema} from '../../../domain/schemas/receipt';
import {reservationSchema} from '../../../domain/schemas/reservation';
import {rideSchema} from '../../../domain/schemas/ride';
import * as support from '../../../domain/schemas/support';
import * as ticket from '../../../domain/schemas/ticket';
import * as user from '../../../domain/schemas/user';
import {launchApp, pressButton} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {loadRide} from '../../support/server/rides';
import {waitUntil} from '../../support/waitUntil';
import {documents, offlineRideId, phoneStorage} from './version1.json';

const backend = setUpBackend();

const SCHEMAS_BY_COLLECTION_IDS: Record<string, z.ZodType> = {
  bookings: booking.bookingSchema,
  'bookings/riders': booking.bookingRiderSchema,
  cardRefunds: payment.cardRefundSchema,
  coupons: coupon.couponSchema,
  feedback: support.feedbackSchema,
  fleets: fleet.fleetSchema,
  'fleets/bikes': fleet.bikeSchema,
  'fleets/parkingAreas': fleet.parkingAreaSchema,
  'fleets/pricing': pricingSchema,
  idChecks: idCheckSchema,
  locationShares: locationShareSchema,
  operators: fleet.operatorSchema,
  operatorSettings: fleet.operatorSettingsSchema,
  payments: payment.paymentSchema,
  photos: photoSchema,
  problemReports: support.problemReportSchema,
  receipts: receiptSchema,
  reservations: reservationSchema,
  rides: rideSchema,
  tickets: ticket.ticketSchema,
  'tickets/messages': ticket.ticketMessageSchema,
  userEmails: user.userEmailSchema,
  users: user.userSchema,
  'users/coupons': coupon.userCouponSchema,
  'users/fleetAccess': user.fleetAccessSchema,
  'users/ledger': payment.ledgerEntrySchema,
  'users/notifications': userNotificationSchema,
  'users/paymentMethods': payment.paymentMethodSchema,
};

const storedDocuments = Object.entries(documents).map(([path, data]) => ({
  path,
  collectionIds: path
    .split('/')
    .filter((_, index) => index % 2 === 0)
    .join('/'),
  data:
    'jpeg' in data ? {...data, jpeg: Buffer.from(data.jpeg, 'base64')} : data,
}));

async function writeStoredDocuments() {
  const batch = backend.firestore.batch();
  for (const {path, data} of storedDocuments) {
    batch.set(backend.firestore.doc(path), data);
  }
  batch.update(backend.firestore.doc('operatorSettings/operator-1'), {
    lockGatewayUrl: backend.addresses.lockGatewayUrl,
  });
  await batch.commit();
}

async function launchWithStoredData() {
  await writeStoredDocuments();
  const device = createFakeDevice(backend);
  for (const [key, value] of Object.entries(phoneStorage)) {
    await device.storage.setItem(key, value);
  }
  await launchApp(backend, {userId: 'rider', device});
}

function waitForDocument(path: string) {
  return waitUntil(async () =>
    (await backend.firestore.doc(path).get()).data(),
  );
}

it.each(Object.entries(SCHEMAS_BY_COLLECTION_IDS))(
  'parses each document of %s without losing a field',
  (collectionIds, schema) => {
    const expectedDocuments = storedDocuments
      .filter(document => document.collectionIds === collectionIds)
      .map(({data}) => data);

    expect(schema.array().nonempty().parse(expectedDocuments)).toMatchObject(
      expectedDocuments,
    );
  },
);

it('bills the ride whose end waits in the stored queue', async () => {
  await launchWithStoredData();

  const receipt = await waitForDocument(`receipts/${offlineRideId}`);

  expect(receipt.totalCents).toBe(400);
});

it('sends the stored feedback', async () => {
  await launchWithStoredData();

  const feedback = await waitForDocument(`feedback/${offlineRideId}`);

  expect(feedback.stars).toBe(5);
});

it('uploads the stored end photo', async () => {
  await launchWithStoredData();
  await waitForDocument(`receipts/${offlineRideId}`);
  const {endPhotoUrl} = await loadRide(backend, offlineRideId);

  const photo = await waitForDocument(String(endPhotoUrl));

  expect(photo.kind).toBe('ride_end');
});

describe('on a German phone', () => {
  async function launchInGerman() {
    await writeStoredDocuments();
    const device = createFakeDevice(backend);
    device.locale.setLanguageTag('de-DE');
    return launchApp(backend, {userId: 'other', device});
  }

  it('shows the stored lines of a receipt beside a German total', async () => {
    const device = await launchInGerman();

    device.links.openUrl('anyspoke://receipt/a58b5dff9c39918ee45b19d301da9f6f');

    expect(await screen.findByText('Unlock fee')).toBeOnTheScreen();
    expect(screen.getByText('Ride time')).toBeOnTheScreen();
    expect(screen.getByText('1 min × $0.30')).toBeOnTheScreen();
    expect(screen.getByText('Gesamt')).toBeOnTheScreen();
  });

  it('shows the stored title and body of a notification', async () => {
    await launchInGerman();

    await pressButton(/^Mitteilungen/);

    expect(await screen.findByText('Your receipt is ready')).toBeOnTheScreen();
    expect(
      screen.getByText('Test Fleet, bike 04217: $1.30.'),
    ).toBeOnTheScreen();
  });
});
