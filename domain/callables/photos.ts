import {z} from 'zod';
import {idSchema} from '../schemas/common';
import {MAX_PHOTO_BASE64_LENGTH, photoKindSchema} from '../schemas/photo';

export const photoCallables = {
  uploadPhoto: {
    input: z.object({
      photoId: idSchema,
      kind: photoKindSchema,
      // Above the photo limit, so that the handler can throw `photo_too_large`.
      jpegBase64: z.string().max(2 * MAX_PHOTO_BASE64_LENGTH),
    }),
    output: z.void(),
  },
};

export type PhotoRefusalReason =
  'photo_too_large' | 'photo_invalid' | 'photo_not_found';
