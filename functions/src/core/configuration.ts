import {z} from 'zod';
import {DEFAULT_MINIMUM_CHARGE_CENTS} from '../../../domain/billing/checkout';

const secretsSchema = z.object({
  SMTP_PASSWORD: z.string().min(1),
  CARD_PROCESSOR_KEY: z.string().min(1),
  SIGN_IN_CODE_SECRET: z.string().min(32),
});

const baseUrlSchema = z.url().transform(url => url.replace(/\/+$/, ''));

/** Empty until the app is in that store. */
const storeUrlSchema = z
  .url({protocol: /^https$/})
  .or(z.literal(''))
  .default('');

const configurationSchema = secretsSchema.extend({
  CURRENCY: z.string().regex(/^[A-Z]{3}$/),
  MAIL_FROM: z.string().min(1),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  CARD_PROCESSOR_NAME: z.string().min(1),
  CARD_PROCESSOR_URL: baseUrlSchema,
  MINIMUM_CHARGE_CENTS: z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_MINIMUM_CHARGE_CENTS),
  LINK_BASE_URL: baseUrlSchema,
  APPLE_TEAM_ID: z.string().min(1),
  ANDROID_CERTIFICATE_SHA256: z.string().min(1),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Held in Secret Manager. The other values come from `functions/.env`. */
export const SECRET_NAMES = Object.keys(secretsSchema.shape);

export function parseConfiguration(
  environment: Record<string, string | undefined>,
): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (!result.success) {
    const names = result.error.issues.map(issue => issue.path.join('.'));
    throw new Error(`Missing or invalid configuration: ${names.join(', ')}`);
  }
  return result.data;
}
