import {onSnapshot} from 'firebase/firestore';
import type {Bike} from '../../../domain/schemas/fleet';
import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {buildBike} from '../../../tests/support/builders/fleet';
import {selectFeedEntries} from '../features/map/mapFeedSlice';
import {userDataCleared} from '../persistence';
import type {AppStore} from '../store';
import {applyFleetAccess, setVisibleCells} from './fleetsApi';
import {listenerRetryRequested} from './listeners';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

const KEYS = ['fleet-1/u4pru0', 'fleet-1/u4pru1'];
const bike = buildBike({geohash: 'u4pru0'});
const subscribe = onSnapshot as jest.Mock;
const unsubscribe = jest.fn();
let store: AppStore;

beforeEach(async () => {
  ({store} = await createOfflineStore());
  jest.useFakeTimers().clearAllMocks();
  subscribe.mockReturnValue(unsubscribe);
  showKeys(KEYS);
});
afterEach(() => jest.useRealTimers());

function showKeys(keys: string[], viewId = 'map') {
  store.dispatch(setVisibleCells(viewId, {source: 'bikes', keys}));
}

function getEntries() {
  return selectFeedEntries(store.getState(), 'bikes', KEYS);
}

function emitBike(data: Bike) {
  const [, , onNext] = subscribe.mock.lastCall;
  const doc = {
    id: data.id,
    ref: {path: `fleets/fleet-1/bikes/${data.id}`},
    data: () => data,
  };
  onNext({
    metadata: {fromCache: false},
    docs: [doc],
    docChanges: () => [{type: 'modified', doc}],
  });
}

it('reads consecutive cells with one Firestore listener', () => {
  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('shares a listener between two views', () => {
  showKeys(KEYS, 'list');

  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('moves a bike between the cells of one listener', () => {
  emitBike(bike);

  emitBike({...bike, geohash: 'u4pru1'});

  expect(getEntries()).toMatchObject([
    {documents: []},
    {documents: [{id: 'bike-04217'}]},
  ]);
});

it('keeps the entry of a cell that a snapshot does not change', () => {
  emitBike(bike);
  const [, unchangedEntry] = getEntries();

  emitBike({...bike, batteryPct: 10});

  expect(getEntries()[1]).toBe(unchangedEntry);
});

it('keeps a listener whose cell is visible again within 30 s', () => {
  showKeys([]);
  jest.advanceTimersByTime(29_000);

  showKeys(KEYS);
  emitBike(bike);
  jest.advanceTimersByTime(60_000);

  expect(unsubscribe).not.toHaveBeenCalled();
});

it('keeps a listener while one of its cells is visible', () => {
  showKeys(KEYS.slice(1));
  jest.advanceTimersByTime(30_000);

  expect(unsubscribe).not.toHaveBeenCalled();
});

it('closes a listener 30 s after its last cell leaves the view', () => {
  showKeys([]);
  jest.advanceTimersByTime(30_000);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('closes every listener on userDataCleared', () => {
  store.dispatch(userDataCleared());

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('sets hasFailed after 15 s without a snapshot', () => {
  jest.advanceTimersByTime(15_000);

  expect(getEntries()).toEqual([{hasFailed: true}, {hasFailed: true}]);
});

it('restarts a failed listener on listenerRetryRequested', () => {
  const [, , , onError] = subscribe.mock.lastCall;
  onError();

  store.dispatch(listenerRetryRequested());

  expect(subscribe).toHaveBeenCalledTimes(2);
});

it('restarts the listeners of a fleet whose FleetAccess changes', () => {
  store.dispatch(applyFleetAccess(['fleet-1']));

  expect(subscribe).toHaveBeenCalledTimes(2);
});
