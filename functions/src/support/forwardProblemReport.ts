import {formatProblemCategory} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {ProblemReport} from '../../../domain/schemas/support';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {runTransaction} from '../core/transaction';
import {loadOperatorEmail} from '../data/fleets';
import {getProblemReportsRef} from '../data/support';
import {queueMail} from '../mail/outbox';

/** Queues a mail to the operator's current address. The outbox records the result on the report. */
export async function forwardProblemReport(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  const {firestore} = dependencies;
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  await runTransaction(firestore, async transaction => {
    const report = (await transaction.get(reportRef)).data();
    if (!report || report.nextForwardAt === null) {
      return;
    }
    const problemReportEmail = await loadOperatorEmail(
      firestore,
      report.operatorId,
    );
    if (!problemReportEmail) {
      throw new Error(
        `Operator ${report.operatorId} has no valid problemReportEmail`,
      );
    }

    transaction.update(reportRef, {nextForwardAt: null});
    if (report.state === 'sent') {
      queueMail(transaction, dependencies, {
        id: deriveDocumentId('reportMail', reportId, `${report.nextForwardAt}`),
        userId: report.userId,
        message: createReportMessage(report, problemReportEmail),
        problemReportId: reportId,
      });
    }
  });
}

export function forwardPendingReports(
  dependencies: Dependencies,
): Promise<void> {
  const dueReports = getProblemReportsRef(dependencies.firestore).where(
    'nextForwardAt',
    '<=',
    dependencies.getCurrentTimeMs(),
  );
  return processEachDocument(dependencies, dueReports, forwardProblemReport);
}

/** Omits the rider's name and address, which the operator does not need for a repair. */
function createReportMessage(report: ProblemReport, to: string): MailMessage {
  const category = formatProblemCategory(DEFAULT_LOCALE, report.category);
  return {
    to,
    subject: report.isNote
      ? `Note about bike ${report.bikeCode}`
      : `Problem with bike ${report.bikeCode}: ${category}`,
    heading: report.isNote
      ? 'A rider left a note'
      : 'A rider reported a problem',
    paragraphs: [
      (report.englishText ?? report.text) || 'The rider added no details.',
      `Reference: ${report.id}`,
    ],
    rows: [
      ...(report.isNote ? [] : [{label: 'Problem', value: category}]),
      {label: 'Bike', value: report.bikeCode},
      {label: 'Fleet', value: report.fleetName},
    ],
    attachments: [{filename: 'photo.jpg', photoUrl: report.photoUrl}],
  };
}
