import {z} from 'zod';
import {
  defaultToNull,
  externalIdSchema,
  idSchema,
  instantSchema,
} from './common';

export const problemCategorySchema = z.enum(
  ['brakes', 'tires', 'gears', 'battery', 'lock', 'lights', 'seat', 'other'],
  'Choose what’s wrong.',
);
export type ProblemCategory = z.infer<typeof problemCategorySchema>;

/** `problemReports/{reportId}` */
export const problemReportSchema = z.object({
  id: idSchema,
  userId: idSchema,
  operatorId: externalIdSchema,
  fleetId: externalIdSchema,
  fleetName: z.string(),
  bikeId: externalIdSchema,
  bikeCode: z.string(),
  /** Null for a report made from the Bike Sheet. */
  rideId: defaultToNull(idSchema),
  category: problemCategorySchema,
  text: z.string(),
  photoUrl: defaultToNull(z.string()),
  state: z.enum(['sent', 'forwarded', 'resolved']),
  createdAt: instantSchema,
  /** When the operator's mail is next queued; null while none is due. */
  nextForwardAt: defaultToNull(instantSchema),
  forwardedAt: defaultToNull(instantSchema),
  /** Set by the trigger that notifies the rider. */
  resolvedAt: defaultToNull(instantSchema),
});
export type ProblemReport = z.infer<typeof problemReportSchema>;

/** `feedback/{rideId}` */
export const feedbackSchema = z.object({
  rideId: idSchema,
  userId: idSchema,
  fleetId: externalIdSchema,
  bikeId: externalIdSchema,
  stars: z.number().int().min(1, 'Choose 1 to 5 stars.').max(5),
  tags: z
    .array(problemCategorySchema)
    .max(problemCategorySchema.options.length),
  note: z.string(),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** A copy of the fields that identify a ride to the rider and to staff. */
export const attachedRideSchema = z.object({
  id: idSchema,
  fleetName: z.string(),
  bikeCode: z.string(),
  createdAt: instantSchema,
});
export type AttachedRide = z.infer<typeof attachedRideSchema>;

/** `tickets/{ticketId}` */
export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  subject: z.string(),
  state: z.enum(['open', 'answered', 'closed']),
  ride: defaultToNull(attachedRideSchema),
  createdAt: instantSchema,
  /** The time of the last message or state change. */
  updatedAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

/** `tickets/{ticketId}/messages/{messageId}` */
export const ticketMessageSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  from: z.enum(['user', 'staff']),
  body: z.string(),
  createdAt: instantSchema,
  /** Set on a staff message by the trigger that notifies the rider. */
  notifiedAt: defaultToNull(instantSchema),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;
