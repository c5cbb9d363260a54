import type {CardProcessor} from '../../functions/src/clients/cardProcessor';
import type {LockGateway} from '../../functions/src/clients/lockGateway';
import {createRandomSource, type RandomSource} from './random';
import {isLockOpen, type SoakContext} from './soakContext';

/** The fraction of the calls during the outage that the processor applies without a reply. */
const OUTAGE_LOST_REPLY_RATE = 0.15;

export interface FaultSource {
  context: SoakContext;
  random: RandomSource;
}

/** A call that has timed out for its sender, and has yet to reach its service. */
export type DelayedCall = () => Promise<unknown>;

/** Returns one of `kinds` with probability `rate`, and counts it in the summary's row `group`. */
export function drawFault<const Kind extends string>(
  {context, random}: FaultSource,
  group: string,
  kinds: readonly Kind[],
  rate = context.options.faultRate,
): Kind | null {
  if (!random.drawBoolean(rate)) {
    return null;
  }
  const kind = random.drawItem(kinds);
  context.incrementCount(group, kind);
  return kind;
}

/** The faults last until `context.options.faultRate` is set to 0. */
export function injectServiceFaults(
  context: SoakContext,
  delayedCalls: DelayedCall[],
): void {
  const {dependencies, cardProcessor, smtp} = context.server;
  const random = createRandomSource(context.options.seed, 'services');
  const source = {context, random};
  smtp.setFault(() =>
    drawFault(source, 'SMTP faults', ['unavailable', 'lost_reply']),
  );
  cardProcessor.setFaultSelector(() => {
    const kind = drawProcessorFault(source);
    return kind && {kind};
  });
  Object.assign(dependencies, {
    cardProcessor: wrapProcessor(
      source,
      dependencies.cardProcessor,
      delayedCalls,
    ),
    lockGateway: wrapGateway(source, dependencies.lockGateway, delayedCalls),
  });
}

export function isProcessorDown(context: SoakContext): boolean {
  return context.getCurrentTimeMs() < context.outageEndsAt;
}

function drawProcessorFault(source: FaultSource) {
  if (isProcessorDown(source.context)) {
    const kind = source.random.drawBoolean(OUTAGE_LOST_REPLY_RATE)
      ? 'lost_reply'
      : 'unavailable';
    source.context.incrementCount('Processor outage', kind);
    return kind;
  }
  return drawFault(source, 'Processor faults', [
    'unavailable',
    'lost_reply',
    'server_error',
    'late_server_error',
  ]);
}

/** Returns the client's result for a timeout at once, because the real timeout takes 8 s. */
function wrapProcessor(
  source: FaultSource,
  client: CardProcessor,
  delayedCalls: DelayedCall[],
): CardProcessor {
  async function sendOrDelay<Response>(sendCall: () => Promise<Response>) {
    const rate = source.context.options.faultRate / 2;
    if (!drawFault(source, 'Processor faults', ['timeout'], rate)) {
      return sendCall();
    }
    delayedCalls.push(sendCall);
    return {status: 'unknown'} as const;
  }
  return {
    ...client,
    createCharge: (...args) => sendOrDelay(() => client.createCharge(...args)),
    createRefund: (...args) => sendOrDelay(() => client.createRefund(...args)),
  };
}

/** A fault of the gateway simulator would replace the lock's own, such as a jam. */
function wrapGateway(
  source: FaultSource,
  client: LockGateway,
  delayedCalls: DelayedCall[],
): LockGateway {
  const {context} = source;
  return {
    async exchangeMessage(settings, bleId, request) {
      const sendCall = () => client.exchangeMessage(settings, bleId, request);
      const ride = context.rides.find(({id}) => id === request.rideId);
      const nowMs = context.getCurrentTimeMs();
      if (ride && nowMs < ride.reachableAt) {
        return null;
      }
      const fault = drawFault(source, 'Gateway faults', [
        'unavailable',
        'lost_reply',
        'timeout',
      ]);
      if (!fault) {
        return sendCall();
      }
      if (ride && isLockOpen(context, ride)) {
        ride.lastGatewayFaultAt = nowMs;
      }
      if (fault === 'lost_reply') {
        await sendCall();
      } else if (fault === 'timeout') {
        delayedCalls.push(sendCall);
      }
      return null;
    },
  };
}
