import {FieldValue} from 'firebase-admin/firestore';
import {getRideBills} from '../../../domain/ride/rideBills';
import type {ReceiptLine} from '../../../domain/schemas/receiptLine';
import {finishedRideSchema, type Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getReceiptRef} from '../data/payments';
import {reverseSettlement} from '../payments/reversal';
import {queueRideProblemReport} from '../support/problemReports';

const REFUND_LINE: ReceiptLine = {kind: 'late_fault_waiver', cents: 0};

/** The writes for a ride whose `faultCategory` has just been set. */
export async function recordFaultReport(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  nextRide: Ride,
): Promise<void> {
  const category = nextRide.faultCategory;
  if (category === null || previousRide.faultCategory !== null) {
    return;
  }
  if (previousRide.state === 'ended' && nextRide.faultWaiver === 'granted') {
    await refundRide(transaction, dependencies, previousRide);
  }
  queueRideProblemReport(transaction, dependencies, nextRide, {
    id: deriveDocumentId('faultReport', nextRide.id),
    category,
    text: 'Something was wrong with this bike at the start of my ride.',
  });
}

async function refundRide(
  transaction: Transaction,
  dependencies: Dependencies,
  settledRide: Ride,
): Promise<void> {
  const {firestore} = dependencies;
  const {riderBill, organizerBill} = getRideBills(
    finishedRideSchema.parse(settledRide),
  );
  // When the organizer has a bill, the rider's has no charge.
  const {receiptId} = organizerBill ?? riderBill;
  await reverseSettlement(transaction, dependencies, receiptId);
  transaction.update(getReceiptRef(firestore, receiptId), {
    lines: FieldValue.arrayUnion(REFUND_LINE),
  });
}
