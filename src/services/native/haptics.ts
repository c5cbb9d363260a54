import {trigger} from 'react-native-haptic-feedback';
import type {HapticsService} from '../device';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
  selection: 'selection',
} as const;

export function createNativeHaptics(): HapticsService {
  return {triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind])};
}
