import NetInfo from '@react-native-community/netinfo';
import {setAppState} from '../../../tests/support/app/nativeSystem';
import {createNativeConnectivity} from './connectivity';

type StateListener = (state: {isConnected: boolean | null}) => void;

const mockListeners = new Set<StateListener>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener(listener: StateListener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function emitState(isConnected: boolean | null): void {
  mockListeners.forEach(listener => listener({isConnected}));
}

it('reports each change once', () => {
  const listener = jest.fn();
  createNativeConnectivity().watchConnectivity(listener);

  [true, true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('treats an unknown state as online', () => {
  const listener = jest.fn();
  createNativeConnectivity().watchConnectivity(listener);

  emitState(null);

  expect(listener).toHaveBeenCalledWith(true);
});

it('reports a change that happened in the background when the app becomes active', () => {
  const listener = jest.fn();
  createNativeConnectivity().watchConnectivity(listener);
  emitState(false);
  setAppState('background');
  jest.mocked(NetInfo.refresh).mockImplementation(() => emitState(true));

  setAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeConnectivity().watchConnectivity(listener);

  unsubscribe();
  emitState(false);

  expect(listener).not.toHaveBeenCalled();
});

it('disables the reachability request', () => {
  createNativeConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
