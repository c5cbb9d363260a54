import {z} from 'zod';
import {emptySchema} from '../schemas/common';
import {createNameSchema} from '../schemas/user';

export const signatureSchema = z.object({
  signedName: createNameSchema('Type your full name to sign.'),
});

export const accountCallables = {
  signAgreement: {
    input: signatureSchema.extend({version: z.string().max(20)}),
    output: z.void(),
  },
  completeSafetyWalkthrough: {input: emptySchema, output: z.void()},
};

export type AccountRefusalReason = 'agreement_outdated';
