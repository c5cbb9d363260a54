export const paymentFunctions = {};

export const paymentJobs = {};
