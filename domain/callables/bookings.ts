export const bookingCallables = {};

export type BookingRefusalReason = never;
