import type {AccountRefusalReason} from '../../../domain/callables/account';
import type {MessageTable} from './messageTable';

export const accountMessages: MessageTable<AccountRefusalReason> = {
  agreement_outdated:
    'There is a newer agreement. Update the app to read and sign it.',
};
