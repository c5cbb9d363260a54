import {formatMoney} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {CardRefund} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {loadOperatorEmail} from '../data/fleets';
import {queueMail} from '../mail/outbox';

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
