import {Timestamp} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {createHmac, randomInt} from 'node:crypto';
import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
} from '../../../domain/account/emailCode';
import type {Locale} from '../../../domain/localization/locale';
import type {MailMessage} from '../../../domain/schemas/mail';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import type {Configuration} from '../core/configuration';
import type {Dependencies} from '../core/dependencies';
import {assertWithinRateLimit, consumeRateLimit} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {type CodeScope, getCodeRecordRef} from '../data/users';
import {renderMail} from '../mail/renderMail';

/**
 * The new code replaces the previous one, resets the attempts and counts against
 * the hourly limit only once SMTP has accepted it. An SMTP outage therefore neither
 * exhausts `signInCodesPerEmail` nor resets `failedAttemptCount`.
 * A repeated `requestId` sends nothing.
 */
export async function sendEmailCode(
  locale: Locale,
  dependencies: Dependencies,
  scope: CodeScope,
  requestId: string | null = null,
): Promise<void> {
  const {configuration, firestore, getCurrentTimeMs} = dependencies;
  const {email} = scope;
  const recordRef = getCodeRecordRef(firestore, scope);
  if (
    requestId &&
    (await recordRef.get()).data()?.sentByRequestId === requestId
  ) {
    return;
  }
  const code = generateCode();
  const storedCode = {
    hash: hashCode(configuration, scope, code),
    expiresAt: getCurrentTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    redeemedByRequestId: null,
  };
  const deleteAt = Timestamp.fromMillis(getCurrentTimeMs() + HOUR_MS);

  await runTransaction(firestore, async transaction => {
    await assertWithinRateLimit(
      transaction,
      dependencies,
      'signInCodesPerEmail',
      email,
    );
    await consumeRateLimit(
      transaction,
      dependencies,
      'signInCodeResendPerEmail',
      email,
    );
    const record = (await transaction.get(recordRef)).data();
    transaction.set(recordRef, {
      codes: [...(record?.codes.slice(0, 1) ?? []), storedCode],
      failedAttemptCount: record?.failedAttemptCount ?? 0,
      deleteAt,
    });
  });

  await sendCodeMail(dependencies, createCodeMessage(locale, scope, code));

  await runTransaction(firestore, async transaction => {
    await consumeRateLimit(
      transaction,
      dependencies,
      'signInCodesPerEmail',
      email,
    );
    transaction.set(recordRef, {
      codes: [storedCode],
      sentByRequestId: requestId,
      failedAttemptCount: 0,
      deleteAt,
    });
  });
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
    CODE_DIGIT_COUNT,
    '0',
  );
}

/** Bypasses the outbox, which would store the plain code. */
async function sendCodeMail(
  {mailer}: Dependencies,
  message: MailMessage,
): Promise<void> {
  try {
    await mailer.sendMail(renderMail(message));
  } catch (error) {
    logger.warn('SMTP delivery of an email code failed', error);
    throw createRequestError(
      'code_not_sent',
      `SMTP delivery to ${message.to} failed`,
    );
  }
}

function createCodeMessage(
  {t, language}: Locale,
  {email, userId}: CodeScope,
  code: string,
): MailMessage {
  const purpose = userId === null ? 'signIn' : 'emailChange';
  return {
    to: email,
    language,
    subject: t('messages.emailCode.subject', {code}),
    heading: t('messages.emailCode.heading', {code}),
    paragraphs: [
      t(`messages.emailCode.${purpose}`, {minutes: CODE_LIFETIME_MINUTES}),
      t('messages.emailCode.warning'),
    ],
  };
}

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
export function hashCode(
  {SIGN_IN_CODE_SECRET}: Configuration,
  {email, userId}: CodeScope,
  code: string,
): string {
  return createHmac('sha256', SIGN_IN_CODE_SECRET)
    .update(JSON.stringify([email, userId, code]))
    .digest('base64url');
}
