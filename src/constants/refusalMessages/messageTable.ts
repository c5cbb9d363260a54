import type {RefusalValues} from '../../../domain/refusals';

export type MessageTable<Reason extends string> = Record<
  Reason,
  string | ((values: RefusalValues) => string)
>;
