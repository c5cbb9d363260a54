import type {User} from '../schemas/user';

/** The version of the text in the `legal` catalogues. */
export const CURRENT_AGREEMENT_VERSION = '2027-01-08';

/** A user whose `agreementVersion` is not listed must sign again. */
export const ACCEPTED_AGREEMENT_VERSIONS = [
  '2027-01',
  CURRENT_AGREEMENT_VERSION,
];

export function hasAcceptedSignature({agreementVersion}: User): boolean {
  return ACCEPTED_AGREEMENT_VERSIONS.some(
    version => version === agreementVersion,
  );
}

/** The initial user document, written at the first sign-in. */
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
  if (!hasAcceptedSignature(user)) {
    return 'agreement';
  }
  return user.safetyCompletedAt === null ? 'safety' : null;
}
