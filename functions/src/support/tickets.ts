import type {Booking} from '../../../domain/schemas/booking';
import {
  attachedBookingSchema,
  type AttachedRide,
  attachedRideSchema,
  type TicketMessage,
} from '../../../domain/schemas/ticket';
import type {Dependencies} from '../core/dependencies';
import type {Writer} from '../core/firestore';
import {getTicketMessagesRef, getTicketsRef} from '../data/support';

interface NewTicket {
  /** Unique to the ticket's cause. */
  id: string;
  userId: string;
  subject: string;
  /** The first message, shown as the rider's. */
  body: string;
  ride: AttachedRide | null;
  booking?: Booking | null;
}

export function queueTicket(
  writer: Writer,
  dependencies: Dependencies,
  {id, userId, subject, body, ride, booking = null}: NewTicket,
): void {
  const nowMs = dependencies.getCurrentTimeMs();
  writer.set(getTicketsRef(dependencies.firestore).doc(id), {
    id,
    userId,
    subject,
    state: 'open',
    // Parsing drops the other fields of a whole document.
    ride: attachedRideSchema.nullable().parse(ride),
    booking: attachedBookingSchema.nullable().parse(booking),
    createdAt: nowMs,
    updatedAt: nowMs,
  });
  queueTicketMessage(writer, dependencies, {
    id,
    ticketId: id,
    from: 'user',
    body,
  });
}

export function queueTicketMessage(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  message: Omit<TicketMessage, 'createdAt' | 'notifiedAt'>,
): void {
  writer.set(
    getTicketMessagesRef(firestore, message.ticketId).doc(message.id),
    {...message, createdAt: getCurrentTimeMs(), notifiedAt: null},
  );
}
