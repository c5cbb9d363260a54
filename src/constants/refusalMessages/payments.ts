import {MAX_SAVED_COUPON_COUNT} from '../../../domain/billing/coupon';
import {MAX_PAYMENT_METHOD_COUNT} from '../../../domain/billing/paymentMethod';
import type {PaymentRefusalReason} from '../../../domain/callables/payments';
import type {MessageTable} from './messageTable';

export const paymentMessages: MessageTable<PaymentRefusalReason> = {
  payment_method_required: 'Add a payment method first.',
  balance_outstanding: 'Pay your unpaid balance in Wallet first.',
  card_declined: ({declineReason = 'Try another card.'}) =>
    `The card was declined. ${declineReason}`,
  authentication_required:
    'Your bank needs you to confirm this payment. Try again.',
  processor_timeout: 'The card processor didn’t answer. Try again.',
  card_token_invalid: 'We couldn’t save that card. Enter it again.',
  payment_method_not_found: 'This payment method is no longer saved.',
  payment_method_limit_reached: `You can save up to ${MAX_PAYMENT_METHOD_COUNT} payment methods. Remove one first.`,
  payment_method_needed_by_booking:
    'Your booking needs a payment method. Add another first, or remove this one after the booking ends.',
  coupon_not_found: 'We don’t know that code. Check it and try again.',
  coupon_expired: 'This code has expired.',
  coupon_already_saved: 'You’ve already saved this code.',
  coupon_already_used: 'You’ve already used this code.',
  coupon_limit_reached: `You can keep up to ${MAX_SAVED_COUPON_COUNT} codes. Use one first.`,
  receipt_not_found: 'We couldn’t find this receipt.',
  statement_empty: 'You have no receipts in that month.',
};
