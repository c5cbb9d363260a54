/** Percentages are exact to four decimal places. */
const PERCENT_SCALE = 10_000;
const PERCENT_DIVISOR = 100 * PERCENT_SCALE;

export const MILLICENTS_PER_CENT = 1000;

// ISO 4217 minor units. Those of Intl differ from them, and between phones and the server.
const ZERO_DECIMAL_CURRENCY_PATTERN =
  /^(BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF)$/;
const THREE_DECIMAL_CURRENCY_PATTERN = /^(BHD|IQD|JOD|KWD|LYD|OMR|TND)$/;

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCY_PATTERN.test(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCY_PATTERN.test(currency) ? 3 : 2;
}

/** A cent is the minor unit of `currency`, so this is 100 for EUR and 1 for JPY. */
export function getCentsPerUnit(currency: string): number {
  return 10 ** getDecimalCount(currency);
}

/** (2.5, 'EUR') → 250; (165, 'JPY') → 165. */
export function convertToCents(amount: number, currency: string): number {
  return Math.round(amount * getCentsPerUnit(currency));
}

/** Rounds half-up in integer arithmetic: in floating point, 0.35% of 1000 is below 3.5. */
export function calculatePercentage(cents: number, percent: number): number {
  const scaledCents = cents * Math.round(percent * PERCENT_SCALE);
  return divideHalfUp(scaledCents, PERCENT_DIVISOR);
}

/** The tax within `grossCents`, rounded half-up. */
export function calculateIncludedTax(
  grossCents: number,
  percent: number,
): number {
  const scaledPercent = Math.round(percent * PERCENT_SCALE);
  return divideHalfUp(
    grossCents * scaledPercent,
    PERCENT_DIVISOR + scaledPercent,
  );
}

function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((dividend + divisor / 2) / divisor);
}
