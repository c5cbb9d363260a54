import {doc} from 'firebase/firestore';
import {reservationSchema} from '../../../domain/schemas/reservation';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';

export const {useWatchReservationQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchReservation: build.query(
      defineDocumentListener(
        reservationSchema,
        (firestore, userId: string) => doc(firestore, 'reservations', userId),
        {isDenialFailure: true},
      ),
    ),
  }),
});
