export const reservationCallables = {};

export type ReservationRefusalReason = never;
