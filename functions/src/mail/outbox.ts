import {Timestamp} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {MailMessage} from '../../../domain/schemas/mail';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {runTransaction, type Transaction} from '../core/transaction';
import {getOutgoingMailRef, type OutgoingMail} from '../data/mail';
import {loadAttachedJpegs} from '../data/photos';
import {getProblemReportsRef} from '../data/support';
import {renderMail} from './renderMail';

const REJECTION_RETRY_DELAY_MS = HOUR_MS;

/** Also the lease on an attempt, so it exceeds the SMTP timeouts. */
const RETRY_DELAY_MS = MINUTE_MS;
const RETENTION_MS = 7 * DAY_MS;

interface NewMail {
  id: string;
  userId: string;
  message: MailMessage;
  attachedPhotoUrl?: string | null;
  problemReportId?: string;
}

const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

/** The message is sent after `writer` commits. `id` is unique to its cause. */
export function queueMail(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  mail: NewMail,
): void {
  writer.set(getOutgoingMailRef(firestore).doc(mail.id), {
    attachedPhotoUrl: null,
    problemReportId: null,
    ...mail,
    // In the past, so that clock skew between instances cannot delay the first attempt.
    nextAttemptAt: getCurrentTimeMs() - RETRY_DELAY_MS,
    deleteAt: null,
  });
}

export async function deliverMail(
  dependencies: Dependencies,
  mailId: string,
): Promise<void> {
  const {firestore, mailer, getCurrentTimeMs} = dependencies;
  const mail = await claimAttempt(dependencies, mailId);
  if (!mail?.message) {
    return;
  }
  const jpegs = await loadAttachedJpegs(firestore, mail.attachedPhotoUrl);
  let isAccepted = true;
  try {
    await mailer.sendMail(renderMail(mail.message), jpegs);
  } catch (error) {
    logger.warn(`SMTP delivery of mail ${mailId} failed`, error);
    if (!recipientRejectionSchema.safeParse(error).success) {
      return;
    }
    isAccepted = false;
  }
  await runTransaction(firestore, async transaction => {
    if (mail.problemReportId) {
      await recordReportDelivery(
        transaction,
        dependencies,
        mail.problemReportId,
        isAccepted,
      );
    }
    transaction.update(getOutgoingMailRef(firestore).doc(mailId), {
      message: null,
      nextAttemptAt: null,
      deleteAt: Timestamp.fromMillis(getCurrentTimeMs() + RETENTION_MS),
    });
  });
}

export function retryPendingMail(dependencies: Dependencies): Promise<void> {
  const dueMail = getOutgoingMailRef(dependencies.firestore).where(
    'nextAttemptAt',
    '<=',
    dependencies.getCurrentTimeMs(),
  );
  return processEachDocument(dependencies, dueMail, deliverMail);
}

/** Returns null when delivery has finished or another attempt holds the lease. */
function claimAttempt(
  {firestore, getCurrentTimeMs}: Dependencies,
  mailId: string,
): Promise<OutgoingMail | null> {
  const mailRef = getOutgoingMailRef(firestore).doc(mailId);
  return runTransaction(firestore, async transaction => {
    const mail = (await transaction.get(mailRef)).data();
    const nowMs = getCurrentTimeMs();
    if (!mail || mail.nextAttemptAt === null || mail.nextAttemptAt > nowMs) {
      return null;
    }
    transaction.update(mailRef, {nextAttemptAt: nowMs + RETRY_DELAY_MS});
    return mail;
  });
}

async function recordReportDelivery(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  reportId: string,
  isAccepted: boolean,
): Promise<void> {
  const reportRef = getProblemReportsRef(firestore).doc(reportId);
  const report = (await transaction.get(reportRef)).data();
  if (report?.state !== 'sent') {
    return;
  }
  const nowMs = getCurrentTimeMs();
  transaction.update(
    reportRef,
    isAccepted
      ? {state: 'forwarded', forwardedAt: nowMs}
      : {nextForwardAt: nowMs + REJECTION_RETRY_DELAY_MS},
  );
}
