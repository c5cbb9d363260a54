import {partition} from 'es-toolkit';
import {
  formatTripKind,
  formatTripPeriod,
  getReceiptStatus,
  RECEIPT_STATUS_LABELS,
} from '../../../domain/billing/receipt';
import {getCheckoutRows} from '../../../domain/billing/receiptRows';
import type {CallableInput} from '../../../domain/callables';
import {formatInstant, formatMoney} from '../../../domain/localization/format';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/transaction';
import {getOutgoingMailRef} from '../data/mail';
import {getReceiptRef, loadOwnReceipt} from '../data/payments';
import {loadUser} from '../data/users';
import {queueMail} from '../mail/outbox';
import {formatLinkUrl} from '../mail/renderMail';

export function emailReceipt(
  dependencies: Dependencies,
  userId: string,
  {requestId, receiptId}: CallableInput<'emailReceipt'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const receiptRef = getReceiptRef(firestore, receiptId);
  const mailId = deriveDocumentId('receiptMail', userId, requestId);

  return runTransaction(firestore, async transaction => {
    const receipt = await loadOwnReceipt(
      firestore,
      userId,
      receiptId,
      transaction,
    );
    const mail = await transaction.get(
      getOutgoingMailRef(firestore).doc(mailId),
    );
    if (mail.exists) {
      return;
    }
    const {email} = await loadUser(firestore, userId, transaction);
    await consumeRateLimit(transaction, dependencies, 'emails', userId);

    transaction.update(receiptRef, {emailedAt: getCurrentTimeMs()});
    queueMail(transaction, dependencies, {
      id: mailId,
      userId,
      message: createReceiptMessage(
        receipt,
        email,
        formatLinkUrl(dependencies, {kind: 'receipt', id: receiptId}),
      ),
    });
  });
}

function createReceiptMessage(
  receipt: Receipt,
  to: string,
  url: string,
): MailMessage {
  const {trip, currency} = receipt;
  const {charges, total, payments} = getCheckoutRows(receipt);
  const [notes, amounts] = partition(charges, row => row.isNote === true);
  const date = formatInstant(trip.startedAt, 'date', trip.timezone);
  return {
    to,
    subject: `Your receipt from ${receipt.operatorName}, ${date}`,
    heading: 'Your receipt',
    paragraphs: [
      [
        `${trip.fleetName}, operated by ${receipt.operatorName}`,
        formatTripKind(receipt),
        formatTripPeriod(trip),
        ...notes.map(note => note.label),
      ].join('\n'),
      `Status: ${RECEIPT_STATUS_LABELS[getReceiptStatus(receipt)]}`,
    ],
    rows: [...amounts, total, ...payments].map(row => ({
      label: row.detail ? `${row.label} · ${row.detail}` : row.label,
      value: formatMoney(row.cents, currency),
      isEmphasized: row === total,
    })),
    link: {label: 'Open in Anyspoke', url},
  };
}
