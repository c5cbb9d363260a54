import type {Dependencies} from '../../functions/src/core/dependencies';
import {getFleetAccessRef} from '../../functions/src/data/users';
import {DEMO_CITY_CENTER} from './demoCityCenter';
import {DEMO_OPERATORS, getDemoFleetPlans} from './demoFleets';
import {createDemoRider} from './demoRiders';
import {generateFleet} from './generateFleet';
import {seedDemoPayments} from './seedDemoPayments';
import {writeFleet, writeOperator, writeUser} from './writeDocuments';

/** Bike 01001 stands in a parking area at `DEMO_CITY_CENTER`. */
export async function seedDemoCity(
  dependencies: Dependencies,
  lockGatewayUrl: string,
) {
  const {firestore, getCurrentTimeMs} = dependencies;
  const nowMs = getCurrentTimeMs();
  const rider = createDemoRider(nowMs);
  await writeUser(firestore, rider);

  for (const operator of DEMO_OPERATORS) {
    await writeOperator(firestore, operator, lockGatewayUrl);
  }
  for (const [index, plan] of getDemoFleetPlans(nowMs).entries()) {
    const firstAreaCenter = index === 0 ? DEMO_CITY_CENTER : undefined;
    await writeFleet(firestore, generateFleet(plan, nowMs, firstAreaCenter));
    if (plan.fleet.private) {
      await getFleetAccessRef(firestore, rider.id, plan.fleet.id).set({
        userId: rider.id,
        fleetId: plan.fleet.id,
        grantedAt: nowMs,
      });
    }
  }

  await seedDemoPayments(dependencies, rider);
  return {rider};
}
