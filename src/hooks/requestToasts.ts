import {showToast} from '../config/toast';
import {getFailureMessage} from '../constants/refusalMessages';

export function showFailureToast(error: unknown): void {
  showToast({tone: 'error', message: getFailureMessage(error)});
}

export function showResultToast(error: unknown, successMessage: string): void {
  if (error) {
    showFailureToast(error);
  } else {
    showToast({tone: 'success', message: successMessage});
  }
}
