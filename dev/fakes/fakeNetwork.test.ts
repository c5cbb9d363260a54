import {setImmediate} from 'node:timers/promises';
import {createFakeNetwork, type NetworkMode} from './fakeNetwork';

const SERVER_URL = 'http://127.0.0.1:5001/project/region';
const CALLABLE_URL = `${SERVER_URL}/startRide`;

function setUpNetwork(mode: NetworkMode) {
  const network = createFakeNetwork([SERVER_URL]);
  const baseFetch = jest.fn(async () => new Response('reply'));
  network.setMode(mode);
  return {network, baseFetch, wrappedFetch: network.wrapFetch(baseFetch)};
}

function getPromiseState(promise: Promise<unknown>) {
  return Promise.race([
    promise.then(
      () => 'fulfilled',
      () => 'rejected',
    ),
    setImmediate('pending'),
  ]);
}

describe('wrapFetch', () => {
  it('passes the request and the reply through when online', async () => {
    const {baseFetch, wrappedFetch} = setUpNetwork('online');

    const response = await wrappedFetch(CALLABLE_URL, {method: 'POST'});

    expect(await response.text()).toBe('reply');
    expect(baseFetch).toHaveBeenCalledWith(CALLABLE_URL, {method: 'POST'});
  });

  it.each([
    ['string', CALLABLE_URL],
    ['URL', new URL(CALLABLE_URL)],
    ['Request', new Request(CALLABLE_URL)],
  ])('rejects a %s without sending it when offline', async (_type, input) => {
    const {baseFetch, wrappedFetch} = setUpNetwork('offline');

    await expect(wrappedFetch(input)).rejects.toThrow('Network request failed');
    expect(baseFetch).not.toHaveBeenCalled();
  });

  it('does not affect another origin when offline', async () => {
    const {wrappedFetch} = setUpNetwork('offline');

    const response = await wrappedFetch('http://127.0.0.1:50010/simulator');

    expect(await response.text()).toBe('reply');
  });

  it('keeps a request pending while the mode stays unresponsive', async () => {
    const {network, wrappedFetch} = setUpNetwork('unresponsive');

    const request = wrappedFetch(CALLABLE_URL);
    network.setMode('unresponsive');

    expect(await getPromiseState(request)).toBe('pending');
  });

  it('rejects a pending request without sending it when the mode changes', async () => {
    const {network, baseFetch, wrappedFetch} = setUpNetwork('unresponsive');

    const request = wrappedFetch(CALLABLE_URL);
    network.setMode('online');

    await expect(request).rejects.toThrow('Network request failed');
    expect(baseFetch).not.toHaveBeenCalled();
  });

  it('delivers a held reply only when the mode changes', async () => {
    const {network, wrappedFetch} = setUpNetwork('holding_replies');
    const request = wrappedFetch(CALLABLE_URL);
    expect(await getPromiseState(request)).toBe('pending');

    network.setMode('online');

    expect(await (await request).text()).toBe('reply');
  });

  it('sends the request and then rejects when losing replies', async () => {
    const {baseFetch, wrappedFetch} = setUpNetwork('losing_replies');

    await expect(wrappedFetch(CALLABLE_URL)).rejects.toThrow(
      'Network request failed',
    );
    expect(baseFetch).toHaveBeenCalledTimes(1);
  });
});

describe('watchConnectivity', () => {
  it.each([
    ['online', true],
    ['offline', false],
    ['unresponsive', true],
    ['losing_replies', true],
  ] as const)('reports mode %s as isOnline=%s', (mode, expectedIsOnline) => {
    const listener = jest.fn();

    setUpNetwork(mode).network.watchConnectivity(listener);

    expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
  });

  it('calls the listener again only when isOnline changes', () => {
    const {network} = setUpNetwork('online');
    const listener = jest.fn();
    network.watchConnectivity(listener);

    network.setMode('unresponsive');
    network.setMode('offline');
    network.setMode('losing_replies');

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });

  it('stops calling a listener that has unsubscribed', () => {
    const {network} = setUpNetwork('online');
    const listener = jest.fn();
    const unsubscribe = network.watchConnectivity(listener);

    unsubscribe();
    network.setMode('offline');

    expect(listener.mock.calls).toEqual([[true]]);
  });
});
