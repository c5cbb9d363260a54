import {z} from 'zod';
import {emptySchema, idSchema} from '../schemas/common';
import {createNameSchema} from '../schemas/typedText';

export const signatureSchema = z.object({
  signedName: createNameSchema('Type your full name to sign.'),
});

export const accountCallables = {
  signAgreement: {
    input: signatureSchema.extend({version: z.string().max(20)}),
    output: z.void(),
  },
  completeSafetyWalkthrough: {input: emptySchema, output: z.void()},
  submitIdCheck: {
    input: z.object({
      requestId: idSchema,
      frontPhotoId: idSchema,
      selfiePhotoId: idSchema,
    }),
    output: z.void(),
  },
  deleteAccount: {input: emptySchema, output: z.void()},
};

export type AccountRefusalReason =
  | 'agreement_outdated'
  | 'id_check_pending'
  | 'id_already_verified'
  | 'deletion_booking_open'
  | 'deletion_balance_unpaid'
  | 'deletion_payment_pending';
