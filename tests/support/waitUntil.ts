import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls until `getValue` returns a truthy value, and returns it. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy value within ${timeoutMs} ms from ${getValue}`);
}
