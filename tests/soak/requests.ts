import {GrpcStatus} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {getRefusalReason} from '../support/getRefusalReason';
import type {RandomSource} from './random';
import type {BookingRecord, SoakContext} from './soakContext';

const MAX_ATTEMPT_COUNT = 5;
const REPEAT_RATE = 0.1;

export interface Rider {
  userId: string;
  context: SoakContext;
  random: RandomSource;
  /** The bookings, own or by invite, that the rider has yet to ride under. */
  plannedBookings: BookingRecord[];
}

const contentionErrorSchema = z.union([
  z.object({code: z.literal(GrpcStatus.ABORTED)}),
  // The emulator's error for a read in a transaction that it has aborted.
  z.object({details: z.literal('Transaction is invalid or closed.')}),
]);

/** Some requests are sent again with the same input, as after a reply that the phone lost. */
export async function sendRequest<Input, Output>(
  {userId, context, random}: Rider,
  handler: (
    dependencies: Dependencies,
    userId: string,
    input: Input,
  ) => Promise<Output>,
  input: NoInfer<Input>,
): Promise<Output> {
  const callHandler = () =>
    retryOnContention(context, () =>
      handler(context.server.dependencies, userId, input),
    );
  context.incrementCount('requests');
  if (random.drawBoolean(REPEAT_RATE)) {
    context.incrementCount('repeated requests');
    await callHandler().catch(getRefusalReason);
  }
  return callHandler();
}

/** The app and the trigger runtime both repeat a call whose transaction was aborted. */
export async function retryOnContention<Result>(
  {incrementCount}: SoakContext,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await runOperation();
    } catch (error) {
      const isContention = contentionErrorSchema.safeParse(error).success;
      if (!isContention || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      incrementCount('aborted calls');
    }
  }
}
