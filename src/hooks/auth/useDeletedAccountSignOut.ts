import {useEffect} from 'react';
import {endSession} from '../../redux/api/endSession';
import {useAppDispatch} from '../useStore';

/** Auth itself notices a deleted account only at its next token refresh, up to an hour later. */
export function useDeletedAccountSignOut(isAccountDeleted: boolean): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (isAccountDeleted) {
      dispatch(endSession()).catch(error =>
        console.warn('Ending the session of a deleted account failed:', error),
      );
    }
  }, [dispatch, isAccountDeleted]);
}
