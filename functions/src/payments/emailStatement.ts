import type {Firestore} from 'firebase-admin/firestore';
import {gzipSync} from 'node:zlib';
import {getPartyFacts} from '../../../domain/billing/receiptFacts';
import {
  getMonthRange,
  getReceiptMonth,
  type StatementAmounts,
  sumByTaxRate,
  sumStatementAmounts,
} from '../../../domain/billing/statement';
import type {CallableInput} from '../../../domain/callables';
import {
  formatMoney,
  formatMonth,
  formatPercent,
  formatTaxLabel,
} from '../../../domain/localization/format';
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
import type {MailBlock, MailMessage} from '../../../domain/schemas/mail';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, readPages} from '../core/firestore';
import {commitRateLimitUse} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getOutgoingMailRef} from '../data/mail';
import {getReceiptsRef} from '../data/payments';
import {loadUser} from '../data/users';
import {queueMail} from '../mail/outbox';
import {createFactSection} from './emailReceipt';
import {createStatementCsv} from './statementCsv';

export async function emailStatement(
  dependencies: Dependencies,
  userId: string,
  {requestId, month}: CallableInput<'emailStatement'>,
): Promise<void> {
  const {firestore} = dependencies;
  const mailRef = getOutgoingMailRef(firestore).doc(
    deriveDocumentId('statementMail', userId, requestId),
  );
  if ((await mailRef.get()).exists) {
    return;
  }
  // Counted before the query, so that the limit also bounds the reads.
  await commitRateLimitUse(dependencies, 'statements', userId);
  // Outside the transaction, which would lock every receipt of the month.
  const receipts = await loadMonthReceipts(firestore, userId, month);
  if (receipts.length === 0) {
    throw createRequestError(
      'statement_empty',
      `No receipt in month ${month} for userId ${userId}`,
    );
  }

  await runTransaction(firestore, async transaction => {
    const [user, mail] = await Promise.all([
      loadUser(firestore, userId, transaction),
      transaction.get(mailRef),
    ]);
    if (!mail.exists) {
      queueMail(transaction, dependencies, {
        id: mailRef.id,
        userId,
        message: createStatementMessage(
          getUserLocale(user),
          user,
          month,
          receipts,
        ),
      });
    }
  });
}

/** Oldest first. The query has the order of History, whose index it shares. */
async function loadMonthReceipts(
  firestore: Firestore,
  userId: string,
  month: string,
): Promise<Receipt[]> {
  const {startsAt, endsAt} = getMonthRange(month);
  const query = getReceiptsRef(firestore)
    .where('userId', '==', userId)
    .where('isInHistory', '==', true)
    .where('createdAt', '>=', startsAt)
    .where('createdAt', '<', endsAt)
    .orderBy('createdAt', 'desc');
  const receipts = [];
  for await (const page of readPages(query)) {
    receipts.push(...page.map(snapshot => snapshot.data()));
  }
  return receipts
    .filter(receipt => getReceiptMonth(receipt) === month)
    .reverse();
}

function createStatementMessage(
  locale: Locale,
  {email, billingDetails, currency}: User,
  month: string,
  receipts: Receipt[],
): MailMessage {
  const {t} = locale;
  const heading = t('messages.statement.title', {
    month: formatMonth(locale, month),
  });
  const taxSections = sumByTaxRate(receipts).map(taxTotal => ({
    heading: `${formatTaxLabel(locale, taxTotal)} (${formatPercent(locale, taxTotal.taxRatePct)})`,
    paragraphs: [],
    rows: createAmountRows(locale, taxTotal, currency),
  }));
  return {
    to: email,
    language: locale.language,
    subject: heading,
    heading,
    paragraphs: [
      t('messages.statement.receiptCount', {count: receipts.length}),
      t('messages.statement.explanation'),
    ],
    rows: createAmountRows(locale, sumStatementAmounts(receipts), currency),
    sections: [
      ...taxSections,
      ...getPartyFacts(locale, {buyer: billingDetails}).map(createFactSection),
    ],
    attachments: [
      {
        filename: `anyspoke-${month}.csv`,
        gzipContent: gzipSync(
          createStatementCsv(locale, receipts, billingDetails),
        ),
      },
    ],
  };
}

function createAmountRows(
  locale: Locale,
  amounts: StatementAmounts,
  currency: string,
): MailBlock['rows'] {
  const {t} = locale;
  const {paidCents, paidTaxCents} = amounts;
  const deductions = [
    {label: t('messages.statement.refunded'), cents: -amounts.refundedCents},
    {label: t('messages.statement.waived'), cents: -amounts.waivedCents},
    {label: t('messages.statement.unpaid'), cents: -amounts.unpaidCents},
  ];
  const paidRow = {label: t('messages.statement.paid'), cents: paidCents};
  return [
    {label: t('messages.statement.billed'), cents: amounts.totalCents},
    ...deductions.filter(({cents}) => cents !== 0),
    paidRow,
    {label: t('messages.statement.net'), cents: paidCents - paidTaxCents},
    {label: t('messages.statement.tax'), cents: paidTaxCents},
  ].map(row => ({
    label: row.label,
    value: formatMoney(locale, row.cents, currency),
    isEmphasized: row === paidRow,
  }));
}
