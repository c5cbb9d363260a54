import type * as Nodemailer from 'nodemailer';
import {z} from 'zod';

const SMTP_TIMEOUT_MS = 8000;

/** `responseCode` is absent when nodemailer itself rejects the address or the size. */
const permanentRejectionSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  responseCode: z.number().min(500).optional(),
});

interface MailerSettings {
  SMTP_URL: string;
  SMTP_PASSWORD: string;
  MAIL_FROM: string;
}

export interface RenderedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailFile {
  /** Its extension determines the content type. */
  filename: string;
  content: Buffer;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(mail: RenderedMail, attachments?: MailFile[]): Promise<void>;
}

export function createMailer({
  SMTP_URL,
  SMTP_PASSWORD,
  MAIL_FROM,
}: MailerSettings): Mailer {
  const url = new URL(SMTP_URL);
  url.password = encodeURIComponent(SMTP_PASSWORD);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }

  return {
    async sendMail({to, subject, text, html}, attachments) {
      // All functions share one bundle, so a static import would slow every cold start.
      const {createTransport}: typeof Nodemailer = require('nodemailer');
      await createTransport(url.href).sendMail({
        from: MAIL_FROM,
        to: {name: '', address: to},
        subject: subject.replace(/\s+/g, ' '),
        text,
        html,
        attachments,
      });
    },
  };
}

/**
 * True for an error of `sendMail` that rejects the envelope or the content permanently.
 * A connection or login failure is not one: the same message succeeds after a repair.
 */
export function isPermanentRejection(error: unknown): boolean {
  return permanentRejectionSchema.safeParse(error).success;
}
