import {sumBy} from 'es-toolkit';
import {getRideCostLines} from '../billing/receiptLines';
import type {ReceiptLine} from '../schemas/receiptLine';
import type {FinishedRide} from '../schemas/ride';
import {MINUTE_MS} from '../time';
import {
  getBilledPricing,
  getRideMeter,
  isUnlockCovered,
  type RideMeter,
} from './rideMeter';

export interface RideBill {
  receiptId: string;
  userId: string;
  lines: ReceiptLine[];
}

/**
 * The rider's bill for a ride that has ended. The organizer gets a bill of their own
 * for the late time and the fee of an invited rider.
 */
export function getRideBills(ride: FinishedRide): {
  riderBill: RideBill;
  organizerBill: RideBill | null;
} {
  const {id, userId, payerUserId} = ride;
  const meter = getRideMeter(ride, ride.endedAt);
  const coverageLines = getCoverageLines(ride, meter);
  const chargeLines = [...getTimeLines(ride, meter), ...getFeeLines(ride)];
  const isWaived = ride.faultWaiver === 'granted';
  if (isWaived || payerUserId === userId || chargeLines.length === 0) {
    const waiverLines = isWaived ? [createWaiverLine(chargeLines)] : [];
    const lines = [...coverageLines, ...chargeLines, ...waiverLines];
    return {riderBill: {receiptId: id, userId, lines}, organizerBill: null};
  }
  return {
    riderBill: {receiptId: id, userId, lines: coverageLines},
    organizerBill: {
      receiptId: getOrganizerReceiptId(id),
      userId: payerUserId,
      lines: chargeLines,
    },
  };
}

export function getOrganizerReceiptId(rideId: string): string {
  return `${rideId}-organizer`;
}

/** For a fee whose confirmation arrives after the ride was settled. */
export function getLateFeeBill(ride: FinishedRide): RideBill {
  return {
    receiptId: `${ride.id}-fee`,
    userId: ride.payerUserId,
    lines: getFeeLines(ride),
  };
}

function getCoverageLines(
  ride: FinishedRide,
  {coveredMs, billableMinutes}: RideMeter,
): ReceiptLine[] {
  if (coveredMs === 0 && !isUnlockCovered(ride)) {
    return [];
  }
  const minuteCount = Math.round(coveredMs / MINUTE_MS);
  return [
    {
      kind: 'booking_coverage',
      cents: 0,
      ...(billableMinutes > 0 && {minuteCount}),
    },
  ];
}

function getTimeLines(ride: FinishedRide, meter: RideMeter): ReceiptLine[] {
  if (!isUnlockCovered(ride)) {
    return getRideCostLines(ride.pricing, meter);
  }
  return meter.billableMinutes > 0
    ? getRideCostLines(getBilledPricing(ride), meter, 'late_time')
    : [];
}

function getFeeLines({chargedFeeCents}: FinishedRide): ReceiptLine[] {
  return chargedFeeCents > 0
    ? [{kind: 'out_of_area_fee', cents: chargedFeeCents}]
    : [];
}

function createWaiverLine(chargeLines: ReceiptLine[]): ReceiptLine {
  return {
    kind: 'fault_waiver',
    cents: sumBy(chargeLines, line => -line.cents),
  };
}
