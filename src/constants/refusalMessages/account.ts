import type {AccountRefusalReason} from '../../../domain/callables/account';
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
