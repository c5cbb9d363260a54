export const locationShareCallables = {};

export type LocationShareRefusalReason = never;
