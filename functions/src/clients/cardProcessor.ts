import type {Configuration} from '../core/configuration';

export type CardProcessor = ReturnType<typeof createCardProcessor>;

export function createCardProcessor(configuration: Configuration) {
  return {name: configuration.CARD_PROCESSOR_NAME};
}
