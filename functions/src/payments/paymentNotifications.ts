import {compact} from 'es-toolkit';
import type {LinkTarget} from '../../../domain/links';
import {formatMoney} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {CardRefund} from '../../../domain/schemas/payment';
import type {Receipt, RefundAmounts} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {loadOperatorEmail} from '../data/fleets';
import {queueMail} from '../mail/outbox';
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
  const amount = formatMoney(
    DEFAULT_LOCALE,
    receipt.cardCents,
    receipt.currency,
  );
  queueNotificationWithMail(
    transaction,
    dependencies,
    user,
    {
      id: deriveDocumentId('paymentDeclined', receipt.id),
      category: 'ride',
      title: 'Your payment was declined',
      body: `We couldn’t charge ${amount} for a ride with ${receipt.trip.fleetName}. ${receipt.declineReason}`,
      target: {kind: 'wallet'},
    },
    {
      linkLabel: 'Open Wallet',
      extraParagraphs: [
        'Pay the balance in Wallet, with this card or another, before your next ride.',
      ],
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
  const {fleetName} = receipt.trip;
  const formatCents = (cents: number) =>
    formatMoney(DEFAULT_LOCALE, cents, receipt.currency);
  const sentences = compact([
    debtCents > 0 &&
      `${formatCents(debtCents)} of your unpaid balance is cancelled.`,
    cardCents > 0 &&
      `${formatCents(cardCents)} is on its way to ${receipt.paymentMethodLabel}. Your bank can take a few days to show it.`,
    walletCents > 0 && `${formatCents(walletCents)} is back in your wallet.`,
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
          ? `Refund from ${fleetName}`
          : `${fleetName} cancelled an unpaid amount`,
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
  const amount = formatMoney(DEFAULT_LOCALE, amountCents, receipt.currency);
  queueReceiptNotification(
    transaction,
    dependencies,
    {user, receipt},
    {
      id: deriveDocumentId('refundFailed', id),
      title: 'Your refund went to your wallet',
      body: `${receipt.paymentMethodLabel} couldn’t receive your refund of ${amount} from ${receipt.trip.fleetName}, so we added it to your wallet.`,
    },
  );
}

/** For a deleted account, which has neither a wallet nor an address. */
export async function mailOperatorAboutFailedRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  {id, amountCents}: CardRefund,
): Promise<void> {
  const email = await loadOperatorEmail(
    dependencies.firestore,
    receipt.operatorId,
  );
  if (!email) {
    return;
  }
  queueMail(transaction, dependencies, {
    id: deriveDocumentId('refundFailed', id),
    userId: receipt.userId,
    message: {
      to: email,
      subject: `Refund failed: receipt ${receipt.id}`,
      heading: 'A rider is still owed a refund',
      paragraphs: [
        'The card couldn’t receive this refund, and the rider has deleted their account. Refund the amount again, or repay the rider another way.',
      ],
      rows: [
        {label: 'Receipt', value: receipt.id},
        {
          label: 'Amount',
          value: formatMoney(DEFAULT_LOCALE, amountCents, receipt.currency),
        },
      ],
    },
  });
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
    {linkLabel: 'View receipt'},
  );
}
