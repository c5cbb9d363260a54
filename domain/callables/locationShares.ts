import {z} from 'zod';
import {emailSchema, idSchema} from '../schemas/common';

export const locationShareFormSchema = z.object({email: emailSchema});

export const locationShareCallables = {
  createLocationShare: {
    input: locationShareFormSchema.extend({
      requestId: idSchema,
      rideId: idSchema,
    }),
    output: z.object({shareId: idSchema}),
  },
  revokeLocationShare: {
    input: z.object({shareId: idSchema}),
    output: z.void(),
  },
};

export type LocationShareRefusalReason =
  | 'share_not_found'
  | 'share_ride_not_underway'
  | 'share_viewer_not_found'
  | 'share_viewer_is_rider'
  | 'share_viewer_limit_reached';
