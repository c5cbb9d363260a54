import {createRandomSource} from './random';
import type {SoakContext} from './soakContext';

export const SERVICE_NAMES = ['Processor', 'Gateway', 'SMTP'] as const;

/** Half of the faults reject the call; the others apply it and lose the reply. */
export function startFaults(context: SoakContext): void {
  const {cardProcessor, lockGateway, smtp} = context.server;
  const selectProcessorFault = createFaultSelector(
    context,
    'Processor',
    'server_error',
  );
  cardProcessor.setFaultSelector(() => {
    const kind = selectProcessorFault();
    return kind && {kind};
  });
  lockGateway.setFaultSelector(
    createFaultSelector(context, 'Gateway', 'unreachable'),
  );
  smtp.setFault(createFaultSelector(context, 'SMTP', 'unavailable'));
}

export function stopFaults({server}: SoakContext): void {
  server.cardProcessor.clearFaults();
  server.lockGateway.setFaultSelector(null);
  server.smtp.setFault(null);
}

function createFaultSelector<Rejection extends string>(
  {options, incrementCount}: SoakContext,
  serviceName: (typeof SERVICE_NAMES)[number],
  rejection: Rejection,
) {
  const random = createRandomSource(options.seed, serviceName);
  return function selectFault(): Rejection | 'lost_reply' | null {
    incrementCount(`${serviceName} calls`);
    if (!random.drawBoolean(options.faultRate)) {
      return null;
    }
    const isRejected = random.drawBoolean(0.5);
    incrementCount(
      `${serviceName} ${isRejected ? 'failures' : 'lost replies'}`,
    );
    return isRejected ? rejection : 'lost_reply';
  };
}
