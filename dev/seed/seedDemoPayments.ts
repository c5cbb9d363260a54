import type {User} from '../../domain/schemas/user';
import {DAY_MS} from '../../domain/time';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {getCouponRef} from '../../functions/src/data/payments';
import {grantCredit} from '../../functions/src/payments/grantCredit';
import {saveCoupon} from '../../functions/src/payments/saveCoupon';
import {TEST_CARDS} from '../cardProcessor/testCards';
import {addTestCard} from './addTestCard';
import {getDemoCoupons} from './demoCoupons';
import {seedPastRide} from './seedPastRide';

const SIGN_UP_CODES = ['WINTER20', 'WELCOME3'];

/** The first uses a coupon and credit, and the second reaches the daily cap. */
const PAST_RIDES = [
  {ageDays: 12, fleetId: 'sunwheel-city', durationMinutes: 24},
  {ageDays: 6, fleetId: 'sunwheel-city', durationMinutes: 135},
  {ageDays: 2, fleetId: 'pedalworks-central', durationMinutes: 13},
];

/** Publishes the demo coupons, and gives `rider` a card, coupons, credit and past rides. */
export async function seedDemoPayments(
  dependencies: Dependencies,
  {id: userId}: User,
): Promise<void> {
  const nowMs = dependencies.getCurrentTimeMs();
  const rewindClock = (dayCount: number): Dependencies => ({
    ...dependencies,
    getCurrentTimeMs: () => dependencies.getCurrentTimeMs() - dayCount * DAY_MS,
  });

  for (const coupon of getDemoCoupons(nowMs)) {
    await getCouponRef(dependencies.firestore, coupon.code).set(coupon);
  }
  const signUpDependencies = rewindClock(29);
  await addTestCard(signUpDependencies, userId, TEST_CARDS.visa);
  for (const code of SIGN_UP_CODES) {
    await saveCoupon(signUpDependencies, userId, {requestId: code, code});
  }
  await grantCredit(signUpDependencies, {
    requestId: 'welcome-credit',
    userId,
    type: 'promo_credit',
    amountCents: 200,
    description: 'Welcome to Anyspoke',
    operatorId: null,
  });

  for (const {ageDays, ...ride} of PAST_RIDES) {
    await seedPastRide(rewindClock(ageDays), {...ride, userId});
  }
  await saveCoupon(dependencies, userId, {
    requestId: 'unused-code',
    code: 'DAYOUT5',
  });
  await grantCredit(rewindClock(1), {
    requestId: 'goodwill-credit',
    userId,
    type: 'goodwill',
    amountCents: 250,
    description: 'Pedalworks: sorry about the loose seat',
    operatorId: 'pedalworks',
  });
}
