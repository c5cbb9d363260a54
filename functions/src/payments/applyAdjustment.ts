import {z} from 'zod';
import {
  type AdjustmentResult,
  adjustmentSchema,
} from '../../../domain/schemas/adjustment';
import type {Dependencies} from '../core/dependencies';
import {getAdjustmentRef} from '../data/payments';
import {grantCredit} from './grantCredit';
import {AdjustmentError, PendingChargeError} from './ledger';
import {refundReceiptInFull, refundReceiptInPart} from './refundReceipt';

/** Applies the credit or refund that an operator tool wrote, once, and records the result. */
export async function applyAdjustment(
  dependencies: Dependencies,
  adjustmentId: string,
): Promise<void> {
  const adjustmentRef = getAdjustmentRef(dependencies.firestore, adjustmentId);
  const fields = (await adjustmentRef.get()).data();
  if (!fields || ['applied', 'rejected'].includes(fields.state)) {
    return;
  }

  let result: AdjustmentResult = {state: 'applied', rejectionReason: null};
  try {
    await executeAdjustment(dependencies, adjustmentId, fields);
  } catch (error) {
    if (error instanceof PendingChargeError) {
      // reconcilePayments calls this function again.
      await adjustmentRef.update({state: 'deferred'});
      return;
    }
    if (!(error instanceof AdjustmentError)) {
      throw error;
    }
    result = {state: 'rejected', rejectionReason: error.message};
  }
  await adjustmentRef.set(result, {merge: true});
}

function executeAdjustment(
  dependencies: Dependencies,
  requestId: string,
  fields: unknown,
): Promise<void> {
  const {data: adjustment, error} = adjustmentSchema.safeParse(fields);
  if (error) {
    throw new AdjustmentError(z.prettifyError(error));
  }
  switch (adjustment.type) {
    case 'promo_credit':
    case 'goodwill':
      return grantCredit(dependencies, {...adjustment, requestId});
    case 'partial_refund':
      return refundReceiptInPart(dependencies, {...adjustment, requestId});
    case 'full_refund':
      return refundReceiptInFull(dependencies, adjustment.receiptId);
  }
}
