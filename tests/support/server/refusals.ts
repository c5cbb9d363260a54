import type {
  RefusalReason,
  RefusalValues,
} from '../../../domain/callables/refusals';

export async function expectRefusal(
  request: Promise<unknown>,
  reason: RefusalReason,
  values: RefusalValues = {},
): Promise<void> {
  await expect(request).rejects.toMatchObject({details: {reason, ...values}});
}
