import {AccessibilityInfo} from 'react-native';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {ToastMessage} from '../components/feedback/ToastMessage';
import type {Tone} from '../components/types';
import {spacing} from '../constants/theme';

interface ToastOptions {
  tone: Tone;
  message: string;
}

export const toastConfig: ToastConfig = {
  message: ({isVisible, props}: ToastConfigParams<ToastOptions>) => (
    <ToastMessage isVisible={isVisible} {...props} />
  ),
};

/** A toast renders beneath an open modal, so sheets and dialogs show their errors inline. */
export function showToast(options: ToastOptions) {
  Toast.show({
    type: 'message',
    props: options,
    topOffset: spacing.sm,
    swipeable: false,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}
