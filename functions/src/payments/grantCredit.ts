import {formatMoney} from '../../../domain/localization/format';
import {getUserLocale} from '../../../domain/localization/locale';
import type {LedgerEntry} from '../../../domain/schemas/payment';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getLedgerRef} from '../data/payments';
import {getUserRef} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';
import {AdjustmentError, writeLedgerEntry} from './ledger';
import {applyWalletToDebts, loadDebts} from './outstandingBalance';

interface CreditRequest extends Pick<
  LedgerEntry,
  'userId' | 'amountCents' | 'description' | 'operatorId'
> {
  requestId: string;
  type: 'promo_credit' | 'goodwill';
}

/** Adds to the wallet once for each `requestId`. */
export async function grantCredit(
  dependencies: Dependencies,
  {requestId, ...credit}: CreditRequest,
): Promise<void> {
  const {firestore} = dependencies;
  const {userId, type, amountCents} = credit;
  const id = deriveDocumentId('credit', userId, requestId);

  await runTransaction(firestore, async transaction => {
    const user = (await transaction.get(getUserRef(firestore, userId))).data();
    const entry = await transaction.get(
      getLedgerRef(firestore, userId).doc(id),
    );
    if (entry.exists) {
      return;
    }
    if (!user) {
      throw new AdjustmentError(`No user ${userId}`);
    }
    writeLedgerEntry(transaction, dependencies, {
      ...credit,
      id,
      source: 'wallet',
      sourceLabel: null,
      receiptId: null,
      rideId: null,
      bookingId: null,
      trip: null,
    });
    await applyWalletToDebts(
      transaction,
      dependencies,
      {id: userId, walletBalanceCents: user.walletBalanceCents + amountCents},
      await loadDebts(transaction, firestore, user),
    );
    const locale = getUserLocale(user);
    const {t} = locale;
    queueNotification(transaction, dependencies, user, {
      id,
      category: type === 'goodwill' ? 'support' : 'promotions',
      title: t('messages.credit.title', {
        amount: formatMoney(locale, amountCents, user.currency),
      }),
      body:
        user.outstandingBalanceCents > 0
          ? t('messages.credit.forDebt')
          : t('messages.credit.forNextTrip'),
      target: {kind: 'wallet'},
    });
  });
}
