import type {Locale} from '../../domain/localization/locale';
import {formatEndReason} from '../../domain/ride/rideProgress';
import type {EndReason} from '../../domain/schemas/ride';
import type {Tone} from '../components/types';

export function describeRideEnd(
  locale: Locale,
  endReason: EndReason,
): {
  tone: Tone;
  message: string;
} {
  return {
    tone: endReason === 'locked' ? 'success' : 'info',
    message: formatEndReason(locale, endReason),
  };
}
