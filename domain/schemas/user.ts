import {z} from 'zod';
import {
  languageSchema,
  localeSettingsSchema,
} from '../localization/localeSettings';
import {
  centsSchema,
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
} from './common';

export const notificationCategorySchema = z.enum([
  'ride',
  'booking',
  'promotions',
  'support',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const billingDetailsSchema = z.object({
  name: z.string(),
  /** One or more lines. */
  address: defaultToNull(z.string()),
  taxId: defaultToNull(z.string()),
});
export type BillingDetails = z.infer<typeof billingDetailsSchema>;

/** `users/{userId}` */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the contact step of onboarding is complete. */
  name: z.string(),
  /** E.164. */
  phone: defaultToNull(z.string()),
  /** Shown on every receipt and copied to none, so account deletion leaves no copy. */
  billingDetails: billingDetailsSchema.nullish(),
  idStatus: z.enum(['none', 'pending', 'verified', 'rejected']),
  agreementVersion: defaultToNull(z.string()),
  agreementSignedAt: defaultToNull(instantSchema),
  agreementSignedName: defaultToNull(z.string()),
  /** Absent when release 1.0.0 recorded the signature, in English. */
  agreementLanguage: z.string().nullish(),
  safetyCompletedAt: defaultToNull(instantSchema),
  /** Equals the sum of the user's ledger entries whose source is `wallet`. */
  walletBalanceCents: centsSchema,
  /** Ride payments that were declined. A positive value blocks the next start. */
  outstandingBalanceCents: centsSchema,
  defaultPaymentMethodId: defaultToNull(idSchema),
  /** ISO 4217 code. */
  currency: z.string(),
  notifPrefs: z.record(notificationCategorySchema, z.boolean()),
  // Both read as null when a newer release has stored a language that this one lacks.
  /** Overrides `phoneLocale.language`. */
  languageChoice: languageSchema.nullable().catch(null).optional(),
  /** The settings of the phone that was opened last. */
  phoneLocale: localeSettingsSchema.nullable().catch(null).optional(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
export type NotificationPreferences = User['notifPrefs'];

/** `userEmails/{hash of the email}`: the server's mapping to a user id. */
export const userEmailSchema = z.object({userId: idSchema});

/** `users/{userId}/fleetAccess/{fleetId}` */
export const fleetAccessSchema = z.object({
  userId: idSchema,
  fleetId: externalIdSchema,
  grantedAt: instantSchema,
});

/** `users/{userId}/signatures/{version}`: shows which terms applied to an earlier ride. */
export const signatureRecordSchema = z.object({
  userId: idSchema,
  version: z.string(),
  signedName: z.string(),
  signedAt: instantSchema,
  language: z.string().nullish(),
});
