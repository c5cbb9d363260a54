import type {Coupon} from '../../../domain/schemas/coupon';
import type {LedgerEntry} from '../../../domain/schemas/payment';
import {
  deriveReceiptNumber,
  type Receipt,
  type ReceiptRefund,
} from '../../../domain/schemas/receipt';
import type {ReceiptLine} from '../../../domain/schemas/receiptLine';

const STARTED_AT = Date.parse('2027-05-10T07:00:00Z');
const ENDED_AT = Date.parse('2027-05-10T07:10:00Z');

/** Valid at every operator, with no minimum spend, until 2099. Set one of the two values. */
export function buildCoupon(overrides: Partial<Coupon> = {}): Coupon {
  return {
    code: 'SPRING10',
    operatorId: null,
    percentOff: null,
    amountOffCents: null,
    validUntil: Date.parse('2099-06-15T12:00:00Z'),
    minSpendCents: null,
    ...overrides,
  };
}

/** One minute that costs `cents`. */
export function buildRideTimeLine(cents: number): ReceiptLine {
  return {
    kind: 'ride_time',
    minuteCount: 1,
    rate: {perMinuteCents: cents, tariff: null},
    cents,
  };
}

/** A completed refund. Set its amounts. */
export function buildRefund(overrides: Partial<ReceiptRefund>): ReceiptRefund {
  return {
    id: 'refund-1',
    walletCents: 0,
    cardCents: 0,
    debtCents: 0,
    isPending: false,
    hasFailed: false,
    createdAt: ENDED_AT,
    ...overrides,
  };
}

/** A ride of 400 without tax, paid by card. */
export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    id: 'ride-1',
    number: deriveReceiptNumber(overrides.id ?? 'ride-1'),
    userId: 'rider',
    rideId: 'ride-1',
    bookingId: null,
    operatorId: 'operator-1',
    operatorName: 'Test Operator',
    seller: {legalName: null, address: null, taxId: null},
    trip: {
      fleetName: 'Test Fleet',
      timezone: 'UTC',
      bikeType: 'ebike',
      bikeCode: '04217',
      startedAt: STARTED_AT,
      endedAt: ENDED_AT,
    },
    lines: [buildRideTimeLine(400)],
    mentionedUserId: null,
    appliedCoupons: [],
    discountCents: 0,
    taxLabel: 'Sales tax',
    taxRatePct: 0,
    taxCents: 0,
    isTaxIncluded: false,
    totalCents: 400,
    walletCents: 0,
    cardCents: 400,
    waivedCents: 0,
    topUpCents: 0,
    currency: 'USD',
    paymentState: 'paid',
    paymentMethodLabel: 'Visa •••• 4242',
    declineReason: null,
    isOutstanding: false,
    isInHistory: true,
    refunds: [],
    hasPendingRefund: false,
    reversedAt: null,
    emailedAt: null,
    createdAt: ENDED_AT,
    ...overrides,
  };
}

/** The card entry of the default receipt. */
export function buildLedgerEntry(
  overrides: Partial<LedgerEntry> = {},
): LedgerEntry {
  return {
    id: 'entry-1',
    userId: 'rider',
    type: 'charge',
    source: 'card',
    sourceLabel: 'Visa •••• 4242',
    amountCents: -400,
    description: 'Test Fleet',
    receiptId: 'ride-1',
    rideId: 'ride-1',
    bookingId: null,
    operatorId: 'operator-1',
    trip: {startedAt: STARTED_AT, timezone: 'UTC'},
    createdAt: ENDED_AT,
    ...overrides,
  };
}
