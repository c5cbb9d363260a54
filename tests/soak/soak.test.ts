import {setUpServer} from '../support/server/server';
import {runSoak} from './runSoak';

const server = setUpServer();

it('violates no invariant in a small run with faults', async () => {
  const {violationsByInvariant} = await runSoak(server, {
    riderCount: 6,
    tripCount: 6,
    concurrency: 1,
    faultRate: 0.2,
    seed: '1',
  });

  expect(Object.values(violationsByInvariant).flat()).toEqual([]);
});
