import {z} from 'zod';
import {MAX_PHOTO_BYTES} from '../limits';
import {idSchema, instantSchema} from './common';

export const MAX_PHOTO_BASE64_LENGTH = Math.floor(MAX_PHOTO_BYTES / 3) * 4;

export const photoKindSchema = z.enum([
  'ride_start',
  'ride_end',
  'problem',
  'id_front',
  'id_selfie',
]);
export type PhotoKind = z.infer<typeof photoKindSchema>;

/** `photos/{documentId}`; the id derives from `userId` and the client-made photo id. */
export const photoSchema = z.object({
  userId: idSchema,
  kind: photoKindSchema,
  jpeg: z.custom<Uint8Array>(),
  createdAt: instantSchema,
  /** TTL field; set on an ID photo until an ID check names it. */
  deleteAt: z.custom<{toMillis(): number}>().nullable(),
});

/** A photo on the phone. Its id makes the upload idempotent. */
export interface CapturedPhoto {
  photoId: string;
  jpegBase64: string;
}
