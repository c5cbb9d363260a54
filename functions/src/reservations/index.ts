export const reservationFunctions = {};

export const reservationJobs = {};
