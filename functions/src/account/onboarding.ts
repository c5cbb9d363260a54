import {
  ACCEPTED_AGREEMENT_VERSIONS,
  CURRENT_AGREEMENT_VERSION,
} from '../../../domain/account/user';
import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getSignaturesRef, getUserRef, loadUser} from '../data/users';

export async function signAgreement(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
  input: CallableInput<'signAgreement'>,
): Promise<void> {
  const {version, signedName} = input;
  const language = input.language ?? 'en';
  if (!ACCEPTED_AGREEMENT_VERSIONS.includes(version)) {
    throw createRequestError(
      'agreement_outdated',
      `Expected version ${CURRENT_AGREEMENT_VERSION}, received ${version}`,
    );
  }
  await runTransaction(firestore, async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    if (user.agreementVersion === version) {
      return;
    }
    const signedAt = getCurrentTimeMs();
    transaction.set(getSignaturesRef(firestore, userId).doc(version), {
      userId,
      version,
      signedName,
      signedAt,
      language,
    });
    transaction.update(getUserRef(firestore, userId), {
      agreementVersion: version,
      agreementSignedAt: signedAt,
      agreementSignedName: signedName,
      agreementLanguage: language,
    });
  });
}

export async function completeSafetyWalkthrough(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
): Promise<void> {
  const user = await loadUser(firestore, userId);
  if (user.safetyCompletedAt === null) {
    await getUserRef(firestore, userId).update({
      safetyCompletedAt: getCurrentTimeMs(),
    });
  }
}
