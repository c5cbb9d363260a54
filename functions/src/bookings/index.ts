export const bookingFunctions = {};

export const bookingJobs = {};
