import {collection, doc, query, where} from 'firebase/firestore';
import {problemReportSchema} from '../../../domain/schemas/support';
import {
  ticketMessageSchema,
  ticketSchema,
} from '../../../domain/schemas/ticket';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';

export const {
  useListProblemReportsInfiniteQuery,
  useListTicketMessagesInfiniteQuery,
  useListTicketsInfiniteQuery,
  useWatchProblemReportQuery,
  useWatchTicketQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listProblemReports: build.infiniteQuery(
      definePagedListEndpoint({
        name: 'problemReports',
        schema: problemReportSchema,
        orderField: 'createdAt',
        getQuery: (firestore, userId) =>
          query(
            collection(firestore, 'problemReports'),
            where('userId', '==', userId),
          ),
      }),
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
