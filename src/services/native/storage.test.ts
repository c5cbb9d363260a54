import {createNativeStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

it('reads a value that an earlier instance wrote', async () => {
  await createNativeStorage().setItem('queue', '[1]');

  expect(await createNativeStorage().getItem('queue')).toBe('[1]');
});

it('resolves with null for a missing key', async () => {
  expect(await createNativeStorage().getItem('missing')).toBeNull();
});
