import {z} from 'zod';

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
