import {deleteApp, getApps} from 'firebase/app';
import {httpsCallable} from 'firebase/functions';
import type {CallableName} from '../../domain/callables';
import type {FirebaseClient} from '../../src/config/firebase';
import {connectFirebaseClient} from '../support/app/firebaseClient';
import {
  buildValidRequests,
  CALLABLE_NAMES,
} from '../support/builders/validRequests';
import {connectEmulatorBackend} from '../support/server/emulatorBackend';
import {expectRefusal} from '../support/server/refusals';

const PUBLIC_NAMES: CallableName[] = ['requestSignInCode', 'verifySignInCode'];
const PRIVATE_NAMES = CALLABLE_NAMES.filter(
  name => !PUBLIC_NAMES.includes(name),
);

let signedOutClient: FirebaseClient;
let signedInClient: FirebaseClient;

beforeAll(async () => {
  const backend = connectEmulatorBackend();
  signedOutClient = await connectFirebaseClient(backend);
  signedInClient = await connectFirebaseClient(backend, {userId: 'rider'});
});
afterAll(() => Promise.all(getApps().map(deleteApp)));

// A function that is not deployed answers without a reason, and fails each test.
function sendCallableRequest(
  {functions}: FirebaseClient,
  name: CallableName,
  data: unknown,
) {
  return httpsCallable(functions, name)(data);
}

it.each(PRIVATE_NAMES)('%s refuses a signed-out caller', name =>
  expectRefusal(
    sendCallableRequest(signedOutClient, name, buildValidRequests()[name]),
    'unauthenticated',
  ),
);

it.each(PRIVATE_NAMES)('%s refuses input of the wrong type', name =>
  expectRefusal(
    sendCallableRequest(signedInClient, name, ['text']),
    'invalid_input',
  ),
);

it.each(PUBLIC_NAMES)('%s validates the input of a signed-out caller', name =>
  expectRefusal(
    sendCallableRequest(signedOutClient, name, ['text']),
    'invalid_input',
  ),
);
