import type {User} from '../schemas/user';

/** Changing this value asks every rider to sign the agreement again. */
export const CURRENT_AGREEMENT_VERSION = '2027-01';

export function hasSignedCurrentAgreement(user: User): boolean {
  return user.agreementVersion === CURRENT_AGREEMENT_VERSION;
}

/** The user document as it stands after the first sign-in. */
export function createUserDocument(
  fields: Pick<User, 'id' | 'email' | 'currency' | 'phoneLocale' | 'createdAt'>,
): User {
  return {
    ...fields,
    name: '',
    phone: null,
    idStatus: 'none',
    agreementVersion: null,
    agreementSignedAt: null,
    agreementSignedName: null,
    safetyCompletedAt: null,
    walletBalanceCents: 0,
    outstandingBalanceCents: 0,
    defaultPaymentMethodId: null,
    notifPrefs: {ride: true, booking: true, promotions: false, support: true},
  };
}

export const ONBOARDING_STEPS = [
  'contact_info',
  'agreement',
  'safety',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The first step that `user` has not completed, or null after the last. */
export function getOnboardingStep(user: User): OnboardingStep | null {
  if (user.name === '') {
    return 'contact_info';
  }
  if (!hasSignedCurrentAgreement(user)) {
    return 'agreement';
  }
  return user.safetyCompletedAt === null ? 'safety' : null;
}
