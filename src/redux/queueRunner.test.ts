import {createOfflineStore} from '../../tests/support/app/offlineStore';
import {callFunction} from './api/requests';
import {connectivityChanged} from './features/deviceSlice';
import {queuePhoto} from './features/photos/photoQueue';
import {feedbackQueued} from './features/support/pendingFeedbackSlice';
import {runOfflineQueues} from './queueRunner';

jest.mock('./api/requests');
const sendRequest = jest.mocked(callFunction);

async function startRunner() {
  const {store} = await createOfflineStore();
  jest.useFakeTimers();
  return {
    dispatch: store.dispatch,
    stopRunner: runOfflineQueues(store),
    async queueFeedback(rideId: string) {
      store.dispatch(feedbackQueued({rideId, stars: 5, tags: [], note: ''}));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function getSentRideIds() {
  return sendRequest.mock.calls.map(([, , request]) => request.rideId);
}

afterEach(() => {
  jest.useRealTimers();
  sendRequest.mockReset();
});

it('sends nothing while offline', async () => {
  const {dispatch, queueFeedback} = await startRunner();
  dispatch(connectivityChanged(false));

  await queueFeedback('ride-1');

  expect(getSentRideIds()).toEqual([]);
});

it.each([
  [14_999, ['ride-1']],
  [15_000, ['ride-1', 'ride-1', 'ride-2']],
])('%d ms after no_reply, has sent %j', async (elapsedMs, expected) => {
  const {queueFeedback} = await startRunner();
  sendRequest.mockRejectedValueOnce({reason: 'no_reply'});
  await queueFeedback('ride-1');
  await queueFeedback('ride-2');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getSentRideIds()).toEqual(expected);
});

it('keeps an item that is refused with server_busy', async () => {
  const {queueFeedback} = await startRunner();
  sendRequest.mockRejectedValueOnce({reason: 'server_busy'});
  await queueFeedback('ride-1');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(getSentRideIds()).toEqual(['ride-1', 'ride-1']);
});

it('retries at once on reconnecting', async () => {
  const {dispatch, queueFeedback} = await startRunner();
  sendRequest.mockRejectedValueOnce({reason: 'no_reply'});
  await queueFeedback('ride-1');

  dispatch(connectivityChanged(false));
  dispatch(connectivityChanged(true));

  expect(getSentRideIds()).toEqual(['ride-1', 'ride-1']);
});

it('does not resend an item that is in flight', async () => {
  const {queueFeedback} = await startRunner();
  sendRequest.mockReturnValueOnce(new Promise(() => {}));
  await queueFeedback('ride-1');

  await jest.advanceTimersByTimeAsync(20_000);

  expect(getSentRideIds()).toEqual(['ride-1']);
});

it('sends feedback while a photo upload is in flight', async () => {
  const {dispatch, queueFeedback} = await startRunner();
  sendRequest.mockReturnValueOnce(new Promise(() => {}));
  await dispatch(
    queuePhoto('ride_end', {photoId: 'photo-1', jpegBase64: '/9j/'}),
  );

  await queueFeedback('ride-1');

  expect(sendRequest.mock.calls.map(([, name]) => name)).toEqual([
    'uploadPhoto',
    'submitFeedback',
  ]);
});

it('does not retry after it is stopped', async () => {
  const {stopRunner, queueFeedback} = await startRunner();
  sendRequest.mockRejectedValueOnce({reason: 'no_reply'});
  await queueFeedback('ride-1');

  stopRunner();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(getSentRideIds()).toEqual(['ride-1']);
});
