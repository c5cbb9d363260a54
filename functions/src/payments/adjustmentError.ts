/** Rejects an adjustment. The trigger retries after any other error. */
export class AdjustmentError extends Error {}
