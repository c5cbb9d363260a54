import {getRefundableAmounts} from '../../../domain/receipt';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {getPaymentsRef, getReceiptRef} from './references';
import {writeRefund} from './refunds';
import {prepareReversal} from './reversal';

interface PartialRefundRequest {
  requestId: string;
  receiptId: string;
  amountCents: number;
}

/** For operator tools. Refunds a paid receipt to the card first and then to the wallet, once for each `requestId`. */
export function refundReceiptInPart(
  dependencies: Dependencies,
  {requestId, receiptId, amountCents}: PartialRefundRequest,
): Promise<void> {
  const {firestore} = dependencies;
  const id = deriveDocumentId('refund', receiptId, requestId);
  return firestore.runTransaction(async transaction => {
    const payment = await transaction.get(
      getPaymentsRef(firestore).doc(receiptId),
    );
    const receipt = await loadRequiredDocument(
      getReceiptRef(firestore, receiptId),
      transaction,
    );
    if (receipt.refunds.some(refund => refund.id === id)) {
      return;
    }
    const refundable = getRefundableAmounts(receipt);
    const maxCents =
      receipt.paymentState === 'paid'
        ? refundable.cardCents + refundable.walletCents
        : 0;
    if (
      !Number.isInteger(amountCents) ||
      amountCents <= 0 ||
      amountCents > maxCents
    ) {
      throw new Error(
        `Expected a positive integer amountCents of at most ${maxCents}, received ${amountCents}`,
      );
    }
    const cardCents = Math.min(amountCents, refundable.cardCents);
    writeRefund(transaction, dependencies, receipt, {
      id,
      chargeId: payment.data()?.chargeId ?? null,
      cardCents,
      walletCents: amountCents - cardCents,
    });
  });
}

/** For operator tools. Also returns the coupons and cancels an unpaid amount. */
export function refundReceiptInFull(
  dependencies: Dependencies,
  receiptId: string,
): Promise<void> {
  return dependencies.firestore.runTransaction(async transaction => {
    const writeReversal = await prepareReversal(
      transaction,
      dependencies,
      receiptId,
    );
    writeReversal();
  });
}
