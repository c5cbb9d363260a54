import pTimeout from 'p-timeout';
import type {Unsubscribe} from '../device';

/** Resolves with the first value, or with null after `timeoutMs`, and unsubscribes. */
export async function waitForValue<Value>(
  timeoutMs: number,
  subscribe: (resolve: (value: Value | null) => void) => Unsubscribe,
): Promise<Value | null> {
  let unsubscribe: Unsubscribe | undefined;
  const firstValue = new Promise<Value | null>(resolve => {
    unsubscribe = subscribe(resolve);
  });
  try {
    return await pTimeout(firstValue, {
      milliseconds: timeoutMs,
      fallback: () => null,
    });
  } finally {
    unsubscribe?.();
  }
}
