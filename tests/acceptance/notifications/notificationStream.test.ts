import {deleteApp} from 'firebase/app';
import {
  disableNetwork,
  enableNetwork,
  getDocsFromServer,
} from 'firebase/firestore';
import type {FirebaseClient} from '../../../src/config/firebase';
import {getNotificationsRef} from '../../../src/redux/api/notificationsApi';
import {watchNewNotifications} from '../../../src/redux/api/notificationStream';
import type {Unsubscribe} from '../../../src/services/device';
import {connectFirebaseClient} from '../../support/app/firebaseClient';
import {setUpBackend} from '../../support/server/backend';
import {seedNotification} from '../../support/server/supportRequests';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();
let client: FirebaseClient;
let receivedIds: string[];
let unsubscribe: Unsubscribe;

beforeEach(async () => {
  await seedNotification(backend, {id: 'existing', createdAt: 0});
  client = await connectFirebaseClient(backend, {userId: 'rider'});
  receivedIds = [];
  unsubscribe = watchNewNotifications(client.firestore, 'rider', ({id}) =>
    receivedIds.push(id),
  );
  await waitForSnapshots();
});

afterEach(() => {
  unsubscribe();
  return deleteApp(client.auth.app);
});

/** A read shares the listener's stream, so it completes after earlier snapshots. */
function waitForSnapshots() {
  return getDocsFromServer(getNotificationsRef(client.firestore, 'rider'));
}

it('delivers only notifications written after it started', async () => {
  await seedNotification(backend, {id: 'added'});

  await waitUntil(() => receivedIds.includes('added'));
  expect(receivedIds).toEqual(['added']);
});

it('does not deliver a notification again when it is marked as read', async () => {
  await seedNotification(backend, {id: 'first'});
  await waitUntil(() => receivedIds.includes('first'));

  await seedNotification(backend, {id: 'first', readAt: 2});
  await seedNotification(backend, {id: 'second', createdAt: 3});

  await waitUntil(() => receivedIds.includes('second'));
  expect(receivedIds).toEqual(['first', 'second']);
});

it('delivers the newest five, oldest first, after reconnecting', async () => {
  await disableNetwork(client.firestore);
  for (let index = 1; index <= 7; index += 1) {
    await seedNotification(backend, {id: `${index}`, createdAt: index});
  }

  await enableNetwork(client.firestore);

  await waitUntil(() => receivedIds.includes('7'));
  expect(receivedIds).toEqual(['3', '4', '5', '6', '7']);
});

it('does not deliver an old notification when a newer one is deleted', async () => {
  for (let index = 1; index <= 5; index += 1) {
    await seedNotification(backend, {id: `${index}`, createdAt: index});
  }
  await waitUntil(() => receivedIds.includes('5'));

  await backend.firestore.doc('users/rider/notifications/5').delete();
  await waitForSnapshots();

  expect(receivedIds).toEqual(['1', '2', '3', '4', '5']);
});
