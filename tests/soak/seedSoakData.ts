import {buildPricing, buildTariff} from '../support/builders/fleet';
import {buildCoupon} from '../support/builders/payment';
import {buildBikeList} from '../support/server/bookings';
import {
  seedCard,
  seedCoupon,
  seedWalletCredit,
  TEST_CARDS,
} from '../support/server/payments';
import {seedFleet, seedUser} from '../support/server/seed';
import type {TestServer} from '../support/server/server';
import type {Rider} from './requests';
import type {SoakFleet} from './soakContext';

const RIDERS_PER_FLEET = 12;
const BIKES_PER_FLEET = 40;

export const PRICING = buildPricing({
  perMinuteCents: 23,
  dailyCapCents: 2000,
  reservationMinutes: 15,
  faultWaiverSeconds: 120,
});
export const OUT_OF_AREA_FEE_CENTS = 500;
export const COUPONS = [
  buildCoupon({code: 'SAVE3', amountOffCents: 300}),
  buildCoupon({code: 'PERCENT15', percentOff: 15}),
  buildCoupon({code: 'SAVE8', amountOffCents: 800, minSpendCents: 2000}),
];
export const CARD_NUMBERS = [
  TEST_CARDS.visa,
  TEST_CARDS.insufficientFunds,
  TEST_CARDS.threeDSecure,
  TEST_CARDS.pendingRefund,
  TEST_CARDS.failedRefund,
];

/** A ride of up to 60 minutes costs less than the processor's minimum. */
const BLOCK_PRICING = buildPricing({
  ...PRICING,
  unlockFeeCents: 0,
  perMinuteCents: 0,
  dailyCapCents: null,
  tariff: buildTariff({
    description: '$0.12 per 15 min, and $1 once after 2 hours',
    segments: [
      {startMinute: 0, endMinute: 120, intervalMinutes: 15, cents: 12},
      {startMinute: 120, endMinute: null, intervalMinutes: 0, cents: 100},
    ],
  }),
});

const OPERATOR_TERMS = [
  {operator: {taxRatePct: 8.875, allowsStacking: true}, pricing: PRICING},
  {operator: {taxRatePct: 19}, pricing: PRICING},
  {operator: {taxRatePct: 21, pricesIncludeTax: true}, pricing: BLOCK_PRICING},
];

/** Each fleet has its own operator, and each of `OPERATOR_TERMS` has the same number of fleets. */
export async function seedSoakFleets(
  server: TestServer,
  riderCount: number,
): Promise<SoakFleet[]> {
  const fleets: SoakFleet[] = [];
  while (fleets.length < riderCount / RIDERS_PER_FLEET) {
    for (const terms of OPERATOR_TERMS) {
      const index = fleets.length;
      const id = `fleet-${index}`;
      const pricing = {...terms.pricing, fleetId: id};
      const {operator, bikes} = await seedFleet(server, {
        operator: {...terms.operator, id: `operator-${index}`},
        fleet: {id, outOfAreaFeeCents: OUT_OF_AREA_FEE_CENTS},
        pricing,
        bikes: buildBikeList(BIKES_PER_FLEET).map(({qrCode}) => ({
          qrCode: `${index}-${qrCode}`,
        })),
      });
      fleets.push({id, operator, pricing, bikes, invalidTimesMs: []});
    }
  }
  return fleets;
}

export async function seedSoakRider({
  userId,
  context: {server},
  random,
}: Rider): Promise<void> {
  await seedUser(server, {id: userId});
  await seedCard(server, userId, random.drawItem(CARD_NUMBERS));
  // Wallet credit would pay every amount below the processor's minimum.
  if (random.drawBoolean(0.5)) {
    await seedWalletCredit(server, userId, 700);
    for (const coupon of COUPONS) {
      await seedCoupon(server, userId, coupon);
    }
  }
}
