import {
  createUserDocument,
  CURRENT_AGREEMENT_VERSION,
} from '../../domain/account/user';
import type {User} from '../../domain/schemas/user';
import {DAY_MS} from '../../domain/time';

/** Has no account, so signing in starts onboarding. */
export const NEW_RIDER_EMAIL = 'new.rider@example.com';

export const DEMO_RIDER_EMAIL = 'demo.rider@example.com';

export function createDemoRider(nowMs: number): User {
  const createdAt = nowMs - 30 * DAY_MS;
  return {
    ...createUserDocument({
      id: 'demo-rider',
      email: DEMO_RIDER_EMAIL,
      currency: 'USD',
      createdAt,
    }),
    name: 'Demo Rider',
    phone: '+15035550142',
    agreementVersion: CURRENT_AGREEMENT_VERSION,
    agreementSignedAt: createdAt,
    agreementSignedName: 'Demo Rider',
    safetyCompletedAt: createdAt,
  };
}
