export const supportCallables = {};

export type SupportRefusalReason = never;
