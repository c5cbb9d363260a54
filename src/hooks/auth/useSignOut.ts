import {useCallback} from 'react';
import {useLocale} from '../../components/useLocale';
import {showToast} from '../../config/toast';
import {endSession} from '../../redux/api/authApi';
import {selectQueuedPhotos} from '../../redux/features/photos/photoQueueSlice';
import {selectHasUnfinishedRide} from '../../redux/features/ride/selectors';
import {selectNextFeedback} from '../../redux/features/support/pendingFeedbackSlice';
import {showFailureToast} from '../failureMessages';
import {useAppDispatch, useAppSelector} from '../useStore';

/** `signOut` shows a refusal or failure as a toast, and resolves with whether it succeeded. */
export function useSignOut() {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useAppDispatch();
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);
  const hasUnsentData = useAppSelector(
    state =>
      selectNextFeedback(state) !== undefined ||
      selectQueuedPhotos(state).length > 0,
  );
  const refusalMessage = hasUnfinishedRide
    ? t('account.signOut.unfinishedRide.message')
    : null;

  const signOut = useCallback(async (): Promise<boolean> => {
    if (refusalMessage) {
      showToast({tone: 'warning', message: refusalMessage});
      return false;
    }
    try {
      await dispatch(endSession());
      return true;
    } catch (error) {
      showFailureToast(locale, error);
      return false;
    }
  }, [dispatch, refusalMessage, locale]);

  return {signOut, refusalMessage, hasUnsentData};
}
