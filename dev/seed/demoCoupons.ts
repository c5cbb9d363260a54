import {type Coupon, couponSchema} from '../../domain/schemas/coupon';
import {DAY_MS} from '../../domain/time';

interface DemoCoupon extends Partial<Coupon> {
  code: string;
  description: string;
  validDayCount: number;
}

export const DEMO_COUPONS: DemoCoupon[] = [
  {code: 'SPRING10', description: '10% off', percentOff: 10, validDayCount: 90},
  {
    code: 'WELCOME3',
    description: '$3 off',
    amountOffCents: 300,
    validDayCount: 60,
  },
  {
    code: 'PEDAL1',
    description: '$1 off at Pedalworks, where codes combine',
    amountOffCents: 100,
    operatorId: 'pedalworks',
    validDayCount: 45,
  },
  {
    code: 'DAYOUT5',
    description: '$5 off a spend of $20 or more',
    amountOffCents: 500,
    minSpendCents: 2000,
    validDayCount: 30,
  },
  {
    code: 'WINTER20',
    description: 'expired',
    percentOff: 20,
    operatorId: 'haulo',
    validDayCount: -7,
  },
];

export function getDemoCoupons(nowMs: number): Coupon[] {
  return DEMO_COUPONS.map(coupon =>
    couponSchema.parse({
      ...coupon,
      validUntil: nowMs + coupon.validDayCount * DAY_MS,
    }),
  );
}
