import {delay, random} from 'es-toolkit';
import {Firestore, GrpcStatus} from 'firebase-admin/firestore';
import {z} from 'zod';

const MAX_ATTEMPT_COUNT = 5;
/** Exceeds the emulator's lock timeout of 2 s, so that deadlocked calls do not restart together. */
const MAX_RETRY_DELAY_MS = 6000;

const contentionErrorSchema = z.object({code: z.literal(GrpcStatus.ABORTED)});

/** The app and the trigger runtime both repeat a call whose transaction was aborted. */
export async function retryOnContention<Result>(
  runOperation: () => Promise<Result>,
  onRetry?: () => void,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await runOperation();
    } catch (error) {
      const isContention = contentionErrorSchema.safeParse(error).success;
      if (!isContention || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      onRetry?.();
      await delay(random(MAX_RETRY_DELAY_MS));
    }
  }
}

/** The emulator can report an aborted transaction as INVALID_ARGUMENT, which the SDK does not retry. */
export function retryClosedTransactions(firestore: Firestore): void {
  firestore.runTransaction = async (...parameters) => {
    try {
      return await Firestore.prototype.runTransaction.bind(firestore)(
        ...parameters,
      );
    } catch (error) {
      if (!String(error).endsWith('Transaction is invalid or closed.')) {
        throw error;
      }
      return firestore.runTransaction(...parameters);
    }
  };
}
