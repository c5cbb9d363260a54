import {FieldValue} from 'firebase-admin/firestore';
import {formatMoney} from '../../../domain/localization/format';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getReceiptRef} from '../data/payments';
import {getUserRef} from '../data/users';
import {queueNotificationWithMail} from '../notifications/queueNotification';

/** Counts the receipt and tells the user once, however many attempts are declined. */
export function addToOutstandingBalance(
  transaction: Transaction,
  dependencies: Dependencies,
  user: User,
  receipt: Receipt,
): void {
  if (!receipt.isOutstanding) {
    writeOutstandingState(transaction, dependencies, receipt, true);
    queueDeclineNotifications(transaction, dependencies, user, receipt);
  }
}

export function removeFromOutstandingBalance(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
): void {
  if (receipt.isOutstanding) {
    writeOutstandingState(transaction, dependencies, receipt, false);
  }
}

function writeOutstandingState(
  transaction: Transaction,
  {firestore}: Dependencies,
  {id, userId, cardCents}: Receipt,
  isOutstanding: boolean,
): void {
  transaction.update(getReceiptRef(firestore, id), {isOutstanding});
  transaction.update(getUserRef(firestore, userId), {
    outstandingBalanceCents: FieldValue.increment(
      isOutstanding ? cardCents : -cardCents,
    ),
  });
}

function queueDeclineNotifications(
  transaction: Transaction,
  dependencies: Dependencies,
  user: User,
  receipt: Receipt,
): void {
  const id = deriveDocumentId('paymentDeclined', receipt.id);
  const target = {kind: 'wallet'} as const;
  const title = 'Your payment was declined';
  const amount = formatMoney(receipt.cardCents, receipt.currency);
  const body = `We couldn’t charge ${amount} for a ride with ${receipt.trip.fleetName}. ${receipt.declineReason}`;

  queueNotificationWithMail(
    transaction,
    dependencies,
    user,
    {id, category: 'ride', title, body, target},
    {
      linkLabel: 'Open Wallet',
      extraParagraphs: [
        'Pay the balance in Wallet, with this card or another, before your next ride.',
      ],
    },
  );
}
