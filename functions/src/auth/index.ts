export const authFunctions = {};
