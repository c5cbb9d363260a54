import {onSnapshot} from 'firebase/firestore';
import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {buildUser} from '../../../tests/support/builders/user';
import {listenerRetryRequested} from './listeners';
import {userApi} from './userApi';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

const user = buildUser();

afterEach(() => jest.useRealTimers());

async function startUserListener() {
  const {store} = await createOfflineStore();
  jest.useFakeTimers();
  const unsubscribe = jest.fn();
  const subscribe = (onSnapshot as jest.Mock).mockReturnValue(unsubscribe);
  const {initiate, select} = userApi.endpoints.watchUser;
  store.dispatch(initiate(user.id));
  await jest.advanceTimersByTimeAsync(0);
  const [, , onNext, onError] = subscribe.mock.lastCall;
  return {
    unsubscribe,
    getState: () => select(user.id)(store.getState()).data,
    requestRetry: () => store.dispatch(listenerRetryRequested()),
    emitError: (code: string) => onError({code}),
    emitDocument: (data: object | null) =>
      onNext({
        ref: {path: `users/${user.id}`},
        metadata: {fromCache: false},
        exists: () => data !== null,
        data: () => data,
      }),
  };
}

it('reports a missing document as null', async () => {
  const listener = await startUserListener();

  listener.emitDocument(null);

  expect(listener.getState()).toEqual({value: null, hasFailed: false});
});

it('fails on an invalid document and keeps the last value', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const listener = await startUserListener();
  listener.emitDocument(user);

  listener.emitDocument({...user, walletBalanceCents: '500'});

  expect(listener.getState()).toEqual({value: user, hasFailed: true});
});

it('fails on a denied user document instead of reporting it as missing', async () => {
  const listener = await startUserListener();

  listener.emitError('permission-denied');

  expect(listener.getState()).toEqual({hasFailed: true});
});

it('fails after 15 s without a snapshot', async () => {
  const listener = await startUserListener();

  jest.advanceTimersByTime(15_000);

  expect(listener.getState()).toEqual({hasFailed: true});
});

it('does not time out after its first snapshot', async () => {
  const listener = await startUserListener();
  listener.emitDocument(user);

  jest.advanceTimersByTime(15_000);

  expect(listener.getState()).toEqual({value: user, hasFailed: false});
});

it('recovers when a snapshot arrives after the timeout', async () => {
  const listener = await startUserListener();
  jest.advanceTimersByTime(15_000);

  listener.emitDocument(user);

  expect(listener.getState()).toEqual({value: user, hasFailed: false});
});

it('ends the timed-out subscription on a retry', async () => {
  const listener = await startUserListener();
  jest.advanceTimersByTime(15_000);

  listener.requestRetry();

  expect(listener.unsubscribe).toHaveBeenCalledTimes(1);
});
