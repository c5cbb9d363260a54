import {getUserLocale} from '../../../domain/localization/locale';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {runTransaction} from '../core/transaction';
import {getPhotosRef} from '../data/photos';
import {getIdChecksRef, getUserRef} from '../data/users';
import {queueNotificationWithMail} from '../notifications/queueNotification';

/** Completes the review that an operator tool wrote to `idChecks/{userId}`. */
export async function applyIdReview(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const checkRef = getIdChecksRef(firestore).doc(userId);
  const userRef = getUserRef(firestore, userId);

  await runTransaction(firestore, async transaction => {
    const user = (await transaction.get(userRef)).data();
    const check = (await transaction.get(checkRef)).data();
    if (
      !user ||
      !check ||
      check.state === 'pending' ||
      check.state === check.appliedState
    ) {
      return;
    }
    const idPhotos = await transaction.get(
      getPhotosRef(firestore)
        .where('userId', '==', userId)
        .where('kind', 'in', ['id_front', 'id_selfie'])
        .select(),
    );

    idPhotos.forEach(({ref}) => transaction.delete(ref));
    transaction.update(checkRef, {
      frontUrl: null,
      selfieUrl: null,
      reviewedAt: getCurrentTimeMs(),
      appliedState: check.state,
    });
    transaction.update(userRef, {idStatus: check.state});
    const {t} = getUserLocale(user);
    queueNotificationWithMail(
      transaction,
      dependencies,
      user,
      {
        id: deriveDocumentId('idReview', userId, check.requestId, check.state),
        category: 'support',
        target: {kind: 'id-check'},
        title: t(`messages.idReview.${check.state}.title`),
        body: t(`messages.idReview.${check.state}.body`),
      },
      {linkLabel: t('messages.idReview.link')},
    );
  });
}

export function applyPendingIdReviews(
  dependencies: Dependencies,
): Promise<void> {
  const reviewedChecks = getIdChecksRef(dependencies.firestore)
    .where('appliedState', '==', 'pending')
    .where('state', 'in', ['verified', 'rejected']);
  return processEachDocument(dependencies, reviewedChecks, applyIdReview);
}
