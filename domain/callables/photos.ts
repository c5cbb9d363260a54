import {z} from 'zod';
import {idSchema} from '../schemas/common';
import {photoKindSchema} from '../schemas/photo';

export const photoCallables = {
  uploadPhoto: {
    input: z.object({
      photoId: idSchema,
      kind: photoKindSchema,
      jpegBase64: z.string(),
    }),
    output: z.void(),
  },
};

export type PhotoRefusalReason =
  'photo_too_large' | 'photo_invalid' | 'photo_not_found';
