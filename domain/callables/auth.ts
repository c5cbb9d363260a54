export const authCallables = {};

export type AuthRefusalReason = never;
