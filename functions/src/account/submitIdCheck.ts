import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {loadUploadedPhotoPath} from '../data/photos';
import {getIdChecksRef, getUserRef, loadUser} from '../data/users';

export async function submitIdCheck(
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
  {requestId, frontPhotoId, selfiePhotoId}: CallableInput<'submitIdCheck'>,
): Promise<void> {
  const checkRef = getIdChecksRef(firestore).doc(userId);

  await runTransaction(firestore, async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    const previousCheck = (await transaction.get(checkRef)).data();
    if (previousCheck?.requestId === requestId) {
      return;
    }
    if (user.idStatus === 'verified') {
      throw createRequestError(
        'id_already_verified',
        `userId ${userId} has idStatus verified`,
      );
    }
    if (previousCheck?.appliedState === 'pending') {
      throw createRequestError(
        'id_check_pending',
        `userId ${userId} has a pending ID check`,
      );
    }
    const [frontUrl, selfieUrl] = await Promise.all([
      loadUploadedPhotoPath(firestore, userId, frontPhotoId, 'id_front'),
      loadUploadedPhotoPath(firestore, userId, selfiePhotoId, 'id_selfie'),
    ]);

    transaction.set(checkRef, {
      userId,
      requestId,
      frontUrl,
      selfieUrl,
      submittedAt: getCurrentTimeMs(),
      state: 'pending',
      rejectionReason: null,
      reviewedAt: null,
      appliedState: 'pending',
    });
    transaction.update(getUserRef(firestore, userId), {idStatus: 'pending'});
    // The review can take longer than the TTL of an unsubmitted ID photo.
    transaction.update(firestore.doc(frontUrl), {deleteAt: null});
    transaction.update(firestore.doc(selfieUrl), {deleteAt: null});
  });
}
