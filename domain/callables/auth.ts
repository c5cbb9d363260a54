import {z} from 'zod';
import {emailCodeSchema} from '../account/emailCode';
import {emailSchema, idSchema} from '../schemas/common';

export const codeRequestFormSchema = z.object({email: emailSchema});

const codeRequestSchema = codeRequestFormSchema.extend({
  requestId: idSchema.nullish(),
});

const codeSubmissionSchema = codeRequestFormSchema.extend({
  code: emailCodeSchema,
  requestId: idSchema,
});
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

export const authCallables = {
  requestSignInCode: {input: codeRequestSchema, output: z.void()},
  verifySignInCode: {
    input: codeSubmissionSchema,
    output: z.object({customToken: z.string()}),
  },
  requestEmailChange: {input: codeRequestSchema, output: z.void()},
  confirmEmailChange: {input: codeSubmissionSchema, output: z.void()},
};

export type AuthRefusalReason =
  | 'code_not_sent'
  | 'code_incorrect'
  | 'code_expired'
  | 'code_used'
  | 'code_void'
  | 'email_unchanged'
  | 'email_in_use';
