import {formatEndReason} from '../../domain/ride/rideProgress';
import type {EndReason} from '../../domain/schemas/ride';
import type {Tone} from '../components/types';

export function describeRideEnd(endReason: EndReason): {
  tone: Tone;
  message: string;
} {
  return {
    tone: endReason === 'locked' ? 'success' : 'info',
    message: formatEndReason(endReason),
  };
}
