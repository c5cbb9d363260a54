import {z} from 'zod';
import {normalizeCouponCode} from '../billing/coupon';
import {MAX_TEXT_LENGTH} from '../limits';
import {encodeValidationMessage} from '../localization/validationMessage';
import {emptySchema, idSchema} from '../schemas/common';
import {paymentMethodKindSchema} from '../schemas/payment';

/** An Apple Pay token holds a signature of about 4 KB. */
const MAX_TOKEN_LENGTH = 20_000;

const INVALID_CODE_MESSAGE = encodeValidationMessage(
  'validation.couponCodeInvalid',
);

const requestSchema = z.object({requestId: idSchema});
const paymentMethodKeySchema = z.object({paymentMethodId: idSchema});

export const couponFormSchema = z.object({
  code: z
    .string()
    .max(MAX_TEXT_LENGTH, INVALID_CODE_MESSAGE)
    .transform(normalizeCouponCode)
    .pipe(
      z
        .string()
        .min(1, encodeValidationMessage('validation.couponCodeRequired'))
        .regex(/^[A-Z0-9]{0,32}$/, INVALID_CODE_MESSAGE),
    ),
});

export const paymentCallables = {
  getCardProcessorName: {
    input: emptySchema,
    output: z.object({name: z.string()}),
  },
  createCardSession: {
    input: requestSchema,
    output: z.object({url: z.string(), returnUrl: z.string()}),
  },
  savePaymentMethod: {
    input: requestSchema.extend({
      kind: paymentMethodKindSchema,
      /** From the card page's return URL, or from the Apple Pay or Google Pay sheet. */
      token: z.string().min(1).max(MAX_TOKEN_LENGTH),
    }),
    output: paymentMethodKeySchema,
  },
  setDefaultPaymentMethod: {input: paymentMethodKeySchema, output: z.void()},
  removePaymentMethod: {input: paymentMethodKeySchema, output: z.void()},
  payOutstandingBalance: {input: emptySchema, output: z.void()},
  finishPaymentAuthentication: {
    input: z.object({receiptId: idSchema}),
    output: z.void(),
  },
  saveCoupon: {
    input: requestSchema.extend(couponFormSchema.shape),
    output: z.void(),
  },
  emailReceipt: {
    input: requestSchema.extend({receiptId: idSchema}),
    output: z.void(),
  },
  emailStatement: {
    input: requestSchema.extend({
      /** As `getReceiptMonth` returns it. */
      month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/),
    }),
    output: z.void(),
  },
};

/** The processor's 3-D Secure page for the payment of one receipt. */
export interface PaymentAuthentication {
  receiptId: string;
  url: string;
  /** The page redirects to a URL with this prefix when it has finished. */
  returnUrl: string;
}

export type PaymentRefusalReason =
  | 'payment_method_required'
  | 'balance_outstanding'
  | 'card_declined'
  | 'authentication_required'
  | 'processor_timeout'
  | 'card_token_invalid'
  | 'payment_method_not_found'
  | 'payment_method_limit_reached'
  | 'payment_method_needed_by_booking'
  | 'coupon_not_found'
  | 'coupon_expired'
  | 'coupon_already_saved'
  | 'coupon_already_used'
  | 'coupon_limit_reached'
  | 'receipt_not_found'
  | 'statement_empty';
