import {createTransport} from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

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

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  sendMail(mail: RenderedMail, attachedJpegs?: Uint8Array[]): Promise<void>;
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
  const transport = createTransport(url.href);

  return {
    async sendMail({to, subject, text, html}, attachedJpegs = []) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: {name: '', address: to},
        subject: subject.replace(/\s+/g, ' '),
        text,
        html,
        attachments: attachedJpegs.map(jpeg => ({
          filename: 'photo.jpg',
          content: Buffer.from(jpeg),
        })),
      });
    },
  };
}
