import {FieldValue} from 'firebase-admin/firestore';
import {FAULT_WAIVER_LABEL, getRideBills} from '../../../domain/ride/rideBills';
import type {ReceiptLine} from '../../../domain/schemas/receipt';
import {finishedRideSchema, type Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getReceiptRef} from '../data/payments';
import {reverseSettlement} from '../payments/reversal';
import {queueRideProblemReport} from '../support/problemReports';

const REFUND_LINE: ReceiptLine = {
  label: FAULT_WAIVER_LABEL,
  detail: 'Your report arrived after this bill, so all of it is returned',
  cents: 0,
};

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
  const {configuration, firestore} = dependencies;
  const {riderBill, organizerBill} = getRideBills(
    finishedRideSchema.parse(settledRide),
    configuration.CURRENCY,
  );
  // When the organizer has a bill, the rider's has no charge.
  const {receiptId} = organizerBill ?? riderBill;
  await reverseSettlement(transaction, dependencies, receiptId);
  transaction.update(getReceiptRef(firestore, receiptId), {
    lines: FieldValue.arrayUnion(REFUND_LINE),
  });
}
