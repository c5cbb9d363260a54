import {setUpServer} from '../support/server';
import {runSoak} from './runSoak';

const server = setUpServer();

it('violates no invariant in a small run with faults', async () => {
  const {violationsByInvariant} = await runSoak(server, {
    riderCount: 4,
    tripCount: 16,
    concurrency: 2,
    faultRate: 0.2,
    seed: '1',
  });

  expect(Object.values(violationsByInvariant).flat()).toEqual([]);
});
