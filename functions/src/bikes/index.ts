export const bikeFunctions = {};
