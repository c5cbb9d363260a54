/**
 * Replaces the server's `logger.error` in each test of the enclosing block.
 * Returns the messages that the current test has logged, oldest first.
 */
export function captureLoggedErrors(): string[] {
  const messages: string[] = [];
  let spy: jest.SpyInstance;

  beforeEach(() => {
    messages.length = 0;
    // silenceServerWarnings.ts forwards logger.error to console.error.
    spy = jest
      .spyOn(console, 'error')
      .mockImplementation(message => messages.push(message));
  });
  afterEach(() => {
    spy.mockRestore();
  });

  return messages;
}
