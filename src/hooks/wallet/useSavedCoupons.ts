import type {UserCoupon} from '../../../domain/schemas/coupon';
import {useWatchCouponsQuery} from '../../redux/api/walletApi';
import {type Listener, useListener} from '../useListener';
import {useUser} from '../useUser';

/** Unused coupons, expired ones included: `calculateCheckout` picks the eligible ones. */
export function useSavedCoupons(): Listener<UserCoupon[]> {
  const userId = useUser().id;
  return useListener(useWatchCouponsQuery({userId, states: ['saved']}));
}
