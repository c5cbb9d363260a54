import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {calculateBookingPrice} from '../../../domain/booking/booking';
import {formatBookingWindow} from '../../../domain/booking/bookingFormat';
import {
  getBookingWindow,
  getDayCount,
  getPeriodBlocker,
} from '../../../domain/booking/bookingWindow';
import type {Locale} from '../../../domain/localization/locale';
import {translateValidationMessage} from '../../../domain/localization/validationMessage';
import {
  type BookingPeriod,
  bookingPeriodSchema,
} from '../../../domain/schemas/booking';
import type {Fleet} from '../../../domain/schemas/fleet';
import {isBookable, type Pricing} from '../../../domain/schemas/pricing';
import {useLocale} from '../../components/useLocale';
import {useGetBookingQuoteQuery} from '../../redux/api/bookingsApi';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../redux/api/requestFailure';
import {getFailureMessage} from '../failureMessages';

interface Selection {
  fleet: Fleet | undefined;
  pricing: Pricing | undefined;
  period: BookingPeriod;
  quantity: number;
  nowMs: number;
}

export type BookingAvailability = {remainingCount?: number} & (
  | {kind: 'incomplete' | 'refused'; message: string}
  | {kind: 'bookable'; windowLabel: string; priceCents: number}
);

/** Validates `selection`. `remainingCount` is absent until the server has responded. */
export function useAvailability(selection: Selection): BookingAvailability {
  const locale = useLocale();
  const {pricing, period, quantity} = selection;
  const availability = checkSelection(locale, selection);
  const isFocused = useIsFocused();
  const {currentData: quote, error} = useGetBookingQuoteQuery(
    pricing && availability.kind === 'bookable'
      ? {
          fleetId: pricing.fleetId,
          bikeType: pricing.bikeType,
          period,
          // Constant, because remainingCount does not depend on these.
          quantity: 1,
          payMode: 'prepaid',
          riderEmails: [],
        }
      : skipToken,
    // Refetches on each return from Confirm, where the capacity may have changed.
    {skip: !isFocused, refetchOnMountOrArgChange: true},
  );
  if (
    availability.kind === 'bookable' &&
    error &&
    !isTransientFailure(convertToRequestFailure(error))
  ) {
    return {kind: 'refused', message: getFailureMessage(locale, error)};
  }
  const remainingCount = quote?.remainingCount;
  if (remainingCount !== undefined && quantity > remainingCount) {
    const message = getFailureMessage(locale, {
      reason: 'booking_capacity_exceeded',
      remainingCount,
    });
    return {kind: 'refused', message, remainingCount};
  }
  return {...availability, remainingCount};
}

function checkSelection(
  locale: Locale,
  {fleet, pricing, period, quantity, nowMs}: Selection,
): BookingAvailability {
  const {t} = locale;
  if (!fleet || !isBookable(pricing)) {
    return {kind: 'incomplete', message: t('booking.form.bikeMissing')};
  }
  const issue = bookingPeriodSchema.safeParse(period).error?.issues[0];
  if (issue) {
    return {
      kind: 'incomplete',
      message: translateValidationMessage(locale, issue.message),
    };
  }
  const reason = getPeriodBlocker(period, fleet, nowMs);
  if (reason) {
    return {kind: 'refused', message: getFailureMessage(locale, {reason})};
  }
  const {kind} = period;
  const {timezone} = fleet;
  return {
    kind: 'bookable',
    windowLabel: formatBookingWindow(locale, {
      ...getBookingWindow(period, timezone),
      kind,
      timezone,
    }),
    priceCents: calculateBookingPrice(pricing, {
      kind,
      dayCount: getDayCount(period),
      quantity,
    }),
  };
}
