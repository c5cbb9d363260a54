import {z} from 'zod';
import {bookingSchema} from './booking';
import {defaultToNull, idSchema, instantSchema} from './common';

/** A copy of the fields that identify a ride to the rider and to staff. */
export const attachedRideSchema = z.object({
  id: idSchema,
  fleetName: z.string(),
  bikeCode: z.string(),
  createdAt: instantSchema,
});
export type AttachedRide = z.infer<typeof attachedRideSchema>;

/** A copy of the fields that identify a booking to the rider and to staff. */
export const attachedBookingSchema = bookingSchema.pick({
  id: true,
  fleetName: true,
  kind: true,
  windowStart: true,
  windowEnd: true,
  timezone: true,
});

/** `tickets/{ticketId}` */
export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  subject: z.string(),
  state: z.enum(['open', 'answered', 'closed']),
  ride: defaultToNull(attachedRideSchema),
  booking: defaultToNull(attachedBookingSchema),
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
