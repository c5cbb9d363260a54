import type {Dependencies} from '../../functions/src/core/dependencies';
import {getRefusalReason} from '../support/server/refusals';
import {retryOnContention} from '../support/server/retryOnContention';
import type {RandomSource} from './random';
import type {BookingRecord, SoakContext} from './soakContext';

const REPEAT_RATE = 0.1;

export interface Rider {
  userId: string;
  context: SoakContext;
  random: RandomSource;
  /** The bookings, own or by invite, that the rider has yet to ride under. */
  plannedBookings: BookingRecord[];
}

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
    retryOnContention(
      () => handler(context.server.dependencies, userId, input),
      () => context.incrementCount('aborted calls'),
    );
  context.incrementCount('requests');
  if (random.drawBoolean(REPEAT_RATE)) {
    context.incrementCount('repeated requests');
    await callHandler().catch(getRefusalReason);
  }
  return callHandler();
}
