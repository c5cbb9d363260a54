import {createNativeClock} from './clock';

it('returns the system time', () => {
  jest.useFakeTimers({now: 1_800_000_000_000});

  expect(createNativeClock().getCurrentTimeMs()).toBe(1_800_000_000_000);
});
