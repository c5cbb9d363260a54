import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FirebaseError} from 'firebase/app';
import {runTransaction, WriteBatch} from 'firebase/firestore';
import Modal from 'react-native-modal';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import type {NetworkMode} from '../../../dev/fakes/fakeNetwork';
import {loadUser} from '../../../functions/src/data/users';
import {selectUser} from '../../../src/redux/features/sessionSlice';
import {
  getAppStore,
  NOT_SENT_TEXT,
  pressHardwareBack,
  swipeBack,
  UNKNOWN_OUTCOME_TEXT,
} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {collectChargedCents} from '../../support/server/rideScenario';
import {waitUntil} from '../../support/waitUntil';
import {firePress, type FormCase} from './formCase';
import {LISTENER_FORMS} from './listenerForms';
import {REPLY_FORMS} from './replyForms';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  runTransaction: jest.fn(),
}));

const firestoreSdk = jest.requireActual('firebase/firestore');
const commitBatch = WriteBatch.prototype.commit;
const backend = setUpBackend();
let device: FakeDevice;
let requestedUrls: string[];

beforeEach(() => {
  device = createFakeDevice(backend);
  requestedUrls = [];
  const {wrapFetch} = device.network;
  device.network.wrapFetch = baseFetch => (input, init) => {
    requestedUrls.push(String(input));
    return wrapFetch(baseFetch)(input, init);
  };
  jest
    .mocked(runTransaction)
    .mockImplementation((...parameters) =>
      commitOnFakeNetwork(() => firestoreSdk.runTransaction(...parameters)),
    );
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function () {
    return commitOnFakeNetwork(() => commitBatch.call(this));
  });
});

/** In Node, Firestore uses gRPC, which the fake network does not intercept. */
function commitOnFakeNetwork(commitWrite: () => Promise<unknown>) {
  const commit = device.network.wrapFetch(async () => {
    await commitWrite();
    return new Response();
  });
  return commit(`${backend.addresses.functionsUrl}/commit`).then(
    () => null,
    error => Promise.reject(new FirebaseError('unavailable', error.message)),
  );
}

/** Resolves once the request has reached the fake network. */
async function submitForm(
  {control, role, request}: FormCase,
  mode: NetworkMode,
) {
  act(() => device.network.setMode(mode));
  requestedUrls = [];
  await firePress(control, role);
  await waitUntil(() => requestedUrls.some(url => url.endsWith(request)));
}

async function expectNothingSentOffline({
  control,
  role = 'button',
  request,
  isHiddenOffline,
  fillLastField,
}: FormCase) {
  const element = fillLastField
    ? null
    : await screen.findByRole(role, {name: control, disabled: false});
  act(() => device.network.setMode('offline'));
  requestedUrls = [];
  if (isHiddenOffline) {
    expect(screen.queryByRole('button', {name: control})).not.toBeOnTheScreen();
    return;
  }

  await (element ? fireEvent.press(element) : fillLastField?.(backend));

  await screen.findByText(NOT_SENT_TEXT);
  expect(requestedUrls.filter(url => url.endsWith(request))).toEqual([]);
}

function readOpenViews() {
  return {
    headings: screen
      .queryAllByRole('heading')
      .map(({props}) => String(props.children)),
    modalCount: screen
      .UNSAFE_queryAllByType(Modal)
      .filter(({props}) => props.isVisible).length,
  };
}

function expectBackToBeIgnored() {
  const openViews = readOpenViews();

  pressHardwareBack();
  swipeBack();

  expect(readOpenViews()).toEqual(openViews);
}

async function expectUnknownOutcome({request}: FormCase) {
  await screen.findByText(UNKNOWN_OUTCOME_TEXT);
  // A dialog's other button must not promise to keep what the request may have removed.
  expect(screen.queryByText(/^Keep /)).not.toBeOnTheScreen();
  // Ends the retry window, so that no automatic retry races with the next submit.
  backend.clock.advanceTime(61_000);
  if (request === 'commit') {
    await waitForUserSnapshot();
  }
}

/** react-hook-form drops a submit in the tick in which a snapshot changes the form's `values`. */
function waitForUserSnapshot() {
  return waitFor(async () =>
    expect(selectUser(getAppStore().getState())).toEqual(
      await loadUser(backend.firestore, 'rider'),
    ),
  );
}

async function expectResult({
  resultText,
  documentCounts = {},
  mailCounts = {},
  chargedCents,
  expectEffect,
}: FormCase) {
  await screen.findAllByText(resultText);
  await backend.functions.waitUntilIdle();
  await waitFor(() =>
    expect(screen.queryByRole('button', {busy: true})).not.toBeOnTheScreen(),
  );
  for (const [collectionId, count] of Object.entries(documentCounts)) {
    const {size} = await backend.firestore.collectionGroup(collectionId).get();
    expect({collectionId, size}).toEqual({collectionId, size: count});
  }
  for (const [recipient, count] of Object.entries(mailCounts)) {
    const messages = await backend.readMail();
    expect(messages.filter(({to}) => to === recipient)).toHaveLength(count);
  }
  // A switch has no result text of its own, so its write can still be in flight.
  await waitFor(async () => expectEffect?.(backend));
  if (chargedCents) {
    expect(await collectChargedCents(backend)).toEqual(chargedCents);
  }
}

describe('after an offline submit, a lost reply, and Back during a slow retry', () => {
  it.each(REPLY_FORMS)('$name takes effect once', async form => {
    await form.openForm(backend, device);
    await expectNothingSentOffline(form);

    await submitForm(form, 'losing_replies');
    await expectUnknownOutcome(form);

    await submitForm(form, 'holding_replies');
    expectBackToBeIgnored();
    device.network.setMode('online');

    await expectResult(form);
  });
});

// A snapshot replaces these forms as soon as the write commits, so their slow request is not delivered.
describe('after an offline submit, Back during a slow request, and a retry whose reply is lost', () => {
  it.each(LISTENER_FORMS)('$name takes effect once', async form => {
    await form.openForm(backend, device);
    await expectNothingSentOffline(form);

    await submitForm(form, 'unresponsive');
    expectBackToBeIgnored();
    device.network.setMode('losing_replies');
    await expectUnknownOutcome(form);

    await submitForm(form, 'losing_replies');

    await expectResult(form);
  });
});
