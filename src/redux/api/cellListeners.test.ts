import {onSnapshot} from 'firebase/firestore';
import type {Bike} from '../../../domain/schemas/fleet';
import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {buildBike} from '../../../tests/support/builders/fleet';
import {bikesApi} from './bikesApi';
import {listenerRetryRequested} from './listeners';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

const CELLS = ['u4pru0', 'u4pru1'];
const bike = {...buildBike(), geohash: 'u4pru0'};

afterEach(() => jest.useRealTimers());

async function startCellListeners() {
  const {store} = await createOfflineStore();
  jest.useFakeTimers();
  const unsubscribe = jest.fn();
  const subscribe = (onSnapshot as jest.Mock)
    .mockClear()
    .mockReturnValue(unsubscribe);
  const {initiate, select} = bikesApi.endpoints.watchCellBikes;
  const requestCell = (cell: string) =>
    store.dispatch(initiate({fleetId: bike.fleetId, cell}));
  const subscriptions = new Map(CELLS.map(cell => [cell, requestCell(cell)]));
  await jest.advanceTimersByTimeAsync(1);
  const [, , onNext, onError] = subscribe.mock.lastCall;
  return {
    subscribe,
    unsubscribe,
    requestCell,
    async releaseCell(cell: string) {
      subscriptions.get(cell)?.unsubscribe();
      await jest.advanceTimersByTimeAsync(30_000);
    },
    getBikes: (cell: string) =>
      select({fleetId: bike.fleetId, cell})(store.getState()).data?.value,
    requestRetry: () => store.dispatch(listenerRetryRequested()),
    emitError: onError,
    emitBike(type: 'added' | 'modified', data: Bike) {
      const doc = {id: data.id, data: () => data};
      onNext({
        metadata: {fromCache: false},
        docs: [doc],
        docChanges: () => [{type, doc}],
      });
    },
  };
}

it('reads consecutive cells with one Firestore listener', async () => {
  const listeners = await startCellListeners();

  expect(listeners.subscribe).toHaveBeenCalledTimes(1);
});

it('moves a bike between the cells of one batch', async () => {
  const listeners = await startCellListeners();
  const movedBike = {...bike, geohash: 'u4pru1'};
  listeners.emitBike('added', bike);

  listeners.emitBike('modified', movedBike);

  expect(CELLS.map(listeners.getBikes)).toEqual([[], [movedBike]]);
});

it('serves a cell that is requested again from its open batch', async () => {
  const listeners = await startCellListeners();
  listeners.emitBike('added', bike);
  await listeners.releaseCell('u4pru0');

  listeners.requestCell('u4pru0');
  await jest.advanceTimersByTimeAsync(1);

  expect(listeners.getBikes('u4pru0')).toEqual([bike]);
  expect(listeners.subscribe).toHaveBeenCalledTimes(1);
});

it('stops a batch when its last cell is released', async () => {
  const listeners = await startCellListeners();

  await listeners.releaseCell('u4pru0');
  expect(listeners.unsubscribe).not.toHaveBeenCalled();

  await listeners.releaseCell('u4pru1');
  expect(listeners.unsubscribe).toHaveBeenCalledTimes(1);
});

it('restarts a failed batch as one listener', async () => {
  const listeners = await startCellListeners();
  listeners.emitError();

  listeners.requestRetry();
  await jest.advanceTimersByTimeAsync(1);

  expect(listeners.subscribe).toHaveBeenCalledTimes(2);
});
