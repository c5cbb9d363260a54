/** Percentages are exact to four decimal places. */
const PERCENT_SCALE = 10_000;
const PERCENT_DIVISOR = 100 * PERCENT_SCALE;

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

export function sumCents(amounts: number[]): number {
  return amounts.reduce((sum, cents) => sum + cents, 0);
}
