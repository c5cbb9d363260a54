import {MAX_SAVED_COUPON_COUNT} from '../../domain/billing/coupon';
import {formatDeclineReason} from '../../domain/billing/declineReason';
import {MAX_PAYMENT_METHOD_COUNT} from '../../domain/billing/paymentMethod';
import type {RefusalValues} from '../../domain/callables/refusals';
import {
  MAX_BOOKING_ADVANCE_DAYS,
  MAX_BOOKING_DAY_COUNT,
  MAX_UNPAID_BOOKING_COUNT,
} from '../../domain/limits';
import {CATALOGUES} from '../../domain/localization/catalogue';
import {formatDelay} from '../../domain/localization/format';
import type {Locale} from '../../domain/localization/locale';
import {MAX_SHARE_VIEWER_COUNT} from '../../domain/schemas/locationShare';
import {showToast} from '../config/toast';
import {convertToRequestFailure} from '../redux/api/requestFailure';
import type {RideActionFailure} from '../redux/features/ride/rideAttemptSlice';

/** The rider's text for the error of any request or ride action. */
export function getFailureMessage(locale: Locale, error: unknown): string {
  const {t} = locale;
  const failure: RideActionFailure & RefusalValues =
    convertToRequestFailure(error);
  const {reason, declineReason, email, remainingCount} = failure;
  switch (reason) {
    case 'rate_limited':
      return t(`refusals.${reason}`, {
        delay: formatDelay(locale, failure.retryAfterSeconds ?? 60),
      });
    case 'code_incorrect':
      return t(`refusals.${reason}`, {count: remainingCount ?? 1});
    case 'booking_capacity_exceeded':
      return t(`refusals.${reason}`, {count: remainingCount ?? 0});
    case 'card_declined':
    case 'organizer_payment_failed':
      return declineReason
        ? t(`refusals.${reason}`, {
            declineReason: formatDeclineReason(locale, declineReason),
          })
        : t(`refusals.${reason}_unexplained`);
    case 'invitee_without_access':
      return email
        ? t(`refusals.${reason}`, {email})
        : t(`refusals.${reason}_unnamed`);
    case 'booking_day_count_invalid':
      return t(`refusals.${reason}`, {limit: MAX_BOOKING_DAY_COUNT});
    case 'booking_too_far_ahead':
      return t(`refusals.${reason}`, {limit: MAX_BOOKING_ADVANCE_DAYS});
    case 'unpaid_booking_limit_reached':
      return t(`refusals.${reason}`, {limit: MAX_UNPAID_BOOKING_COUNT});
    case 'payment_method_limit_reached':
      return t(`refusals.${reason}`, {limit: MAX_PAYMENT_METHOD_COUNT});
    case 'coupon_limit_reached':
      return t(`refusals.${reason}`, {limit: MAX_SAVED_COUPON_COUNT});
    case 'share_viewer_limit_reached':
      return t(`refusals.${reason}`, {limit: MAX_SHARE_VIEWER_COUNT});
    default:
      // A newer server can return a reason that this release does not know.
      return reason in CATALOGUES.en.refusals
        ? t(`refusals.${reason}`)
        : t('refusals.unexpected');
  }
}

export function showFailureToast(locale: Locale, error: unknown): void {
  showToast({tone: 'error', message: getFailureMessage(locale, error)});
}
