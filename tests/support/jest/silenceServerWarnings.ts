// Injected faults make handlers log warnings. Errors still reach the output.
jest.mock('../../../functions/src/core/logger', () => ({
  logger: {warn: jest.fn(), error: console.error},
}));
