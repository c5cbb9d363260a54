import {getCouponState} from '../../../domain/billing/coupon';
import type {UserCoupon} from '../../../domain/schemas/coupon';
import {MINUTE_MS} from '../../../domain/time';
import {useWatchCouponsQuery} from '../../redux/api/walletApi';
import {useCurrentTime} from '../useCurrentTime';
import {type Listener, useListener} from '../useListener';
import {combineStatuses} from '../useLoadStatus';
import {useUser} from '../useUser';

/** The user's coupons, most recently saved first, each with its current state. */
export function usePromotions() {
  const userId = useUser().id;
  const nowMs = useCurrentTime(MINUTE_MS);
  const saved = useSavedCoupons();
  const past = useListener(
    useWatchCouponsQuery({userId, states: ['used', 'expired']}),
  );

  return {
    coupons: [...(saved.value ?? []), ...(past.value ?? [])]
      .map(coupon => ({...coupon, state: getCouponState(coupon, nowMs)}))
      .sort((first, second) => second.savedAt - first.savedAt),
    status: combineStatuses(saved.status, past.status),
    retry: saved.retry,
  };
}

/** Unused coupons, expired ones included: `calculateCheckout` picks the eligible ones. */
export function useSavedCoupons(): Listener<UserCoupon[]> {
  const userId = useUser().id;
  return useListener(useWatchCouponsQuery({userId, states: ['saved']}));
}
