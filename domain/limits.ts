import {DAY_MS, HOUR_MS, SECOND_MS} from './time';

export const MAX_TEXT_LENGTH = 2000;
export const MAX_NAME_LENGTH = 100;
export const MAX_PHOTO_BYTES = 700_000;
export const MAX_PHOTO_EDGE_PIXELS = 1280;
export const MAX_BOOKING_QUANTITY = 20;
export const MAX_BOOKING_DAY_COUNT = 30;
export const MAX_BOOKING_ADVANCE_DAYS = 180;
export const MAX_UNPAID_BOOKING_COUNT = 2;

/** Sliding windows. The subject is a user unless the name says otherwise. */
export const RATE_LIMITS = {
  signInCodeResendPerEmail: {maxCount: 1, windowMs: 30 * SECOND_MS},
  signInCodesPerEmail: {maxCount: 10, windowMs: HOUR_MS},
  signInCodesPerIpAddress: {maxCount: 100, windowMs: HOUR_MS},
  rejectedCouponCodes: {maxCount: 20, windowMs: HOUR_MS},
  cardSessions: {maxCount: 20, windowMs: HOUR_MS},
  paymentMethodSaves: {maxCount: 20, windowMs: HOUR_MS},
  waivedCharges: {maxCount: 4, windowMs: 30 * DAY_MS},
  bikeCodeLookups: {maxCount: 60, windowMs: HOUR_MS},
  bikePagesPerIpAddress: {maxCount: 100, windowMs: HOUR_MS},
  startAndReserveRequests: {maxCount: 30, windowMs: HOUR_MS},
  emails: {maxCount: 60, windowMs: HOUR_MS},
  statements: {maxCount: 15, windowMs: HOUR_MS},
  photos: {maxCount: 60, windowMs: HOUR_MS},
  locationShares: {maxCount: 20, windowMs: HOUR_MS},
  noShowBookings: {maxCount: 2, windowMs: 30 * DAY_MS},
  ticketsAndReports: {maxCount: 20, windowMs: HOUR_MS},
  ticketMessages: {maxCount: 60, windowMs: HOUR_MS},
  faultWaivers: {maxCount: 2, windowMs: DAY_MS},
  unconfirmedReports: {maxCount: 2, windowMs: 30 * DAY_MS},
  reservations: {maxCount: 3, windowMs: HOUR_MS},
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
