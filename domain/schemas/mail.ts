import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema} from './common';

/** Every field is plain text; the renderer escapes it. */
export const mailMessageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  rows: z
    .array(
      z.object({
        label: z.string(),
        value: z.string(),
        isEmphasized: z.boolean().optional(),
      }),
    )
    .optional(),
  link: z.object({label: z.string(), url: z.string()}).optional(),
});
export type MailMessage = z.infer<typeof mailMessageSchema>;

/** `outgoingMail/{mailId}`: exists until the SMTP server accepts it. */
export const outgoingMailSchema = z.object({
  id: idSchema,
  /** The user whose action caused the message. */
  userId: defaultToNull(idSchema),
  message: mailMessageSchema,
  attemptCount: z.number().int().nonnegative(),
  nextAttemptAt: instantSchema,
  createdAt: instantSchema,
});
export type OutgoingMail = z.infer<typeof outgoingMailSchema>;
