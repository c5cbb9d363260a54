import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {MAX_SAVED_COUPON_COUNT} from '../../../domain/billing/coupon';
import {
  type CouponState,
  userCouponSchema,
} from '../../../domain/schemas/coupon';
import {ledgerEntrySchema} from '../../../domain/schemas/payment';
import {baseApi} from './baseApi';
import {defineQueryListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';

interface CouponFilter {
  userId: string;
  states: CouponState[];
}

export const {useListLedgerEntriesInfiniteQuery, useWatchCouponsQuery} =
  baseApi.injectEndpoints({
    endpoints: build => ({
      listLedgerEntries: build.infiniteQuery(
        definePagedListEndpoint({
          name: 'ledger',
          schema: ledgerEntrySchema,
          orderField: 'createdAt',
          getQuery: (firestore, userId) =>
            collection(firestore, 'users', userId, 'ledger'),
        }),
      ),
      watchCoupons: build.query(
        defineQueryListener(
          userCouponSchema,
          (firestore, {userId, states}: CouponFilter) =>
            query(
              collection(firestore, 'users', userId, 'coupons'),
              where('state', 'in', states),
              // Latest expiry first, so the limit drops only expired coupons from the saved ones.
              orderBy('validUntil', 'desc'),
              limit(MAX_SAVED_COUPON_COUNT),
            ),
        ),
      ),
    }),
  });
