/** Percentages are exact to four decimal places. */
const PERCENT_SCALE = 10_000;
const PERCENT_DIVISOR = 100 * PERCENT_SCALE;

/** Rounds half-up in integer arithmetic: in floating point, 0.35% of 1000 is below 3.5. */
export function calculatePercentage(cents: number, percent: number): number {
  const scaledCents = cents * Math.round(percent * PERCENT_SCALE);
  return Math.floor((scaledCents + PERCENT_DIVISOR / 2) / PERCENT_DIVISOR);
}

export function sumCents(amounts: number[]): number {
  return amounts.reduce((sum, cents) => sum + cents, 0);
}
