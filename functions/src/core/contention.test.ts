import {GrpcStatus} from 'firebase-admin/firestore';
import {retryOnConflict} from './contention';

jest.mock('firebase-functions/logger');

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

async function getOutcome(runAttempt: () => Promise<unknown>) {
  const [outcome] = await Promise.allSettled([
    retryOnConflict(runAttempt),
    jest.advanceTimersByTimeAsync(27_000),
  ]);
  return outcome;
}

it('repeats an attempt that fails with ABORTED', async () => {
  const runAttempt = jest
    .fn()
    .mockRejectedValueOnce({code: GrpcStatus.ABORTED})
    .mockResolvedValue('committed');

  expect(await getOutcome(runAttempt)).toMatchObject({value: 'committed'});
});

it('refuses with server_busy after 25 seconds of conflicts', async () => {
  const runAttempt = jest.fn().mockRejectedValue({code: GrpcStatus.ABORTED});

  expect(await getOutcome(runAttempt)).toMatchObject({
    reason: {details: {reason: 'server_busy'}},
  });
});

it('does not repeat an attempt that fails with another error', async () => {
  const runAttempt = jest.fn().mockRejectedValue({code: GrpcStatus.NOT_FOUND});

  await getOutcome(runAttempt);

  expect(runAttempt).toHaveBeenCalledTimes(1);
});
