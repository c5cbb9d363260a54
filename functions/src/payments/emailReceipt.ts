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
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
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
    const locale = getUserLocale(user);
    queueMail(transaction, dependencies, {
      id: mailId,
      userId,
      message: {
        ...createReceiptMessage(
          locale,
          user,
          receipt,
          getOwnRide(receipt, ride?.data()),
        ),
        link: {
          label: locale.t('messages.receipt.link'),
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
  locale: Locale,
  {email, billingDetails}: User,
  receipt: Receipt,
  ride: FinishedRide | null,
): MailMessage {
  const {t} = locale;
  const {trip, currency} = receipt;
  const {charges, total, payments} = getReceiptRows(locale, receipt);
  const [notes, amounts] = partition(charges, row => row.isNote === true);
  const date = formatInstant(locale, trip.startedAt, 'date', trip.timezone);
  const parties = getPartyFacts(locale, {
    seller: getSeller(receipt),
    buyer: billingDetails,
  });
  return {
    to: email,
    language: locale.language,
    subject: t('messages.receipt.subject', {
      operatorName: receipt.operatorName,
      date,
    }),
    heading: t('messages.receipt.heading'),
    paragraphs: [
      [
        t('messages.receipt.fleet', {
          fleetName: trip.fleetName,
          operatorName: receipt.operatorName,
        }),
        formatTripKind(locale, receipt),
        formatTripPeriod(locale, trip),
        ...notes.map(note => note.label),
      ].join('\n'),
      t('messages.receipt.status', {
        status: formatReceiptStatus(locale, getReceiptStatus(receipt)),
      }),
    ],
    rows: [...amounts, total, ...payments].map(row => ({
      label: row.detail ? `${row.label} · ${row.detail}` : row.label,
      value: formatMoney(locale, row.cents, currency),
      isEmphasized: row === total,
    })),
    sections: [
      ...[...getIssueFacts(locale, receipt), ...parties].map(createFactSection),
      ...(ride
        ? [
            {
              heading: t('messages.receipt.rideHeading'),
              paragraphs: [],
              rows: getRideFacts(locale, ride),
            },
          ]
        : []),
    ],
    attachments: [
      {
        filename: t('messages.receipt.startPhotoFilename'),
        photoUrl: ride?.startPhotoUrl ?? null,
      },
      {
        filename: t('messages.receipt.endPhotoFilename'),
        photoUrl: ride?.endPhotoUrl ?? null,
      },
    ],
  };
}
