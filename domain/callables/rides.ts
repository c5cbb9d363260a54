export const rideCallables = {};

export type RideRefusalReason = never;
