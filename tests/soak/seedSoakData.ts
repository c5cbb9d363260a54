import {DEMO_CITY_CENTER} from '../../dev/seed/demoCityCenter';
import {buildPricing} from '../support/builders/fleet';
import {buildCoupon} from '../support/builders/payment';
import {buildBikeList} from '../support/server/bookings';
import {seedCoupon, seedWalletCredit} from '../support/server/payments';
import {seedRiderWithCard} from '../support/server/rideScenario';
import {seedFleet} from '../support/server/seed';
import type {TestServer} from '../support/server/server';
import type {SoakFleet} from './soakContext';

const RIDERS_PER_FLEET = 10;
const BIKES_PER_FLEET = 40;

export const PRICING = buildPricing({
  perMinuteCents: 23,
  dailyCapCents: 900,
  reservationMinutes: 15,
});
export const OUT_OF_AREA_FEE_CENTS = 500;
export const WALLET_CREDIT_CENTS = 700;
export const COUPONS = [
  buildCoupon({code: 'SAVE3', amountOffCents: 300}),
  buildCoupon({code: 'PERCENT15', percentOff: 15}),
  buildCoupon({code: 'SAVE8', amountOffCents: 800, minSpendCents: 2000}),
];

/** Each fleet has its own operator. Tax rates and coupon stacking alternate. */
export async function seedSoakFleets(
  server: TestServer,
  riderCount: number,
): Promise<SoakFleet[]> {
  const fleets: SoakFleet[] = [];
  for (let index = 0; index < riderCount / RIDERS_PER_FLEET; index += 1) {
    const id = `fleet-${index}`;
    const isEven = index % 2 === 0;
    const {operator, bikes} = await seedFleet(server, {
      operator: {
        id: `operator-${index}`,
        taxRatePct: isEven ? 8.875 : 19,
        allowsStacking: isEven,
      },
      fleet: {id, outOfAreaFeeCents: OUT_OF_AREA_FEE_CENTS},
      pricing: {...PRICING, fleetId: id},
      bikes: buildBikeList(BIKES_PER_FLEET).map(({qrCode}) => ({
        qrCode: `${index}-${qrCode}`,
      })),
    });
    for (const {bleId} of bikes) {
      server.lockGateway.getLock(bleId).configure({position: DEMO_CITY_CENTER});
    }
    fleets.push({id, operator, bikes});
  }
  return fleets;
}

export async function seedSoakRider(
  server: TestServer,
  userId: string,
): Promise<void> {
  await seedRiderWithCard(server, userId);
  await seedWalletCredit(server, userId, WALLET_CREDIT_CENTS);
  for (const coupon of COUPONS) {
    await seedCoupon(server, userId, coupon);
  }
}
