export const bikeCallables = {};

export type BikeRefusalReason = never;
