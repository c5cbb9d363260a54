import {z} from 'zod';
import {emailCodeSchema} from '../account/emailCode';
import {localeSettingsSchema} from '../localization/localeSettings';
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

/** Release 1.0.0 sends none. */
const phoneLocale = localeSettingsSchema.nullish();

export const authCallables = {
  requestSignInCode: {
    input: codeRequestSchema.extend({phoneLocale}),
    output: z.void(),
  },
  verifySignInCode: {
    input: codeSubmissionSchema.extend({phoneLocale}),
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
