import {screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {getNotificationsRef} from '../../../functions/src/data/users';
import {fillField, launchApp, pressButton} from '../../support/app/app';
import {launchAppInRide} from '../../support/app/rideScreens';
import {expectText} from '../../support/app/walletScreens';
import {buildOperator} from '../../support/builders/fleet';
import {setUpBackend} from '../../support/server/backend';
import {
  bookHalfDayForGroup,
  buildStart,
} from '../../support/server/bookedRides';
import {seedBookingFixture} from '../../support/server/bookings';
import {readDocuments} from '../../support/server/readDocuments';
import {endRide, startActiveRide} from '../../support/server/rides';
import {seedRiderWithCard, setMinute} from '../../support/server/rideScenario';
import {
  readReceipt,
  settleAndChargeOrder,
} from '../../support/server/settlement';
import {documents} from '../storedFormats/version1.json';

const backend = setUpBackend();

async function openReceipt(receiptId = 'ride-1', userId = 'rider') {
  const device = await launchApp(backend, {userId});
  device.links.openUrl(`anyspoke://receipt/${receiptId}`);
}

describe('a paid receipt', () => {
  beforeEach(async () => {
    await seedRiderWithCard(backend, 'rider');
    await settleAndChargeOrder(backend, {
      operator: buildOperator({
        legalName: 'Test Bikes LLC',
        address: '1 Test Street',
        taxId: '00-0000000',
        taxRatePct: 20,
        pricesIncludeTax: true,
      }),
    });
  });

  it('shows its number, seller and net amount', async () => {
    await openReceipt();

    await expectText('EGWD-YRGX-ZVVW-70M1');
    await expectText('Test Bikes LLC 1 Test Street Tax ID 00-0000000');
    expect(
      screen.getByRole('listitem', {name: /Net amount/}),
    ).toHaveTextContent('Net amount$3.33');
  });

  it('shows billing details that are added afterwards', async () => {
    await openReceipt();
    await pressButton('Add billing details');

    await fillField('Name or company', ' Test Studio ');
    await fillField('Tax or VAT ID (optional)', 'DE1');
    await pressButton('Save');

    await expectText('Test Studio Tax ID DE1');
  });

  it('uses the reason chosen under Get help as the subject of the ticket', async () => {
    await openReceipt();
    await pressButton('Get help with this ride');

    await pressButton('Parking fee');

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(
      'Parking fee',
    );
  });

  it('marks only its own notification as read among 12 unread ones', async () => {
    const notificationsRef = getNotificationsRef(backend.firestore, 'rider');
    await Promise.all(
      range(10, 22).map(index =>
        notificationsRef.doc(`notification-${index}`).set({
          id: `notification-${index}`,
          category: 'ride',
          title: 'Your receipt is ready',
          body: '',
          target: {kind: 'receipt', id: index === 21 ? 'ride-1' : 'ride-2'},
          createdAt: 0,
          readAt: null,
        }),
      ),
    );

    await openReceipt();

    await waitFor(async () =>
      expect(
        await readDocuments(notificationsRef.where('readAt', '>', 0)),
      ).toMatchObject([{id: 'notification-21'}]),
    );
  });
});

it('shows a receipt of release 1.0.0 with a number', async () => {
  const path = 'receipts/25ce71b12f9094390249d35478e85b07';
  await seedRiderWithCard(backend, 'rider');
  await backend.firestore.doc(path).set(documents[path]);

  await openReceipt(documents[path].id);

  await expectText('GH87-DP67-9EA1-89VV');
  await expectText('15 May 2027, all day');
});

it('shows the times, the parking area and a photo that was queued offline', async () => {
  const device = await launchAppInRide(backend);
  device.network.setMode('offline');
  await pressButton('End ride');
  await pressButton('Take photo: Parked bike');
  await pressButton('Lock and end ride');
  await pressButton('Lock via Bluetooth');
  await pressButton('Skip');

  device.network.setMode('online');

  await expectText('Test Square');
  await expectText('Unlocked');
  await pressButton('View photo: After the ride');
  expect(
    (await screen.findByRole('img', {name: 'After the ride'})).props.source.uri,
  ).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

it("shows an organizer nothing of where an invited rider's ride ended", async () => {
  await seedBookingFixture(backend);
  const bookingId = await bookHalfDayForGroup(backend);
  setMinute(backend, 350);
  const ride = await startActiveRide(
    backend,
    'invitee',
    buildStart(1, bookingId),
  );
  setMinute(backend, 370);
  await endRide(backend, ride, {endPhotoId: 'photo-1'});
  const receipt = await readReceipt(backend, `${ride.id}-organizer`);

  await openReceipt(receipt.id, 'organizer');

  await expectText('Get help with this booking');
  expect(
    screen.queryByText(/Test Square|After the ride/),
  ).not.toBeOnTheScreen();
  expect(JSON.stringify(receipt)).not.toMatch(
    /Test Square|area-1|photos\/|"lat"/,
  );
});
