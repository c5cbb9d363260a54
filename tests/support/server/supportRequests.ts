import type {CallableRequest} from '../../../domain/callables';
import type {UserNotification} from '../../../domain/schemas/notification';
import type {Ride} from '../../../domain/schemas/ride';
import {parseCallableInput} from '../../../functions/src/core/callable';
import {getRideRef} from '../../../functions/src/data/rides';
import {
  getFeedbackRef,
  getProblemReportsRef,
  getTicketMessagesRef,
  getTicketsRef,
} from '../../../functions/src/data/support';
import {getNotificationsRef} from '../../../functions/src/data/users';
import {addTicketMessage} from '../../../functions/src/support/addTicketMessage';
import {createTicket} from '../../../functions/src/support/createTicket';
import {reportProblem} from '../../../functions/src/support/reportProblem';
import {buildRide, RIDE_STARTED_AT} from '../builders/ride';
import type {TestBackend} from './backend';
import {readDocuments} from './readDocuments';

export const OPERATOR_EMAIL = 'repairs@operator-1.example';

export async function seedEndedRide(
  {firestore}: TestBackend,
  overrides: Partial<Ride> = {},
): Promise<void> {
  const ride = buildRide({
    state: 'ended',
    endedAt: RIDE_STARTED_AT,
    ...overrides,
  });
  await getRideRef(firestore, ride.id).set(ride);
}

/** Returns the ticket's id. */
export async function sendTicket(
  {dependencies}: TestBackend,
  overrides: Partial<CallableRequest<'createTicket'>> = {},
  userId = 'rider',
): Promise<string> {
  const input = parseCallableInput('createTicket', {
    requestId: 'request-1',
    subject: 'Charged twice',
    body: 'I see two charges.',
    ...overrides,
  });
  return (await createTicket(dependencies, userId, input)).ticketId;
}

export async function sendMessage(
  {dependencies}: TestBackend,
  overrides: Partial<CallableRequest<'addTicketMessage'>>,
): Promise<void> {
  const input = parseCallableInput('addTicketMessage', {
    requestId: 'request-1',
    body: 'Any news?',
    ...overrides,
  });
  await addTicketMessage(dependencies, 'rider', input);
}

/** Returns the report's id. */
export async function sendReport(
  {dependencies}: TestBackend,
  overrides: Partial<CallableRequest<'reportProblem'>> = {},
  userId = 'rider',
): Promise<string> {
  const input = parseCallableInput('reportProblem', {
    requestId: 'request-1',
    fleetId: 'fleet-1',
    bikeId: 'bike-04217',
    category: 'brakes',
    text: 'The rear brake slips.',
    ...overrides,
  });
  return (await reportProblem(dependencies, userId, input)).reportId;
}

export async function seedNotification(
  {firestore}: TestBackend,
  overrides: Partial<UserNotification> = {},
): Promise<UserNotification> {
  const notification: UserNotification = {
    id: 'notification-1',
    category: 'promotions',
    title: 'Spring offer',
    body: 'Ten percent off.',
    target: {kind: 'promotions'},
    createdAt: 1,
    readAt: null,
    ...overrides,
  };
  await getNotificationsRef(firestore, 'rider')
    .doc(notification.id)
    .set(notification);
  return notification;
}

export function readNotifications({firestore}: TestBackend) {
  return readDocuments(getNotificationsRef(firestore, 'rider'));
}

export function readReports({firestore}: TestBackend) {
  return readDocuments(getProblemReportsRef(firestore));
}

export function readTickets({firestore}: TestBackend) {
  return readDocuments(getTicketsRef(firestore));
}

export function readMessages({firestore}: TestBackend, ticketId: string) {
  return readDocuments(
    getTicketMessagesRef(firestore, ticketId).orderBy('createdAt'),
  );
}

export function readFeedback({firestore}: TestBackend) {
  return readDocuments(getFeedbackRef(firestore));
}
