export const photoCallables = {};

export type PhotoRefusalReason = never;
