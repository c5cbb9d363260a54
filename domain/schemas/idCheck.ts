import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema} from './common';

const idCheckStateSchema = z.enum(['pending', 'verified', 'rejected']);

/** `idChecks/{userId}`: the user's latest submission. */
export const idCheckSchema = z.object({
  userId: idSchema,
  requestId: idSchema,
  /** Photo document paths; null once the photos have been deleted. */
  frontUrl: defaultToNull(z.string()),
  selfieUrl: defaultToNull(z.string()),
  submittedAt: instantSchema,
  /** The reviewer writes `state`, and `rejectionReason` as text for the rider. */
  state: idCheckStateSchema,
  rejectionReason: defaultToNull(z.string()),
  reviewedAt: defaultToNull(instantSchema),
  /** The `state` that the server last copied to the user's `idStatus`. */
  appliedState: idCheckStateSchema,
});
export type IdCheck = z.infer<typeof idCheckSchema>;
