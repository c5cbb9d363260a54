import type {PaymentRefusalReason} from '../../../domain/callables/payments';
import type {MessageTable} from './messageTable';

export const paymentMessages: MessageTable<PaymentRefusalReason> = {};
