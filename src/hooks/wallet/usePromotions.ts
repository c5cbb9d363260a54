import {getCouponState} from '../../../domain/billing/coupon';
import {MINUTE_MS} from '../../../domain/time';
import {useWatchCouponsQuery} from '../../redux/api/walletApi';
import {combineStatuses} from '../combineStatuses';
import {useCurrentTime} from '../useCurrentTime';
import {useListener} from '../useListener';
import {useUser} from '../useUser';
import {useSavedCoupons} from './useSavedCoupons';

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
