import {range} from 'es-toolkit';
import {DEMO_CITY_CENTER} from '../../../../dev/seed/demoCityCenter';
import {createCircle} from '../../../../tests/support/builders/city';
import {buildFleet} from '../../../../tests/support/builders/fleet';
import {mapCacheSlice} from './mapCacheSlice';
import {snapshotsReceived} from './mapFeedSlice';

it('stores at most 240 kB of 1.4 MB of boundaries', () => {
  const boundary = createCircle(DEMO_CITY_CENTER, 2000);
  const snapshots = range(14).map(index => ({
    key: `fleet-${index}`,
    documents: [buildFleet({id: `fleet-${index}`, boundary})],
  }));

  const state = mapCacheSlice.reducer(
    undefined,
    snapshotsReceived({source: 'fleets', snapshots}),
  );

  // redux-persist serializes twice.
  const storedLength = JSON.stringify(JSON.stringify(state)).length;
  expect(storedLength).toBeLessThan(240_000);
  expect(storedLength).toBeGreaterThan(100_000);
});
