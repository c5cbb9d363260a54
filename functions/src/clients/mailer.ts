import {createTransport} from 'nodemailer';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {Configuration} from '../core/configuration';
import {renderMailHtml, renderMailText} from '../mail/renderMail';

const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(message: MailMessage, attachedJpegs?: Uint8Array[]): Promise<void>;
}

export function createMailer({
  SMTP_URL,
  SMTP_PASSWORD,
  MAIL_FROM,
}: Configuration): Mailer {
  const url = new URL(SMTP_URL);
  url.password = encodeURIComponent(SMTP_PASSWORD);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async sendMail(message, attachedJpegs = []) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: {name: '', address: message.to},
        subject: message.subject.replace(/\s+/g, ' '),
        text: renderMailText(message),
        html: renderMailHtml(message),
        attachments: attachedJpegs.map(jpeg => ({
          filename: 'photo.jpg',
          content: Buffer.from(jpeg),
        })),
      });
    },
  };
}
