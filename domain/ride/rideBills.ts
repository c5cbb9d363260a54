import {sumCents} from '../billing/money';
import {getRideCostLines} from '../billing/receiptLines';
import type {ReceiptLine} from '../schemas/receipt';
import type {FinishedRide} from '../schemas/ride';
import {getRideMeter} from './rideMeter';

export const FAULT_WAIVER_LABEL = 'Faulty bike';

export interface RideBill {
  receiptId: string;
  userId: string;
  lines: ReceiptLine[];
}

/**
 * The rider's bill for a ride that has ended. The organizer gets a bill of their own
 * for the late time and the fee of an invited rider.
 */
export function getRideBills(
  ride: FinishedRide,
  currency: string,
): {riderBill: RideBill; organizerBill: RideBill | null} {
  const {id, userId, payerUserId, chargedFeeCents} = ride;
  const bookingLines = ride.bookingId
    ? [{label: 'Included in booking', cents: 0}]
    : [];
  const feeLines = chargedFeeCents
    ? [{label: 'Out-of-area fee', cents: chargedFeeCents}]
    : [];
  const chargeLines = [...getTimeLines(ride, currency), ...feeLines];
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
    label: FAULT_WAIVER_LABEL,
    detail: 'You reported a problem, so this ride is free',
    cents: sumCents(chargeLines.map(line => -line.cents)),
  };
}

function getTimeLines(ride: FinishedRide, currency: string): ReceiptLine[] {
  const cost = getRideMeter(ride, ride.endedAt);
  if (ride.bookingId === null) {
    return getRideCostLines(ride.pricing, cost, currency);
  }
  const latePricing = {...ride.pricing, unlockFeeCents: 0};
  return cost.billableMinutes > 0
    ? getRideCostLines(latePricing, cost, currency, 'Late time')
    : [];
}
