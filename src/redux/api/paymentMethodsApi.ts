import {collection, limit, orderBy, query} from 'firebase/firestore';
import {MAX_PAYMENT_METHOD_COUNT} from '../../../domain/billing/paymentMethod';
import {paymentMethodSchema} from '../../../domain/schemas/payment';
import {baseApi} from './baseApi';
import {defineQueryListener} from './listeners';
import {defineCallableEndpoint} from './requests';

const PROCESSOR_NAME_CACHE_SECONDS = 24 * 60 * 60;

export const {
  useWatchPaymentMethodsQuery,
  useGetCardProcessorNameQuery,
  useCreateCardSessionQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchPaymentMethods: build.query(
      defineQueryListener(paymentMethodSchema, (firestore, userId: string) =>
        query(
          collection(firestore, 'users', userId, 'paymentMethods'),
          orderBy('createdAt'),
          limit(MAX_PAYMENT_METHOD_COUNT),
        ),
      ),
    ),
    getCardProcessorName: build.query({
      ...defineCallableEndpoint('getCardProcessorName'),
      keepUnusedDataFor: PROCESSOR_NAME_CACHE_SECONDS,
    }),
    // A query, because one requestId always returns the same session.
    createCardSession: build.query(defineCallableEndpoint('createCardSession')),
  }),
});
