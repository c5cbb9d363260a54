import {sumCents} from '../billing/money';
import {getRideCostLines} from '../billing/receiptLines';
import type {ReceiptLine} from '../schemas/receiptLine';
import type {FinishedRide} from '../schemas/ride';
import {getRideMeter} from './rideMeter';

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
  const {id, userId, payerUserId, chargedFeeCents} = ride;
  const bookingLines: ReceiptLine[] = ride.bookingId
    ? [{kind: 'booking_coverage', cents: 0}]
    : [];
  const feeLines: ReceiptLine[] = chargedFeeCents
    ? [{kind: 'out_of_area_fee', cents: chargedFeeCents}]
    : [];
  const chargeLines = [...getTimeLines(ride), ...feeLines];
  const isWaived = ride.faultWaiver === 'granted';
  if (isWaived || payerUserId === userId || chargeLines.length === 0) {
    const waiverLines = isWaived ? [createWaiverLine(chargeLines)] : [];
    const lines = [...bookingLines, ...chargeLines, ...waiverLines];
    return {riderBill: {receiptId: id, userId, lines}, organizerBill: null};
  }
  return {
    riderBill: {receiptId: id, userId, lines: bookingLines},
    organizerBill: {
      receiptId: `${id}-organizer`,
      userId: payerUserId,
      lines: chargeLines,
    },
  };
}

function createWaiverLine(chargeLines: ReceiptLine[]): ReceiptLine {
  return {
    kind: 'fault_waiver',
    cents: sumCents(chargeLines.map(line => -line.cents)),
  };
}

function getTimeLines(ride: FinishedRide): ReceiptLine[] {
  const cost = getRideMeter(ride, ride.endedAt);
  if (ride.bookingId === null) {
    return getRideCostLines(ride.pricing, cost);
  }
  const latePricing = {...ride.pricing, unlockFeeCents: 0};
  return cost.billableMinutes > 0
    ? getRideCostLines(latePricing, cost, 'late_time')
    : [];
}
