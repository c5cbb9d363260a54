import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  defaultToNull,
  idSchema,
  instantSchema,
} from '../../../domain/schemas/common';
import {
  type MailMessage,
  mailMessageSchema,
} from '../../../domain/schemas/mail';
import {DAY_MS, MINUTE_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {
  getTypedCollection,
  processEachDocument,
  type Writer,
} from '../core/firestore';
import {logger} from '../core/logger';
import {recordReportDelivery} from '../support/problemReports';
import {loadAttachedJpegs} from './loadAttachedJpegs';

/** Also the lease on an attempt, so it exceeds the SMTP timeouts. */
const RETRY_DELAY_MS = MINUTE_MS;
const RETRY_BATCH_SIZE = 50;
const RETENTION_MS = 7 * DAY_MS;

/** `message` and `nextAttemptAt` become null when delivery has finished. */
const outgoingMailSchema = z.object({
  id: idSchema,
  /** The user whose action caused the message. */
  userId: idSchema,
  message: mailMessageSchema.nullable(),
  attachedPhotoUrl: defaultToNull(z.string()),
  /** The report that is forwarded once the SMTP server accepts the message. */
  problemReportId: defaultToNull(idSchema),
  nextAttemptAt: instantSchema.nullable(),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>().nullable(),
});
type OutgoingMail = z.infer<typeof outgoingMailSchema>;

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

export function getOutgoingMailRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'outgoingMail', outgoingMailSchema);
}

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
    await mailer.sendMail(mail.message, jpegs);
  } catch (error) {
    logger.warn(`SMTP delivery of mail ${mailId} failed`, error);
    if (!recipientRejectionSchema.safeParse(error).success) {
      return;
    }
    isAccepted = false;
  }
  await firestore.runTransaction(async transaction => {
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
  const dueMail = getOutgoingMailRef(dependencies.firestore)
    .where('nextAttemptAt', '<=', dependencies.getCurrentTimeMs())
    .limit(RETRY_BATCH_SIZE);
  return processEachDocument(dueMail, mailId =>
    deliverMail(dependencies, mailId),
  );
}

/** Returns null when delivery has finished or another attempt holds the lease. */
function claimAttempt(
  {firestore, getCurrentTimeMs}: Dependencies,
  mailId: string,
): Promise<OutgoingMail | null> {
  const mailRef = getOutgoingMailRef(firestore).doc(mailId);
  return firestore.runTransaction(async transaction => {
    const mail = (await transaction.get(mailRef)).data();
    const nowMs = getCurrentTimeMs();
    if (!mail || mail.nextAttemptAt === null || mail.nextAttemptAt > nowMs) {
      return null;
    }
    transaction.update(mailRef, {nextAttemptAt: nowMs + RETRY_DELAY_MS});
    return mail;
  });
}
