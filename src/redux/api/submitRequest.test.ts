import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {connectivityChanged} from '../features/deviceSlice';
import {selectStoredRequest} from '../features/storedRequestsSlice';
import {submitRequest} from './submitRequest';

const UNKNOWN = {failure: {reason: 'outcome_unknown'}};

async function setUpSubmission() {
  const {store} = await createOfflineStore();
  jest.useFakeTimers();
  const sendRequest = jest.fn().mockResolvedValue('done');
  const outcomes: unknown[] = [];
  return {
    store,
    sendRequest,
    outcomes,
    getRequestIds: () => new Set(sendRequest.mock.calls.flat()),
    async submit({wasOutcomeUnknown = false} = {}) {
      const abortController = new AbortController();
      store.dispatch(
        submitRequest({
          draft: 'text',
          storageKey: 'form',
          wasOutcomeUnknown,
          signal: abortController.signal,
          sendRequest,
          onOutcome: outcome => outcomes.push(outcome),
        }),
      );
      await jest.advanceTimersByTimeAsync(0);
      return abortController;
    },
  };
}

function replyAfter15Seconds() {
  return new Promise(resolve => setTimeout(resolve, 15_000, 'done'));
}

afterEach(() => jest.useRealTimers());

it.each([
  [9_999, []],
  [10_000, [UNKNOWN]],
  [15_000, [UNKNOWN, {result: 'done'}]],
])(
  '%d ms into a 15 s request, has reported %j',
  async (elapsedMs, expected) => {
    const {submit, sendRequest, outcomes} = await setUpSubmission();
    sendRequest.mockImplementation(replyAfter15Seconds);

    await submit();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(outcomes).toEqual(expected);
  },
);

it('resolves no_reply by a retry with the same id', async () => {
  const {submit, sendRequest, outcomes, getRequestIds} =
    await setUpSubmission();
  sendRequest.mockRejectedValueOnce({reason: 'no_reply'});

  await submit();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(outcomes).toEqual([UNKNOWN, {result: 'done'}]);
  expect(getRequestIds().size).toBe(1);
});

it('stops after four retries', async () => {
  const {submit, sendRequest} = await setUpSubmission();
  sendRequest.mockRejectedValue({reason: 'no_reply'});

  await submit();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sendRequest).toHaveBeenCalledTimes(5);
});

it('does not retry after an abort', async () => {
  const {submit, sendRequest} = await setUpSubmission();
  sendRequest.mockRejectedValue({reason: 'no_reply'});

  (await submit()).abort();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('keeps the id of a request whose success arrives after an abort', async () => {
  const {submit, sendRequest, getRequestIds} = await setUpSubmission();
  sendRequest.mockImplementationOnce(replyAfter15Seconds);
  (await submit()).abort();
  await jest.advanceTimersByTimeAsync(15_000);

  await submit();

  expect(getRequestIds().size).toBe(1);
});

it.each([
  ['no_reply', 1],
  ['processor_timeout', 1],
  ['unauthenticated', 1],
  ['card_declined', 2],
])('after %s, two submits have %d distinct ids', async (reason, idCount) => {
  const {submit, sendRequest, getRequestIds} = await setUpSubmission();
  sendRequest.mockRejectedValueOnce({reason});

  await submit();
  await submit();

  expect(getRequestIds().size).toBe(idCount);
});

it('removes the stored request after a success', async () => {
  const {submit, store} = await setUpSubmission();

  await submit();

  expect(selectStoredRequest(store.getState(), 'form')).toBeUndefined();
});

it.each([
  [false, 'not_sent'],
  [true, 'outcome_unknown'],
])(
  'offline with wasOutcomeUnknown=%s, reports %s without sending',
  async (wasOutcomeUnknown, reason) => {
    const {submit, store, sendRequest, outcomes} = await setUpSubmission();
    store.dispatch(connectivityChanged(false));

    await submit({wasOutcomeUnknown});

    expect(outcomes).toEqual([{failure: {reason}}]);
    expect(sendRequest).not.toHaveBeenCalled();
  },
);
