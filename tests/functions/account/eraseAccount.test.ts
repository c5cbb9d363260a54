import {Query} from 'firebase-admin/firestore';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {deleteAccount} from '../../../functions/src/account/deleteAccount';
import {
  eraseAccount,
  retryAccountDeletions,
} from '../../../functions/src/account/eraseAccount';
import {signAgreement} from '../../../functions/src/account/onboarding';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {getRidesRef} from '../../../functions/src/data/rides';
import {createLocationShare} from '../../../functions/src/rides/locationShares/createLocationShare';
import {answerInvite, bookBikes} from '../../support/server/bookings';
import {submitIdPhotos} from '../../support/server/idCheck';
import {finishPendingPayments, seedCard} from '../../support/server/payments';
import {
  findDocumentPaths,
  readDocuments,
} from '../../support/server/readDocuments';
import {endRide, startActiveRide} from '../../support/server/rides';
import {seedRiderWithCard} from '../../support/server/rideScenario';
import {seedFleet, seedFleetAccess, seedUser} from '../../support/server/seed';
import {seedPaidRides} from '../../support/server/seedPaidRides';
import {setUpServer} from '../../support/server/server';
import {sendReport, sendTicket} from '../../support/server/supportRequests';

const server = setUpServer();
const USER_ID = 'departing';
const EMAIL = 'departing@example.com';
const IDENTITY_PATTERN =
  /Departing (Rider|Studio)|departing@example\.com|5035550142/;

beforeEach(async () => {
  await seedFleet(server, {
    bikes: ['04217', '00002', '00003', '00004'].map(qrCode => ({qrCode})),
  });
  await seedRiderWithCard(server, 'other');
  await seedUser(server, {
    id: USER_ID,
    name: 'Departing Rider',
    agreementVersion: null,
    phone: '+15035550142',
    billingDetails: {name: 'Departing Studio', address: null, taxId: null},
  });
  await signAgreement(server.dependencies, USER_ID, {
    version: CURRENT_AGREEMENT_VERSION,
    signedName: 'Departing Rider',
  });
  await seedCard(server, USER_ID);
  await seedFleetAccess(server, USER_ID, 'fleet-1');
  await submitIdPhotos(server, USER_ID);
  await sendTicket(server, {}, USER_ID);
  await sendReport(server, {}, USER_ID);
  await completeSharedRide(USER_ID, 'other@example.com');
  await completeSharedRide('other', EMAIL);
  await exchangeInvites();
  await finishPendingPayments(server);
  await deleteAccount(server.dependencies, USER_ID);
});

async function completeSharedRide(userId: string, viewerEmail: string) {
  const ride = await startActiveRide(server, userId);
  await createLocationShare(server.dependencies, userId, {
    requestId: 'share',
    rideId: ride.id,
    email: viewerEmail,
  });
  await endRide(server, ride);
}

async function exchangeInvites() {
  const otherBookingId = await bookBikes(
    server,
    {quantity: 2, riderEmails: [EMAIL]},
    'other',
  );
  await answerInvite(server, otherBookingId, 'accepted', USER_ID);
  const bookingId = await bookBikes(
    server,
    {quantity: 2, riderEmails: ['other@example.com']},
    USER_ID,
  );
  await answerInvite(server, bookingId, 'accepted', 'other');
  await cancelBooking(server.dependencies, USER_ID, {bookingId});
}

it('leaves the name, email, phone number and billing details nowhere in the database', async () => {
  await eraseAccount(server.dependencies, USER_ID);

  expect(await findDocumentPaths(server, IDENTITY_PATTERN)).toEqual([]);
});

it('keeps the user id only in financial records', async () => {
  await eraseAccount(server.dependencies, USER_ID);

  const paths = await findDocumentPaths(server, /departing/);
  expect(new Set(paths.map(path => path.split('/').at(-2)))).toEqual(
    new Set([
      'bookings',
      'cardRefunds',
      'ledger',
      'payments',
      'receipts',
      'rides',
    ]),
  );
});

it('deletes the Auth user', async () => {
  const {auth} = server.dependencies;
  await auth.createUser({uid: USER_ID});

  await eraseAccount(server.dependencies, USER_ID);

  await expect(auth.getUser(USER_ID)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('finishes from the schedule after an interruption', async () => {
  jest.spyOn(server.firestore, 'collectionGroup').mockImplementationOnce(() => {
    throw new Error('Injected fault');
  });
  await expect(eraseAccount(server.dependencies, USER_ID)).rejects.toThrow(
    'Injected fault',
  );

  await retryAccountDeletions(server.dependencies);

  expect(await findDocumentPaths(server, IDENTITY_PATTERN)).toEqual([]);
});

describe('with more rides than one page', () => {
  beforeEach(async () => {
    await seedRiderWithCard(server, USER_ID);
    await seedPaidRides(server, USER_ID, 120);
    await deleteAccount(server.dependencies, USER_ID);
  });

  it('leaves no position or parking area in any ride', async () => {
    await eraseAccount(server.dependencies, USER_ID);

    const rides = await readDocuments(
      getRidesRef(server.firestore).where('userId', '==', USER_ID),
    );
    expect(rides).toHaveLength(121);
    expect(
      rides.find(ride => /"lat"|Test Square/.test(JSON.stringify(ride))),
    ).toBeUndefined();
  });

  it('reads at most 100 documents in one query', async () => {
    const getSnapshot = jest.spyOn(Query.prototype, 'get');

    await eraseAccount(server.dependencies, USER_ID);

    const snapshots = await Promise.all(
      getSnapshot.mock.results.map(({value}) => value),
    );
    getSnapshot.mockRestore();
    expect(Math.max(...snapshots.map(({size}) => size))).toBe(100);
  });
});
