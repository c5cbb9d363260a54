import type {RefusalValues} from '../../../domain/callables/refusals';

export type MessageTable<Reason extends string> = Record<
  Reason,
  string | ((values: RefusalValues) => string)
>;
