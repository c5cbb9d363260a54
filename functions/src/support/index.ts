export const supportFunctions = {};

export const supportJobs = {};
