import {z} from 'zod';
import {MAX_TEXT_LENGTH} from '../limits';
import {encodeValidationMessage} from '../localization/validationMessage';

/** Safe as one segment of a Firestore path or of a URL. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

const MAX_DOCUMENT_ID_BYTES = 1500;

/**
 * The id of an operator, fleet, bike, parking area or zone: any id that Firestore
 * allows. Encode it in a URL, and join it to another id only with `/`.
 */
export const externalIdSchema = z
  .string()
  .max(MAX_DOCUMENT_ID_BYTES)
  .regex(/^(?!\.\.?$|__.*__$)[^/\uD800-\uDFFF]+$/u, {abort: true})
  .refine(id => getUtf8Length(id) <= MAX_DOCUMENT_ID_BYTES);

function getUtf8Length(text: string): number {
  return encodeURI(text).replace(/%../g, '_').length;
}

export const centsSchema = z.number().int().nonnegative();

/** Epoch milliseconds. */
export const instantSchema = z.number().int().nonnegative();

export const percentSchema = z.number().min(0).max(100);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export const positionFixSchema = positionSchema.extend({
  accuracyMeters: z.number().nonnegative(),
  /** By the phone's clock, so comparable only with the phone's current time. */
  measuredAt: instantSchema,
});
export type PositionFix = z.infer<typeof positionFixSchema>;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const INVALID_EMAIL_MESSAGE = encodeValidationMessage(
  'validation.emailInvalid',
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const textSchema = z
  .string()
  .trim()
  .max(
    MAX_TEXT_LENGTH,
    encodeValidationMessage('validation.tooLong', {maxLength: MAX_TEXT_LENGTH}),
  );

/**
 * A field that may be absent or null, and is always null after parsing.
 * Callables serialize undefined as null, and Firestore rejects undefined.
 */
export function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullish().transform(value => value ?? null);
}

/** A field that is null after parsing when it is absent, null or invalid. */
export function catchToNull<Schema extends z.ZodType>(schema: Schema) {
  return defaultToNull(schema).catch(null);
}

export const emptySchema = z.object({});
