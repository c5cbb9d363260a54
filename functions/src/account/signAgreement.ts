import type {CallableInput} from '../../../domain/callables';
import {
  CURRENT_AGREEMENT_VERSION,
  hasSignedCurrentAgreement,
} from '../../../domain/user';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {getUserRef, loadUser} from '../core/users';

export async function signAgreement(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
  {version, signedName}: CallableInput<'signAgreement'>,
): Promise<void> {
  const user = await loadUser(firestore, userId);
  if (version !== CURRENT_AGREEMENT_VERSION) {
    throw createRequestError(
      'agreement_outdated',
      `Expected version ${CURRENT_AGREEMENT_VERSION}, received ${version}`,
    );
  }
  if (hasSignedCurrentAgreement(user)) {
    return;
  }
  await getUserRef(firestore, userId).update({
    agreementVersion: version,
    agreementSignedAt: getCurrentTimeMs(),
    agreementSignedName: signedName,
  });
}
