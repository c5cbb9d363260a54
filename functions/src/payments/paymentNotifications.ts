import {compact} from 'es-toolkit';
import {formatDeclineReason} from '../../../domain/billing/declineReason';
import type {LinkTarget} from '../../../domain/links';
import {formatMoney} from '../../../domain/localization/format';
import {getUserLocale} from '../../../domain/localization/locale';
import type {CardRefund} from '../../../domain/schemas/payment';
import type {Receipt, RefundAmounts} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {queueNotificationWithMail} from '../notifications/queueNotification';

interface UserReceipt {
  user: User;
  receipt: Receipt;
}

export function notifyDecline(
  transaction: Transaction,
  dependencies: Dependencies,
  {user, receipt}: UserReceipt,
): void {
  const locale = getUserLocale(user);
  const {t} = locale;
  const amount = formatMoney(locale, receipt.cardCents, receipt.currency);
  queueNotificationWithMail(
    transaction,
    dependencies,
    user,
    {
      id: deriveDocumentId('paymentDeclined', receipt.id),
      category: 'ride',
      title: t('messages.paymentDeclined.title'),
      body: t('messages.paymentDeclined.body', {
        amount,
        fleetName: receipt.trip.fleetName,
        declineReason: formatDeclineReason(locale, receipt.declineReason),
      }),
      target: {kind: 'wallet'},
    },
    {
      linkLabel: t('messages.paymentDeclined.link'),
      extraParagraphs: [t('messages.paymentDeclined.instruction')],
    },
  );
}

/** Writes nothing when every amount is 0. */
export function notifyRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  {user, receipt}: UserReceipt,
  {id, walletCents, cardCents, debtCents}: RefundAmounts,
): void {
  const locale = getUserLocale(user);
  const {t} = locale;
  const {fleetName} = receipt.trip;
  const formatCents = (cents: number) =>
    formatMoney(locale, cents, receipt.currency);
  const sentences = compact([
    debtCents > 0 &&
      t('messages.refund.debt', {amount: formatCents(debtCents)}),
    cardCents > 0 &&
      t('messages.refund.card', {
        amount: formatCents(cardCents),
        paymentMethod: receipt.paymentMethodLabel ?? t('billing.row.card'),
      }),
    walletCents > 0 &&
      t('messages.refund.wallet', {amount: formatCents(walletCents)}),
  ]);
  if (sentences.length === 0) {
    return;
  }
  queueReceiptNotification(
    transaction,
    dependencies,
    {user, receipt},
    {
      id: deriveDocumentId('refundIssued', id),
      title:
        walletCents + cardCents > 0
          ? t('messages.refund.title', {fleetName})
          : t('messages.refund.debtTitle', {fleetName}),
      body: sentences.join(' '),
    },
  );
}

export function notifyFailedRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  {user, receipt}: UserReceipt,
  {id, amountCents}: CardRefund,
): void {
  const locale = getUserLocale(user);
  const {t} = locale;
  const amount = formatMoney(locale, amountCents, receipt.currency);
  queueReceiptNotification(
    transaction,
    dependencies,
    {user, receipt},
    {
      id: deriveDocumentId('refundFailed', id),
      title: t('messages.refund.failed.title'),
      body: t('messages.refund.failed.body', {
        paymentMethod: receipt.paymentMethodLabel ?? t('billing.row.card'),
        amount,
        fleetName: receipt.trip.fleetName,
      }),
    },
  );
}

function queueReceiptNotification(
  transaction: Transaction,
  dependencies: Dependencies,
  {user, receipt}: UserReceipt,
  content: {id: string; title: string; body: string},
): void {
  const category = receipt.rideId === null ? 'booking' : 'ride';
  const target: LinkTarget = {kind: 'receipt', id: receipt.id};
  queueNotificationWithMail(
    transaction,
    dependencies,
    user,
    {...content, category, target},
    {linkLabel: getUserLocale(user).t('messages.refund.link')},
  );
}
