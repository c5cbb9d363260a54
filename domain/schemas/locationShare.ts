import {z} from 'zod';
import {defaultToNull, idSchema, instantSchema, positionSchema} from './common';

/** The most viewers that one ride has at a time. */
export const MAX_SHARE_VIEWER_COUNT = 5;

/** `locationShares/{shareId}` */
export const locationShareSchema = z.object({
  id: idSchema,
  userId: idSchema,
  rideId: idSchema,
  /** A copy, because the viewer may not read the rider's user document. */
  riderName: z.string(),
  viewerUserId: idSchema,
  viewerEmail: z.string(),
  active: z.boolean(),
  /** Null before the first position and after the share has ended. */
  lastLat: defaultToNull(positionSchema.shape.lat),
  lastLng: defaultToNull(positionSchema.shape.lng),
  updatedAt: instantSchema,
});
export type LocationShare = z.infer<typeof locationShareSchema>;
