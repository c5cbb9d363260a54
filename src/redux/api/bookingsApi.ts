import {
  collection,
  doc,
  type Firestore,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {
  bookingRiderSchema,
  bookingSchema,
  type BookingState,
  CLOSED_BOOKING_STATES,
  OPEN_BOOKING_STATES,
} from '../../../domain/schemas/booking';
import {baseApi} from './baseApi';
import {defineDocumentListener, defineQueryListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';
import {defineCallableEndpoint} from './requests';

const MAX_LISTENED_DOCUMENT_COUNT = 100;

function getBookingsQuery(
  firestore: Firestore,
  userId: string,
  states: readonly BookingState[],
) {
  return query(
    collection(firestore, 'bookings'),
    where('riderUserIds', 'array-contains', userId),
    where('state', 'in', states),
  );
}

export const {
  useWatchOpenBookingsQuery,
  useListClosedBookingsInfiniteQuery,
  useWatchBookingQuery,
  useWatchRidersQuery,
  useGetBookingQuoteQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchOpenBookings: build.query(
      defineQueryListener(bookingSchema, (firestore, userId: string) =>
        query(
          getBookingsQuery(firestore, userId, OPEN_BOOKING_STATES),
          orderBy('windowStart'),
          limit(MAX_LISTENED_DOCUMENT_COUNT),
        ),
      ),
    ),
    listClosedBookings: build.infiniteQuery(
      definePagedListEndpoint({
        name: 'closedBookings',
        schema: bookingSchema,
        orderField: 'closedAt',
        getQuery: (firestore, userId) =>
          getBookingsQuery(firestore, userId, CLOSED_BOOKING_STATES),
      }),
    ),
    watchBooking: build.query({
      ...defineDocumentListener(bookingSchema, (firestore, bookingId: string) =>
        doc(firestore, 'bookings', bookingId),
      ),
      // A rider's removal stops the listener, so a later invite needs a new one.
      keepUnusedDataFor: 0,
    }),
    /** Only the organizer may read every rider; an invitee passes `inviteeId`. */
    watchRiders: build.query(
      defineQueryListener(
        bookingRiderSchema,
        (
          firestore,
          {bookingId, inviteeId}: {bookingId: string; inviteeId: string | null},
        ) =>
          query(
            collection(firestore, 'bookings', bookingId, 'riders'),
            inviteeId ? where('userId', '==', inviteeId) : orderBy('email'),
            limit(MAX_LISTENED_DOCUMENT_COUNT),
          ),
      ),
    ),
    getBookingQuote: build.query({
      ...defineCallableEndpoint('getBookingQuote'),
      keepUnusedDataFor: 0,
    }),
  }),
});
