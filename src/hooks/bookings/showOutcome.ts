import {showToast} from '../../config/toast';
import {getFailureMessage} from '../../constants/refusalMessages';

export function showOutcome(error: unknown, successMessage: string): void {
  showToast(
    error
      ? {tone: 'error', message: getFailureMessage(error)}
      : {tone: 'success', message: successMessage},
  );
}
