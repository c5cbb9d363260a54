import {z} from 'zod';
import type {
  RefusalReason,
  RefusalValues,
} from '../../../domain/callables/refusals';

const refusalSchema = z.object({
  details: z.object({
    reason: z.custom<RefusalReason>(reason => typeof reason === 'string'),
  }),
});

/** Rethrows an `error` that is not a typed refusal. */
export function getRefusalReason(error: unknown): RefusalReason {
  const refusal = refusalSchema.safeParse(error).data;
  if (!refusal) {
    throw error;
  }
  return refusal.details.reason;
}

export async function expectRefusal(
  request: Promise<unknown>,
  reason: RefusalReason,
  values: RefusalValues = {},
): Promise<void> {
  await expect(request).rejects.toMatchObject({details: {reason, ...values}});
}
