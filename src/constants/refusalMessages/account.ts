import type {AccountRefusalReason} from '../../../domain/callables/account';
import type {AuthRefusalReason} from '../../../domain/callables/auth';
import {formatCount} from '../../../domain/localization/format';
import type {MessageTable} from './messageTable';

export const accountMessages: MessageTable<AccountRefusalReason> = {
  agreement_outdated:
    'There is a newer agreement. Update the app to read and sign it.',
  id_check_pending: 'We’re already reviewing your ID.',
  id_already_verified: 'Your ID is already verified.',
  deletion_booking_open:
    'You have an upcoming booking. Cancel it under Trips, or wait until it ends.',
  deletion_balance_unpaid:
    'You have an unpaid balance. Pay it under Wallet first.',
  deletion_payment_pending:
    'A payment or refund is still in progress. Try again when it has finished.',
};

export const authMessages: MessageTable<AuthRefusalReason> = {
  code_not_sent:
    'We couldn’t send the email. Check the address and try again in 30 seconds.',
  code_incorrect: ({remainingCount = 1}) =>
    `That code isn’t right. ${formatCount(remainingCount, 'attempt')} left.`,
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code has already been used. Ask for a new one.',
  code_void: 'Too many wrong attempts. Ask for a new code.',
  email_unchanged: 'That’s already your email address.',
  email_in_use:
    'Another Anyspoke account uses that address. Choose a different one.',
};
