export const locationShareFunctions = {};
