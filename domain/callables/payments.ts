export const paymentCallables = {};

export type PaymentRefusalReason = never;
