import {useEffect} from 'react';
import {showToast} from '../../config/toast';
import {endSession} from '../../redux/api/endSession';
import {useAppDispatch} from '../useStore';

/** Auth itself detects a deleted account only at its next token refresh, up to an hour later. */
export function useDeletedAccountSignOut(isAccountDeleted: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isAccountDeleted) {
      showToast({tone: 'info', message: 'Your account has been deleted.'});
      dispatch(endSession()).catch(error =>
        console.warn('Ending the session of a deleted account failed:', error),
      );
    }
  }, [dispatch, isAccountDeleted]);
}
