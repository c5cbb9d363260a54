import type {AuthRefusalReason} from '../../../domain/callables/auth';
import type {MessageTable} from './messageTable';

export const authMessages: MessageTable<AuthRefusalReason> = {};
