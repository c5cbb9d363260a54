import {z} from 'zod';
import {languageSchema} from '../localization/localeSettings';

const blockSchema = z.object({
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
});
export type MailBlock = z.infer<typeof blockSchema>;

const attachmentSchema = z.union([
  // Omitted from the mail when `photoUrl` is null or its photo does not exist.
  z.object({filename: z.string(), photoUrl: z.string().nullable()}),
  // Compressed, because a Firestore document holds at most 1 MiB.
  z.object({filename: z.string(), gzipContent: z.custom<Uint8Array>()}),
]);
export type MailAttachment = z.infer<typeof attachmentSchema>;

/** Every string is plain text; the renderer escapes it. */
export const mailMessageSchema = blockSchema.extend({
  to: z.string(),
  /** Absent means English. */
  language: languageSchema.optional(),
  subject: z.string(),
  sections: z.array(blockSchema).optional(),
  link: z.object({label: z.string(), url: z.string()}).optional(),
  attachments: z.array(attachmentSchema).optional(),
});
export type MailMessage = z.infer<typeof mailMessageSchema>;
