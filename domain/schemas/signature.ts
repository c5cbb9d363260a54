import {z} from 'zod';
import {idSchema, instantSchema} from './common';

/** `users/{userId}/signatures/{version}`: shows which terms applied to an earlier ride. */
export const signatureRecordSchema = z.object({
  userId: idSchema,
  version: z.string(),
  signedName: z.string(),
  signedAt: instantSchema,
});
