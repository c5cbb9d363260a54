import type {SupportRefusalReason} from '../../../domain/callables/support';
import type {MessageTable} from './messageTable';

export const supportMessages: MessageTable<SupportRefusalReason> = {};
