import {stringify} from 'csv-stringify/sync';
import {getCentsPerUnit, getDecimalCount} from '../../../domain/billing/money';
import {
  formatReceiptStatus,
  formatTripKind,
  getReceiptStatus,
} from '../../../domain/billing/receipt';
import {getSeller} from '../../../domain/billing/receiptFacts';
import {formatReceiptLine} from '../../../domain/billing/receiptLines';
import {getStatementAmounts} from '../../../domain/billing/statement';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {moment} from '../../../domain/moment';
import type {Receipt} from '../../../domain/schemas/receipt';
import {normalizeLine} from '../../../domain/schemas/typedText';
import type {User} from '../../../domain/schemas/user';

/** Text without a letter, apart from an exponent: "0123456789", "3-4", "1e5". */
const NUMERIC_TEXT_PATTERN = /^\P{L}+(e\P{L}+)?$/iu;
/** A spreadsheet shows a short integer unchanged, and does not read "12-3456789" as a date. */
const PRESERVED_NUMBER_PATTERN = /^([1-9]\d{0,10}|\d+-\d{5,}|\d{5,}-\d+)$/;
/** Where the list separator is a semicolon, a spreadsheet starts a cell there, inside quotes too. */
const INNER_FORMULA_PATTERN = /;(?=[\s"]*[=+\-@])/g;

/** One row for each receipt. Amounts are unsigned decimals, and dates are ISO 8601 in fleet time. */
export function createStatementCsv(
  receipts: Receipt[],
  buyer: User['billingDetails'],
): string {
  return stringify(
    receipts.map(receipt => createRecord(receipt, buyer)),
    {
      header: true,
      // Without a byte order mark, Excel does not read the file as UTF-8.
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: ';',
    },
  );
}

function createRecord(receipt: Receipt, buyer: User['billingDetails']) {
  const {trip, currency, totalCents, taxCents} = receipt;
  const seller = getSeller(receipt);
  const amounts = getStatementAmounts(receipt);
  const notes = receipt.lines
    .map(line => formatReceiptLine(DEFAULT_LOCALE, line, currency))
    .filter(({isNote}) => isNote)
    .map(({label}) => label);
  return {
    'Receipt number': receipt.number,
    'Date of issue': moment
      .tz(receipt.createdAt, trip.timezone)
      .format('YYYY-MM-DD'),
    Description: escapeText(
      [formatTripKind(DEFAULT_LOCALE, receipt), ...notes].join('\n'),
    ),
    Fleet: escapeText(trip.fleetName),
    Start: formatLocalTime(trip.startedAt, trip.timezone),
    End: formatLocalTime(trip.endedAt, trip.timezone),
    'Time zone': escapeText(trip.timezone),
    Status: formatReceiptStatus(DEFAULT_LOCALE, getReceiptStatus(receipt)),
    Currency: currency,
    'Tax name': escapeText(receipt.taxLabel),
    'Tax rate (%)': receipt.taxRatePct,
    'Billed net': formatDecimal(totalCents - taxCents, currency),
    'Billed tax': formatDecimal(taxCents, currency),
    Billed: formatDecimal(totalCents, currency),
    Refunded: formatDecimal(amounts.refundedCents, currency),
    'Waived or cancelled': formatDecimal(amounts.waivedCents, currency),
    'Not paid yet': formatDecimal(amounts.unpaidCents, currency),
    Paid: formatDecimal(amounts.paidCents, currency),
    'Paid net': formatDecimal(
      amounts.paidCents - amounts.paidTaxCents,
      currency,
    ),
    'Paid tax': formatDecimal(amounts.paidTaxCents, currency),
    Card: escapeText(receipt.paymentMethodLabel),
    Seller: escapeText(seller.name),
    'Seller address': escapeText(seller.address),
    'Seller tax ID': escapeText(seller.taxId),
    'Billed to': escapeText(buyer?.name),
    'Billing address': escapeText(buyer?.address),
    'Billing tax ID': escapeText(buyer?.taxId),
  };
}

function formatLocalTime(instantMs: number, timezone: string): string {
  return moment.tz(instantMs, timezone).format('YYYY-MM-DD HH:mm');
}

function formatDecimal(cents: number, currency: string): string {
  return (cents / getCentsPerUnit(currency)).toFixed(getDecimalCount(currency));
}

/**
 * One line that a spreadsheet shows unchanged. `escape_formulas` checks only the first
 * character, so `normalizeLine` removes any whitespace or invisible character before it.
 */
function escapeText(text: string | null | undefined): string {
  const line = normalizeLine((text ?? '').replace(/,?[\r\n]+/g, ', ')).replace(
    INNER_FORMULA_PATTERN,
    ";'",
  );
  return NUMERIC_TEXT_PATTERN.test(line) && !PRESERVED_NUMBER_PATTERN.test(line)
    ? `'${line}`
    : line;
}
