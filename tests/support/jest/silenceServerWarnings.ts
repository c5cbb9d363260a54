// Injected faults make handlers log warnings. Errors still reach the output.
jest.mock('firebase-functions/logger', () => ({
  debug: jest.fn(),
  warn: jest.fn(),
  error: (...args: unknown[]) => console.error(...args),
}));
