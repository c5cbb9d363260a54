import {useEffect} from 'react';
import {useWatchUserQuery} from '../redux/api/userApi';
import {userReceived} from '../redux/features/sessionSlice';
import {useListener} from './useListener';
import {useAppDispatch} from './useStore';

/** Keeps the stored user document equal to the server's. */
export function useUserSync(userId: string) {
  const dispatch = useAppDispatch();
  const listener = useListener(useWatchUserQuery(userId));
  const user = listener.value;

  useEffect(() => {
    if (user) {
      dispatch(userReceived(user));
    }
  }, [dispatch, user]);

  return listener;
}
