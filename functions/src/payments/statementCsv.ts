import {stringify} from 'csv-stringify/sync';
import {mapValues} from 'es-toolkit';
import {getCentsPerUnit, getDecimalCount} from '../../../domain/billing/money';
import {
  formatReceiptStatus,
  formatTripKind,
  getReceiptStatus,
} from '../../../domain/billing/receipt';
import {getSeller} from '../../../domain/billing/receiptFacts';
import {formatReceiptLine} from '../../../domain/billing/receiptLines';
import {getStatementAmounts} from '../../../domain/billing/statement';
import {formatTaxLabel} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {moment} from '../../../domain/moment';
import type {Receipt} from '../../../domain/schemas/receipt';
import {normalizeLine} from '../../../domain/schemas/typedText';
import type {User} from '../../../domain/schemas/user';

/** Text without a letter, apart from an exponent: "0123456789", "3-4", "1e5". */
const NUMERIC_TEXT_PATTERN = /^\P{L}+(e\P{L}+)?$/iu;
/** A spreadsheet shows a short integer unchanged, and does not read "12-3456789" as a date. */
const PRESERVED_NUMBER_PATTERN = /^([1-9]\d{0,10}|\d+-\d{5,}|\d{5,}-\d+)$/;

/** One row for each receipt. Amounts are unsigned decimals, and dates are ISO 8601 in fleet time. */
export function createStatementCsv(
  locale: Locale,
  receipts: Receipt[],
  buyer: User['billingDetails'],
): string {
  const records = receipts.map(receipt => createRecord(locale, receipt, buyer));
  // A spreadsheet expects semicolons where the decimal separator is a comma.
  const hasDecimalComma = locale.getNumberFormat({}).format(0.5).includes(',');
  const [delimiter, otherDelimiter] = hasDecimalComma ? [';', ','] : [',', ';'];
  // A spreadsheet that expects otherDelimiter starts a cell there, inside quotes too.
  const innerFormulaPattern = new RegExp(
    `${otherDelimiter}(?=[\\s"]*[-=+@])`,
    'g',
  );
  return stringify(records, {
    header: true,
    columns:
      records[0] &&
      mapValues(records[0], (_value, column) =>
        locale.t(`messages.statementColumn.${column}`),
      ),
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: otherDelimiter,
    cast: {string: text => text.replace(innerFormulaPattern, "$&'")},
  });
}

function createRecord(
  locale: Locale,
  receipt: Receipt,
  buyer: User['billingDetails'],
) {
  const {trip, currency, totalCents, taxCents} = receipt;
  const seller = getSeller(receipt);
  const amounts = getStatementAmounts(receipt);
  const notes = receipt.lines
    .map(line => formatReceiptLine(locale, line, currency))
    .filter(({isNote}) => isNote)
    .map(({label}) => label);
  return {
    number: receipt.number,
    issueDate: moment.tz(receipt.createdAt, trip.timezone).format('YYYY-MM-DD'),
    description: escapeText(
      [formatTripKind(locale, receipt), ...notes].join('\n'),
    ),
    fleet: escapeText(trip.fleetName),
    start: formatLocalTime(trip.startedAt, trip.timezone),
    end: formatLocalTime(trip.endedAt, trip.timezone),
    timezone: escapeText(trip.timezone),
    status: formatReceiptStatus(locale, getReceiptStatus(receipt)),
    currency,
    taxLabel: escapeText(formatTaxLabel(locale, receipt)),
    taxRate: locale
      .getNumberFormat({maximumSignificantDigits: 15})
      .format(receipt.taxRatePct),
    billedNet: formatDecimal(locale, totalCents - taxCents, currency),
    billedTax: formatDecimal(locale, taxCents, currency),
    billed: formatDecimal(locale, totalCents, currency),
    refunded: formatDecimal(locale, amounts.refundedCents, currency),
    waived: formatDecimal(locale, amounts.waivedCents, currency),
    unpaid: formatDecimal(locale, amounts.unpaidCents, currency),
    paid: formatDecimal(locale, amounts.paidCents, currency),
    paidNet: formatDecimal(
      locale,
      amounts.paidCents - amounts.paidTaxCents,
      currency,
    ),
    paidTax: formatDecimal(locale, amounts.paidTaxCents, currency),
    card: escapeText(receipt.paymentMethodLabel),
    seller: escapeText(seller.name),
    sellerAddress: escapeText(seller.address),
    sellerTaxId: escapeText(seller.taxId),
    buyer: escapeText(buyer?.name),
    buyerAddress: escapeText(buyer?.address),
    buyerTaxId: escapeText(buyer?.taxId),
  };
}

function formatLocalTime(instantMs: number, timezone: string): string {
  return moment.tz(instantMs, timezone).format('YYYY-MM-DD HH:mm');
}

function formatDecimal(
  locale: Locale,
  cents: number,
  currency: string,
): string {
  return locale
    .getNumberFormat({
      useGrouping: false,
      minimumFractionDigits: getDecimalCount(currency),
    })
    .format(cents / getCentsPerUnit(currency));
}

/**
 * One line that a spreadsheet shows unchanged. `escape_formulas` checks only the first
 * character, so `normalizeLine` removes any whitespace or invisible character before it.
 */
function escapeText(text: string | null | undefined): string {
  const line = normalizeLine((text ?? '').replace(/,?[\r\n]+/g, ', '));
  return NUMERIC_TEXT_PATTERN.test(line) && !PRESERVED_NUMBER_PATTERN.test(line)
    ? `'${line}`
    : line;
}
