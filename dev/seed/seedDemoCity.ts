import type {Dependencies} from '../../functions/src/core/dependencies';
import {getFleetAccessRef} from '../../functions/src/data/users';
import {
  type BackendSettings,
  DEFAULT_BACKEND_SETTINGS,
} from '../backend/serverEnvironment';
import {DEMO_CITY_CENTER} from './demoCityCenter';
import {DEMO_COUPONS} from './demoCoupons';
import {DEMO_OPERATORS, getDemoFleetPlans} from './demoFleets';
import {createDemoRider} from './demoRiders';
import {generateFleet} from './generateFleet';
import {seedDemoPayments} from './seedDemoPayments';
import {writeFleet, writeOperator, writeUser} from './writeDocuments';

const CODE_COLUMN_WIDTH = 11;

/** The seed data of `npm run dev`. */
export interface City extends BackendSettings {
  /** The bike that stands at `startPosition`. */
  startBikeCode: string;
  /** Printed once the backend is running. */
  summary: string;
  seedDocuments(
    dependencies: Dependencies,
    lockGatewayUrl: string,
  ): Promise<void>;
}

export const DEMO_CITY: City = {
  ...DEFAULT_BACKEND_SETTINGS,
  startBikeCode: '01001',
  summary: [
    'Promo codes:\n',
    ...DEMO_COUPONS.map(
      ({code, description}) =>
        `  ${code.padEnd(CODE_COLUMN_WIDTH)}${description}`,
    ),
    '\nThe demo rider also has past rides and a private fleet. Loopa South has block pricing and zones.',
  ].join('\n'),
  seedDocuments: seedDemoCity,
};

async function seedDemoCity(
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
}
