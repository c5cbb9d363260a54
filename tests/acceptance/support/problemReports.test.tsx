import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {createMemoryStorage} from '../../../dev/fakes/memoryStorage';
import {HOUR_MS} from '../../../domain/time';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {
  fillField,
  launchApp,
  pressButton,
  pressTab,
  restartApp,
  swipeBack,
  UNKNOWN_OUTCOME_TEXT,
} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {waitForMail} from '../../support/server/inbox';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {seedFleet, seedUser} from '../../support/server/seed';
import {
  OPERATOR_EMAIL,
  readReports,
  sendReport,
} from '../../support/server/supportRequests';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

beforeEach(() => Promise.all([seedUser(backend), seedFleet(backend)]));

async function fillReportForm(device = createFakeDevice(backend)) {
  await launchApp(backend, {userId: 'rider', device});
  await pressButton(/^E-bike 04217/);
  await pressButton('Report problem');
  await pressButton('Brakes');
  await fillField('Details', 'The rear brake slips.');
  return device;
}

it('shows a report from the Bike Sheet as sent, then as forwarded', async () => {
  await fillReportForm();
  backend.smtp.setFault('unavailable');

  await pressButton('Send report');
  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  await backend.functions.waitUntilIdle();
  backend.smtp.setFault(null);
  backend.clock.advanceTime(HOUR_MS);
  await retryPendingMail(backend.dependencies);

  expect(await screen.findByText('Report forwarded')).toBeOnTheScreen();
});

it("delivers the text and the photo to the operator's inbox", async () => {
  await fillReportForm();
  await pressButton('Take photo: Photo');
  await screen.findByRole('img', {name: 'Photo'});

  await pressButton('Send report');

  expect(await waitForMail(backend, OPERATOR_EMAIL)).toMatchObject({
    text: expect.stringContaining('The rear brake slips.'),
    attachments: [{contentType: 'image/jpeg'}],
  });
  expect(await screen.findByText('Report forwarded')).toBeOnTheScreen();
});

it('returns to the map by Done after Back during a slow report', async () => {
  const {network} = await fillReportForm();
  network.setMode('holding_replies');
  await pressButton('Send report');
  swipeBack();
  network.setMode('online');

  await pressButton('Done');

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

it('lists a report under Support with its state', async () => {
  await sendReport(backend);
  await launchApp(backend, {userId: 'rider'});
  await pressTab('Profile');
  await pressButton(/^Support/);
  await pressTab('Reports');
  await screen.findByText('Forwarded');

  await pressButton(/Brakes · Bike 04217/);

  expect(await screen.findByText('The rear brake slips.')).toBeOnTheScreen();
});

it('files one report with the text that was edited after a lost reply', async () => {
  const device = await fillReportForm();
  device.network.setMode('losing_replies');
  await pressButton('Send report');
  await screen.findByText(UNKNOWN_OUTCOME_TEXT);

  device.network.setMode('online');
  await fillField('Details', 'Both brakes slip.');
  await pressButton('Send report');

  expect(await screen.findByText('Both brakes slip.')).toBeOnTheScreen();
  expect(await readReports(backend)).toHaveLength(1);
});

describe('a report with a photo that is resent after a restart', () => {
  let storage: ReturnType<typeof createMemoryStorage>;

  function getStoredPhotoKeys() {
    return Object.keys(storage.getItems()).filter(key =>
      key.startsWith('requestPhoto:'),
    );
  }

  beforeEach(async () => {
    storage = createMemoryStorage();
    const device = createFakeDevice({...backend, storage});
    await fillReportForm(device);
    await pressButton('Take photo: Photo');
    await screen.findByRole('img', {name: 'Photo'});
    device.network.setMode('unresponsive');
    await pressButton('Send report');
    await waitUntil(() => getStoredPhotoKeys().length === 1);
    device.network.setMode('offline');
    await restartApp(backend, device);
    device.network.setMode('online');
    await pressButton(/^E-bike 04217/);
    await pressButton('Report problem');
    await screen.findByText('Report forwarded');
  });

  it('delivers the photo to the operator', async () => {
    expect(await waitForMail(backend, OPERATOR_EMAIL)).toMatchObject({
      attachments: [{contentType: 'image/jpeg'}],
    });
  });

  it('removes the photo from storage', () => {
    expect(getStoredPhotoKeys()).toEqual([]);
  });
});

it('accepts a new photo for a stored report whose photo row is missing', async () => {
  const storage = createMemoryStorage();
  const device = await fillReportForm(createFakeDevice({...backend, storage}));
  device.network.setMode('unresponsive');
  await pressButton('Send report');
  const photoKey = await waitUntil(() =>
    Object.keys(storage.getItems()).find(key =>
      key.startsWith('requestPhoto:'),
    ),
  );
  device.network.setMode('offline');
  await restartApp(backend, device);
  await storage.removeItem(photoKey);
  device.network.setMode('online');
  await pressButton(/^E-bike 04217/);
  await pressButton('Report problem');

  await pressButton('Take photo: Photo');
  await screen.findByRole('img', {name: 'Photo'});
  await pressButton('Send report');

  expect(await waitForMail(backend, OPERATOR_EMAIL)).toMatchObject({
    attachments: [{contentType: 'image/jpeg'}],
  });
});

it('opens a resolved report from its notification', async () => {
  const reportId = await sendReport(backend);
  await launchApp(backend, {userId: 'rider'});

  await submitOperatorAction(backend, 'problem-reports/resolveReport', {
    reportId,
  });
  await pressButton('Alerts, unread');
  await pressButton(/Your report is resolved/);

  expect(await screen.findByText('Problem resolved')).toBeOnTheScreen();
});
