export const photoFunctions = {};
