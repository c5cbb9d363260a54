import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {createOfflineStore} from '../../tests/support/app/offlineStore';
import {callFunction} from '../redux/api/requests';
import {connectivityChanged} from '../redux/features/deviceSlice';
import {ServicesContext} from './useServices';
import {type SubmitOptions, useSubmit} from './useSubmit';

jest.mock('../redux/api/requests');

const Stack = createNativeStackNavigator();
const sendRequest = jest.fn();
const onSuccess = jest.fn();
let app: Awaited<ReturnType<typeof createOfflineStore>>;

beforeEach(async () => {
  app = await createOfflineStore();
  jest.useFakeTimers();
  sendRequest.mockReset().mockResolvedValue('done');
  onSuccess.mockReset();
});
afterEach(() => jest.useRealTimers());

function Providers({children}: PropsWithChildren) {
  return (
    <ServicesContext value={app.services}>
      <Provider store={app.store}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Form">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesContext>
  );
}

function advanceTime(elapsedMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

async function setIsOnline(isOnline: boolean) {
  await act(async () => app.store.dispatch(connectivityChanged(isOnline)));
  await advanceTime(0);
}

async function openForm(options?: SubmitOptions<string, string>) {
  const {result, unmount} = renderHook(
    () => useSubmit(sendRequest, {storageKey: 'form', onSuccess, ...options}),
    {wrapper: Providers},
  );
  await advanceTime(0);
  return {
    result,
    unmount,
    async submitDraft() {
      act(() => result.current.submit('text'));
      await advanceTime(0);
    },
  };
}

function countRequestIds() {
  return new Set(sendRequest.mock.calls.map(([, , requestId]) => requestId))
    .size;
}

function replyAfter15Seconds() {
  return new Promise(resolve => setTimeout(resolve, 15_000, 'done'));
}

it.each([
  [9_999, {isPending: true, isOutcomeUnknown: false}],
  [10_000, {isPending: false, isOutcomeUnknown: true}],
  [15_000, {isPending: false, isOutcomeUnknown: false}],
])('%d ms into a 15 s request, returns %j', async (elapsedMs, expected) => {
  sendRequest.mockImplementation(replyAfter15Seconds);
  const form = await openForm();

  await form.submitDraft();
  await advanceTime(elapsedMs);

  expect(form.result.current).toMatchObject(expected);
});

it('resolves no_reply by a retry with the same id', async () => {
  sendRequest.mockRejectedValueOnce({reason: 'no_reply'});
  const form = await openForm();

  await form.submitDraft();
  await advanceTime(2_000);

  expect(onSuccess.mock.calls).toEqual([['done', 'text']]);
  expect(countRequestIds()).toBe(1);
});

it('stops after four retries', async () => {
  sendRequest.mockRejectedValue({reason: 'no_reply'});
  const form = await openForm();

  await form.submitDraft();
  await advanceTime(600_000);

  expect(sendRequest).toHaveBeenCalledTimes(5);
});

it('does not retry after an unmount', async () => {
  sendRequest.mockRejectedValue({reason: 'no_reply'});
  const form = await openForm();
  await form.submitDraft();

  form.unmount();
  await advanceTime(600_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('skips the remaining calls of a submit that a later one supersedes', async () => {
  sendRequest.mockImplementationOnce(async (_draft, callServer) => {
    await replyAfter15Seconds();
    return callServer('reportProblem', {});
  });
  const form = await openForm();
  await form.submitDraft();
  await advanceTime(10_000);

  await form.submitDraft();
  await advanceTime(5_000);

  expect(callFunction).not.toHaveBeenCalled();
});

describe.each([
  ['no_reply', 1],
  ['processor_timeout', 1],
  ['server_busy', 1],
  ['unauthenticated', 1],
  ['card_declined', 2],
])('after %s, two submits have %d distinct ids', (reason, idCount) => {
  beforeEach(() => {
    sendRequest.mockRejectedValueOnce({reason});
  });

  it('without a storageKey', async () => {
    const form = await openForm({storageKey: undefined});

    await form.submitDraft();
    await form.submitDraft();

    expect(countRequestIds()).toBe(idCount);
  });

  it('when the form is reopened between them', async () => {
    const form = await openForm();
    await form.submitDraft();
    form.unmount();

    await (await openForm({canResend: false})).submitDraft();

    expect(countRequestIds()).toBe(idCount);
  });
});

describe('a form that is reopened after its reply arrived while it was unmounted', () => {
  beforeEach(async () => {
    sendRequest.mockImplementationOnce(replyAfter15Seconds);
    const form = await openForm();
    await form.submitDraft();
    form.unmount();
    await advanceTime(15_000);
  });

  it('resolves the outcome by a repeat with the same id', async () => {
    await openForm();

    expect(onSuccess.mock.calls).toEqual([['done', 'text']]);
    expect(countRequestIds()).toBe(1);
  });

  it('resolves the outcome on reconnecting', async () => {
    await setIsOnline(false);
    await openForm();

    await setIsOnline(true);

    expect(onSuccess).toHaveBeenCalledTimes(1);
  });

  it('sends nothing when canResend is false', async () => {
    const form = await openForm({canResend: false});

    expect(form.result.current.isOutcomeUnknown).toBe(true);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

it('deletes the stored request after a success', async () => {
  const form = await openForm();

  await form.submitDraft();

  expect(app.store.getState().storedRequests.byKey).toEqual({});
});

it('fails each offline submit with not_sent, without sending', async () => {
  await setIsOnline(false);
  const form = await openForm();

  await form.submitDraft();
  await form.submitDraft();

  expect(form.result.current.failure).toEqual({reason: 'not_sent'});
  expect(sendRequest).not.toHaveBeenCalled();
});

it('fails an offline submit after no_reply with outcome_unknown', async () => {
  sendRequest.mockRejectedValueOnce({reason: 'no_reply'});
  const form = await openForm();
  await form.submitDraft();
  await setIsOnline(false);

  await form.submitDraft();

  expect(form.result.current.failure).toEqual({reason: 'outcome_unknown'});
});
