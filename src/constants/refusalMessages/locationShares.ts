import type {LocationShareRefusalReason} from '../../../domain/callables/locationShares';
import type {MessageTable} from './messageTable';

export const locationShareMessages: MessageTable<LocationShareRefusalReason> =
  {};
