import {z} from 'zod';
import {languageSchema} from '../localization/localeSettings';
import {encodeValidationMessage} from '../localization/validationMessage';
import {emptySchema, idSchema} from '../schemas/common';
import {createNameSchema} from '../schemas/typedText';

export const signatureSchema = z.object({
  signedName: createNameSchema(
    encodeValidationMessage('validation.signatureRequired'),
  ),
});

export const accountCallables = {
  signAgreement: {
    input: signatureSchema.extend({
      version: z.string().max(20),
      /** The language in which the agreement was shown. English when absent. */
      language: languageSchema.nullish(),
    }),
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
