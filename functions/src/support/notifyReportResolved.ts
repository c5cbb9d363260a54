import {getUserLocale} from '../../../domain/localization/locale';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getProblemReportsRef} from '../data/support';
import {getUserRef} from '../data/users';
import {queueNotification} from '../notifications/queueNotification';

export async function notifyReportResolved(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  await runTransaction(firestore, async transaction => {
    const report = (await transaction.get(reportRef)).data();
    if (report?.state !== 'resolved' || report.resolvedAt !== null) {
      return;
    }
    const userRef = getUserRef(firestore, report.userId);
    const user = (await transaction.get(userRef)).data();
    if (!user) {
      return;
    }
    transaction.update(reportRef, {resolvedAt: getCurrentTimeMs()});
    const {t} = getUserLocale(user);
    queueNotification(transaction, dependencies, user, {
      id: deriveDocumentId('reportResolved', reportId),
      category: 'support',
      title: t('messages.support.reportResolved.title'),
      body: t('messages.support.reportResolved.body', {
        bikeCode: report.bikeCode,
      }),
      target: {kind: 'report', id: reportId},
    });
  });
}
