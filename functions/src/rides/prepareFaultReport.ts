import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {FAULT_WAIVER_LABEL, getRideBills} from '../../../domain/ride/rideBills';
import type {ReceiptLine} from '../../../domain/schemas/receipt';
import {finishedRideSchema, type Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {getReceiptRef} from '../data/payments';
import {prepareReversal} from '../payments/reversal';
import {queueRideProblemReport} from '../support/problemReports';

const REFUND_LINE: ReceiptLine = {
  label: FAULT_WAIVER_LABEL,
  detail: 'Your report arrived after this bill, so all of it is returned',
  cents: 0,
};

/** Reads for a ride whose fault has just been reported. Call the result after the last read. */
export async function prepareFaultReport(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  nextRide: Ride,
): Promise<(() => void) | null> {
  const category = nextRide.faultCategory;
  if (category === null || previousRide.faultCategory !== null) {
    return null;
  }
  const isRefundDue =
    previousRide.state === 'ended' && nextRide.faultWaiver === 'granted';
  const writeRefund = isRefundDue
    ? await prepareRideRefund(transaction, dependencies, previousRide)
    : null;

  return function writeFaultReport() {
    writeRefund?.();
    queueRideProblemReport(transaction, dependencies, nextRide, {
      id: deriveDocumentId('faultReport', nextRide.id),
      category,
      text: 'Something was wrong with this bike at the start of my ride.',
    });
  };
}

async function prepareRideRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  settledRide: Ride,
): Promise<() => void> {
  const {configuration, firestore} = dependencies;
  const {riderBill, organizerBill} = getRideBills(
    finishedRideSchema.parse(settledRide),
    configuration.CURRENCY,
  );
  // When the organizer has a bill, the rider's has no charge.
  const {receiptId} = organizerBill ?? riderBill;
  const writeReversal = await prepareReversal(
    transaction,
    dependencies,
    receiptId,
  );

  return function writeRefund() {
    writeReversal();
    transaction.update(getReceiptRef(firestore, receiptId), {
      lines: FieldValue.arrayUnion(REFUND_LINE),
    });
  };
}
