import {simulatedLockSection} from '../../../dev/operator/sections/simulatedLocks';
import {buildEndDetails} from '../../support/builders/ride';
import {startActiveRide, submitEvent} from '../../support/server/rides';
import {
  getDefaultLock,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

it("unlocks a jammed bike after the operator page's repairBike", async () => {
  await seedRideScenario(server);
  const ride = await startActiveRide(server);
  getDefaultLock(server).configure({fault: 'will_not_close'});
  setMinute(server, 10);
  await submitEvent(server, ride, {
    kind: 'stuck_lock',
    reportedAt: server.clock.getCurrentTimeMs(),
    endDetails: buildEndDetails(),
  });

  await simulatedLockSection.actions.repairBike?.(server.dependencies, {
    bikeCode: '04217',
  });

  expect((await startActiveRide(server)).state).toBe('active');
});
