import type {CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';

export async function getCardProcessorName({
  configuration,
}: Dependencies): Promise<CallableOutput<'getCardProcessorName'>> {
  return {name: configuration.CARD_PROCESSOR_NAME};
}
