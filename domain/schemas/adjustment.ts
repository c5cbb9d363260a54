import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {defaultToNull, externalIdSchema, idSchema} from './common';

const MAX_CREDIT_CENTS = 1_000_000;

const amountSchema = z.number().int().positive();

/** `adjustments/{adjustmentId}`: a credit or a refund that an operator tool requests. */
export const adjustmentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['promo_credit', 'goodwill']),
    userId: idSchema,
    amountCents: amountSchema.max(MAX_CREDIT_CENTS),
    description: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    operatorId: defaultToNull(externalIdSchema),
  }),
  z.object({
    type: z.literal('partial_refund'),
    receiptId: idSchema,
    amountCents: amountSchema,
  }),
  z.object({type: z.literal('full_refund'), receiptId: idSchema}),
]);
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** The fields that the server adds to an adjustment. */
export interface AdjustmentResult {
  state: 'applied' | 'rejected';
  rejectionReason: string | null;
}
