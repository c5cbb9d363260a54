import type {Firestore} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {convertToCents} from '../../../domain/billing/money';
import {
  formatReceiptStatus,
  formatTripKind,
  formatTripPeriod,
  getReceiptStatus,
  getRefundableAmounts,
} from '../../../domain/billing/receipt';
import {formatMoney} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {idSchema} from '../../../domain/schemas/common';
import type {Receipt} from '../../../domain/schemas/receipt';
import {getReceiptsRef} from '../../../functions/src/data/payments';
import {getUserRef} from '../../../functions/src/data/users';
import {amountFieldSchema} from '../amountField';
import type {OperatorForm, OperatorSection} from '../operatorSection';
import {submitAdjustment} from '../submitAdjustment';

const MAX_RECEIPT_COUNT = 20;

const fullRefundSchema = z.object({requestId: idSchema, receiptId: idSchema});
const partialRefundSchema = fullRefundSchema.extend({
  amount: amountFieldSchema,
});

export const refundSection: OperatorSection = {
  id: 'refunds',
  title: 'Refunds',

  async loadForms({firestore}) {
    const {docs} = await getReceiptsRef(firestore)
      .orderBy('createdAt', 'desc')
      .limit(MAX_RECEIPT_COUNT)
      .get();
    return Promise.all(
      docs
        .map(receipt => receipt.data())
        .filter(receipt => receipt.reversedAt === null)
        .map(receipt => loadRefundForm(firestore, receipt)),
    );
  },

  actions: {
    refundInPart(dependencies, fields) {
      const {requestId, receiptId, amount} = partialRefundSchema.parse(fields);
      return submitAdjustment(dependencies, requestId, {
        type: 'partial_refund',
        receiptId,
        amountCents: convertToCents(
          amount,
          dependencies.configuration.CURRENCY,
        ),
      });
    },
    refundInFull(dependencies, fields) {
      const {requestId, receiptId} = fullRefundSchema.parse(fields);
      return submitAdjustment(dependencies, requestId, {
        type: 'full_refund',
        receiptId,
      });
    },
  },
};

async function loadRefundForm(
  firestore: Firestore,
  receipt: Receipt,
): Promise<OperatorForm> {
  const {currency, totalCents, trip} = receipt;
  const unpaidCents = receipt.isOutstanding ? receipt.cardCents : 0;
  const user = (await getUserRef(firestore, receipt.userId).get()).data();
  const {walletCents, cardCents} = getRefundableAmounts(receipt);
  const status = formatReceiptStatus(DEFAULT_LOCALE, getReceiptStatus(receipt));
  return {
    title: `${user?.email ?? 'Deleted account'}: ${formatTripKind(DEFAULT_LOCALE, receipt)}`,
    details: [
      `${trip.fleetName}, ${formatTripPeriod(DEFAULT_LOCALE, trip)}`,
      `${status}. Total ${formatMoney(DEFAULT_LOCALE, totalCents, currency)}, of which ${formatMoney(DEFAULT_LOCALE, walletCents + cardCents, currency)} is refundable and ${formatMoney(DEFAULT_LOCALE, unpaidCents, currency)} is unpaid.`,
    ],
    fields: [
      {kind: 'hidden', name: 'receiptId', value: receipt.id},
      {kind: 'hidden', name: 'requestId', value: randomUUID()},
      {kind: 'text', name: 'amount', label: 'Amount'},
    ],
    buttons: [
      {action: 'refundInPart', label: 'Refund this amount'},
      {action: 'refundInFull', label: 'Refund everything'},
    ],
  };
}
