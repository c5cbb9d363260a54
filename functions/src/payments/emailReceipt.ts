import {partition} from 'es-toolkit';
import {
  formatReceiptStatus,
  formatTripKind,
  formatTripPeriod,
  getReceiptStatus,
} from '../../../domain/billing/receipt';
import {
  getIssueFacts,
  getOwnRide,
  getPartyFacts,
  getRideFacts,
  getSeller,
  type ReceiptFact,
} from '../../../domain/billing/receiptFacts';
import {getReceiptRows} from '../../../domain/billing/receiptRows';
import type {CallableInput} from '../../../domain/callables';
import {formatInstant, formatMoney} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {MailBlock, MailMessage} from '../../../domain/schemas/mail';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {FinishedRide} from '../../../domain/schemas/ride';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction} from '../core/transaction';
import {getOutgoingMailRef} from '../data/mail';
import {getReceiptRef, loadOwnReceipt} from '../data/payments';
import {getRideRef} from '../data/rides';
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
    const [user, ride] = await Promise.all([
      loadUser(firestore, userId, transaction),
      receipt.rideId === null
        ? null
        : getRideRef(firestore, receipt.rideId).get(),
    ]);
    await consumeRateLimit(transaction, dependencies, 'emails', userId);

    transaction.update(receiptRef, {emailedAt: getCurrentTimeMs()});
    queueMail(transaction, dependencies, {
      id: mailId,
      userId,
      message: {
        ...createReceiptMessage(
          user,
          receipt,
          getOwnRide(receipt, ride?.data()),
        ),
        link: {
          label: 'Open in Anyspoke',
          url: formatLinkUrl(dependencies, {kind: 'receipt', id: receiptId}),
        },
      },
    });
  });
}

export function createFactSection({label, value}: ReceiptFact): MailBlock {
  return {heading: label, paragraphs: [value]};
}

function createReceiptMessage(
  {email, billingDetails}: User,
  receipt: Receipt,
  ride: FinishedRide | null,
): MailMessage {
  const {trip, currency} = receipt;
  const {charges, total, payments} = getReceiptRows(DEFAULT_LOCALE, receipt);
  const [notes, amounts] = partition(charges, row => row.isNote === true);
  const date = formatInstant(
    DEFAULT_LOCALE,
    trip.startedAt,
    'date',
    trip.timezone,
  );
  const parties = getPartyFacts(DEFAULT_LOCALE, {
    seller: getSeller(receipt),
    buyer: billingDetails,
  });
  return {
    to: email,
    subject: `Your receipt from ${receipt.operatorName}, ${date}`,
    heading: 'Your receipt',
    paragraphs: [
      [
        `${trip.fleetName}, operated by ${receipt.operatorName}`,
        formatTripKind(DEFAULT_LOCALE, receipt),
        formatTripPeriod(DEFAULT_LOCALE, trip),
        ...notes.map(note => note.label),
      ].join('\n'),
      `Status: ${formatReceiptStatus(DEFAULT_LOCALE, getReceiptStatus(receipt))}`,
    ],
    rows: [...amounts, total, ...payments].map(row => ({
      label: row.detail ? `${row.label} · ${row.detail}` : row.label,
      value: formatMoney(DEFAULT_LOCALE, row.cents, currency),
      isEmphasized: row === total,
    })),
    sections: [
      ...[...getIssueFacts(DEFAULT_LOCALE, receipt), ...parties].map(
        createFactSection,
      ),
      ...(ride
        ? [
            {
              heading: 'Your ride',
              paragraphs: [],
              rows: getRideFacts(DEFAULT_LOCALE, ride),
            },
          ]
        : []),
    ],
    attachments: [
      {filename: 'ride-start.jpg', photoUrl: ride?.startPhotoUrl ?? null},
      {filename: 'ride-end.jpg', photoUrl: ride?.endPhotoUrl ?? null},
    ],
  };
}
