import {collection, doc, query, where} from 'firebase/firestore';
import {
  problemReportSchema,
  ticketMessageSchema,
  ticketSchema,
} from '../../../domain/schemas/support';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';
import {defineCallableEndpoint} from './requests';

export const {
  useAddTicketMessageMutation,
  useCreateTicketMutation,
  useListTicketMessagesInfiniteQuery,
  useListTicketsInfiniteQuery,
  useReportProblemMutation,
  useSubmitFeedbackMutation,
  useWatchProblemReportQuery,
  useWatchTicketQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    submitFeedback: build.mutation(defineCallableEndpoint('submitFeedback')),
    reportProblem: build.mutation(defineCallableEndpoint('reportProblem')),
    createTicket: build.mutation(defineCallableEndpoint('createTicket')),
    addTicketMessage: build.mutation(
      defineCallableEndpoint('addTicketMessage'),
    ),
    watchProblemReport: build.query(
      defineDocumentListener(
        problemReportSchema,
        (firestore, reportId: string) =>
          doc(firestore, 'problemReports', reportId),
      ),
    ),
    listTickets: build.infiniteQuery(
      definePagedListEndpoint({
        name: 'tickets',
        schema: ticketSchema,
        orderField: 'updatedAt',
        getQuery: (firestore, userId) =>
          query(
            collection(firestore, 'tickets'),
            where('userId', '==', userId),
          ),
      }),
    ),
    watchTicket: build.query(
      defineDocumentListener(ticketSchema, (firestore, ticketId: string) =>
        doc(firestore, 'tickets', ticketId),
      ),
    ),
    listTicketMessages: build.infiniteQuery(
      definePagedListEndpoint({
        name: 'ticketMessages',
        schema: ticketMessageSchema,
        orderField: 'createdAt',
        getQuery: (firestore, ticketId) =>
          collection(firestore, 'tickets', ticketId, 'messages'),
      }),
    ),
  }),
});
