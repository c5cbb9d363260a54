import {z} from 'zod';
import {RATE_LIMITS} from '../limits';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_DELAY_MS =
  RATE_LIMITS.signInCodeResendPerEmail.windowMs;

export const emailCodeSchema = z
  .string()
  .length(CODE_DIGIT_COUNT)
  .regex(/^\d+$/);
