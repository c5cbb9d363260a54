import {formatProblemCategory} from '../../../domain/problemCategory';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {ProblemReport} from '../../../domain/schemas/support';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {getOperatorSettingsRef} from '../core/fleets';
import {getOutgoingMailRef, queueMail} from '../mail/outbox';
import {getProblemReportsRef} from './problemReports';

/** Queues the operator's mail. The outbox marks the report as forwarded. */
export async function forwardProblemReport(
  dependencies: Dependencies,
  reportId: string,
): Promise<void> {
  const {firestore} = dependencies;
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  const mailRef = getOutgoingMailRef(firestore).doc(
    deriveDocumentId('problemReport', reportId),
  );
  await firestore.runTransaction(async transaction => {
    const report = (await transaction.get(reportRef)).data();
    if (report?.state !== 'sent' || (await transaction.get(mailRef)).exists) {
      return;
    }
    const {problemReportEmail} = await loadRequiredDocument(
      getOperatorSettingsRef(firestore, report.operatorId),
    );
    queueMail(transaction, dependencies, {
      id: mailRef.id,
      userId: report.userId,
      message: createReportMessage(report, problemReportEmail),
      attachedPhotoUrl: report.photoUrl,
      problemReportId: reportId,
    });
  });
}

/** Omits the rider's name and address, which the operator does not need for a repair. */
function createReportMessage(report: ProblemReport, to: string): MailMessage {
  const category = formatProblemCategory(report.category);
  return {
    to,
    subject: `Problem with bike ${report.bikeCode}: ${category}`,
    heading: 'A rider reported a problem',
    paragraphs: [
      report.text || 'The rider added no details.',
      `Reference: ${report.id}`,
    ],
    rows: [
      {label: 'Problem', value: category},
      {label: 'Bike', value: report.bikeCode},
      {label: 'Fleet', value: report.fleetName},
    ],
  };
}
