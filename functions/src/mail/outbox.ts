import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {gunzipSync} from 'node:zlib';
import type {MailAttachment, MailMessage} from '../../../domain/schemas/mail';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {isPermanentRejection, type MailFile} from '../clients/mailer';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {getBackoffDelayMs, processEachDocument} from '../core/jobs';
import {runTransaction, type Transaction} from '../core/transaction';
import {getOutgoingMailRef, type OutgoingMail} from '../data/mail';
import {loadAttachedJpegs} from '../data/photos';
import {getProblemReportsRef} from '../data/support';
import {renderMail} from './renderMail';

/** From the first attempt. A failure after it is final. */
const MAX_MAIL_AGE_MS = 3 * DAY_MS;
const RETENTION_MS = 7 * DAY_MS;
const MIN_REPORT_RETRY_DELAY_MS = HOUR_MS;
const MAX_REPORT_AGE_MS = 30 * DAY_MS;

interface NewMail {
  id: string;
  userId: string;
  message: MailMessage;
  problemReportId?: string;
}

interface ClaimedMail extends OutgoingMail {
  message: MailMessage;
  firstAttemptAt: number;
}

/** The message is sent after `writer` commits. `id` is unique to its cause. */
export function queueMail(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  mail: NewMail,
): void {
  writer.set(getOutgoingMailRef(firestore).doc(mail.id), {
    problemReportId: null,
    ...mail,
    attemptCount: 0,
    firstAttemptAt: null,
    // In the past, so that clock skew between instances cannot delay the first attempt.
    nextAttemptAt: getCurrentTimeMs() - MINUTE_MS,
    outcome: null,
    deleteAt: null,
  });
}

export async function deliverMail(
  dependencies: Dependencies,
  mailId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const mail = await claimAttempt(dependencies, mailId);
  const outcome = mail && (await attemptDelivery(dependencies, mail));
  if (!mail || !outcome) {
    return;
  }
  await runTransaction(firestore, async transaction => {
    if (mail.problemReportId) {
      await recordReportDelivery(
        transaction,
        dependencies,
        mail.problemReportId,
        outcome === 'accepted',
      );
    }
    transaction.update(getOutgoingMailRef(firestore).doc(mailId), {
      message: null,
      nextAttemptAt: null,
      outcome,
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

/**
 * Schedules the next attempt, which is also the lease on this one: the shortest
 * backoff exceeds the SMTP timeouts. Returns null when the mail is not due.
 */
function claimAttempt(
  {firestore, getCurrentTimeMs}: Dependencies,
  mailId: string,
): Promise<ClaimedMail | null> {
  const mailRef = getOutgoingMailRef(firestore).doc(mailId);
  return runTransaction(firestore, async transaction => {
    const mail = (await transaction.get(mailRef)).data();
    const nowMs = getCurrentTimeMs();
    if (
      !mail?.message ||
      mail.nextAttemptAt === null ||
      mail.nextAttemptAt > nowMs
    ) {
      return null;
    }
    const attemptCount = mail.attemptCount + 1;
    const attempt = {
      attemptCount,
      firstAttemptAt: mail.firstAttemptAt ?? nowMs,
      nextAttemptAt: nowMs + getBackoffDelayMs(attemptCount),
    };
    transaction.update(mailRef, attempt);
    return {...mail, ...attempt, message: mail.message};
  });
}

/** Returns null when the mail is to be retried. */
async function attemptDelivery(
  {firestore, mailer, getCurrentTimeMs}: Dependencies,
  {id, message, attemptCount, firstAttemptAt}: ClaimedMail,
): Promise<OutgoingMail['outcome']> {
  try {
    const files = await Promise.all(
      (message.attachments ?? []).map(attachment =>
        loadFiles(firestore, attachment),
      ),
    );
    await mailer.sendMail(renderMail(message), files.flat());
    return 'accepted';
  } catch (error) {
    if (isPermanentRejection(error)) {
      logger.error(`Mail ${id} was rejected permanently`, error);
      return 'rejected';
    }
    if (getCurrentTimeMs() - firstAttemptAt >= MAX_MAIL_AGE_MS) {
      logger.error(`Mail ${id} expired after ${attemptCount} attempts`, error);
      return 'expired';
    }
    logger.warn(`Attempt ${attemptCount} of mail ${id} failed`, error);
    return null;
  }
}

/** Empty for a photo that does not exist. */
async function loadFiles(
  firestore: Firestore,
  attachment: MailAttachment,
): Promise<MailFile[]> {
  const contents =
    'photoUrl' in attachment
      ? await loadAttachedJpegs(firestore, attachment.photoUrl)
      : [gunzipSync(attachment.gzipContent)];
  return contents.map(content => ({
    filename: attachment.filename,
    content: Buffer.from(content),
  }));
}

/** An undelivered report is forwarded again, because the operator can correct `problemReportEmail`. */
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
  const ageMs = nowMs - report.createdAt;
  if (isAccepted) {
    transaction.update(reportRef, {state: 'forwarded', forwardedAt: nowMs});
  } else if (ageMs < MAX_REPORT_AGE_MS) {
    transaction.update(reportRef, {
      nextForwardAt: nowMs + Math.max(ageMs, MIN_REPORT_RETRY_DELAY_MS),
    });
  }
}
