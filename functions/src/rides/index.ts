export const rideFunctions = {};

export const rideJobs = {};
