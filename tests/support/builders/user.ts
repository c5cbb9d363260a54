import {
  createUserDocument,
  CURRENT_AGREEMENT_VERSION,
} from '../../../domain/account/user';
import type {User} from '../../../domain/schemas/user';

const CREATED_AT = Date.parse('2027-01-01T00:00:00Z');

/** Has completed onboarding and has no payment method. `email` follows `id`. */
export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? 'rider';
  return {
    ...createUserDocument({
      id,
      email: `${id}@example.com`,
      currency: 'USD',
      createdAt: CREATED_AT,
    }),
    name: 'Test Rider',
    agreementVersion: CURRENT_AGREEMENT_VERSION,
    agreementSignedAt: CREATED_AT,
    agreementSignedName: 'Test Rider',
    safetyCompletedAt: CREATED_AT,
    ...overrides,
  };
}
