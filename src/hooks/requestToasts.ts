import {showToast} from '../config/toast';
import {getFailureMessage} from '../constants/refusalMessages';

export function showFailureToast(error: unknown): void {
  showToast({tone: 'error', message: getFailureMessage(error)});
}
