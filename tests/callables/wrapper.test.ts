import {deleteApp, getApps} from 'firebase/app';
import {createUserWithEmailAndPassword} from 'firebase/auth';
import {CURRENT_AGREEMENT_VERSION} from '../../domain/account/user';
import {loadUser} from '../../functions/src/data/users';
import {callFunction} from '../../src/redux/api/requests';
import {connectFirebaseClient} from '../support/app/firebaseClient';
import {setUpEmulatorBackend} from '../support/server/emulatorBackend';
import {expectRefusal} from '../support/server/refusals';
import {seedUser} from '../support/server/seed';

const backend = setUpEmulatorBackend();
const request = {version: CURRENT_AGREEMENT_VERSION, signedName: 'Test Rider'};

afterEach(() => Promise.all(getApps().map(deleteApp)));

it('passes the user id and the normalized input to the handler', async () => {
  await seedUser(backend, {id: 'rider', agreementVersion: null});
  const client = await connectFirebaseClient(backend, {userId: 'rider'});

  await callFunction(client, 'signAgreement', {
    ...request,
    signedName: ' Signed Name ',
  });

  const user = await loadUser(backend.firestore, 'rider');
  expect(user.agreementSignedName).toBe('Signed Name');
});

it('refuses an account made through another Auth provider', async () => {
  const client = await connectFirebaseClient(backend);
  await createUserWithEmailAndPassword(
    client.auth,
    `password-${Date.now()}@example.com`,
    'password',
  );

  await expectRefusal(
    callFunction(client, 'signAgreement', request),
    'unauthenticated',
  );
});

it('names the field of an invalid input', async () => {
  const client = await connectFirebaseClient(backend, {userId: 'rider'});

  await expectRefusal(
    callFunction(client, 'signAgreement', {
      ...request,
      signedName: 'x'.repeat(101),
    }),
    'invalid_input',
    {field: 'signedName'},
  );
});
