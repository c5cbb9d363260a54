import {z} from 'zod';
import {submitAuthenticationForm} from '../../dev/cardProcessor/submitCardForm';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {finishPaymentAuthentication} from '../../functions/src/bookings/finishPaymentAuthentication';
import {getRefusalReason} from '../support/server/refusals';
import {retryOnContention} from '../support/server/retryOnContention';
import {drawFault, type FaultSource} from './faults';
import type {BookingRecord, SoakFleet} from './soakContext';

const REPEAT_RATE = 0.1;

const challengeSchema = z.object({
  details: z.object({
    authentication: z.object({receiptId: z.string(), url: z.string()}),
  }),
});

export interface Rider extends FaultSource {
  userId: string;
  /** Makes false reports in most rides. */
  isDishonest: boolean;
  /** The fleet of most trips. */
  preferredFleet: SoakFleet;
  /** The bookings, own or by invite, that the rider has yet to ride under. */
  plannedBookings: BookingRecord[];
}

/** Repeats some requests, as after a lost reply, and each request whose 3-D Secure challenge is answered. */
export async function sendRequest<Input, Output>(
  rider: Rider,
  handler: (
    dependencies: Dependencies,
    userId: string,
    input: Input,
  ) => Promise<Output>,
  input: NoInfer<Input>,
): Promise<Output> {
  const {userId, context} = rider;
  const callHandler = () =>
    retryOnContention(
      () => handler(context.server.dependencies, userId, input),
      () => context.incrementCount('Requests', 'aborted_by_contention'),
    );
  context.incrementCount('Requests', 'sent');
  if (drawFault(rider, 'Requests', ['repeated'], REPEAT_RATE)) {
    await callHandler().catch(getRefusalReason);
  }
  try {
    return await callHandler();
  } catch (error) {
    if (await answerChallenge(rider, error)) {
      return callHandler();
    }
    throw error;
  }
}

/** False when `error` holds no challenge, or the rider closes the app on its page. */
async function answerChallenge(rider: Rider, error: unknown): Promise<boolean> {
  const challenge = challengeSchema.safeParse(error).data;
  if (!challenge) {
    return false;
  }
  const {receiptId, url} = challenge.details.authentication;
  rider.context.incrementCount('3-D Secure', 'challenges');
  const fault = drawFault(rider, '3-D Secure', ['rejected', 'abandoned'], 0.3);
  if (fault === 'abandoned') {
    return false;
  }
  await submitAuthenticationForm(url, fault ? 'reject' : 'confirm');
  await sendRequest(rider, finishPaymentAuthentication, {receiptId}).catch(
    getRefusalReason,
  );
  return true;
}
